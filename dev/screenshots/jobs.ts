import type { Page } from '@playwright/test';

import type { JobDetail } from '@/api/generated';
import { getStack } from '@/test/e2e/support/stack';

import {
  createDriver,
  expect,
  failRequests,
  runSql,
  scene,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
  stubEmptyList,
  stubRequests,
} from './support';
import { scrollToRow } from './support/scrollToRow';

function getJobId(title: string): string {
  return runSql(`SELECT id FROM jobs WHERE title = :'title'`, { title });
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function waitForRow(page: Page, text: string) {
  return scrollToRow(page.getByText(text).filter({ visible: true }).first());
}

scene('job search', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/jobs' });
  await waitForRow(page, 'Class 1 night trunker');
  await capture(page, 'list');

  await setOffline(page);
  await waitForText(page, "You're offline");
  await capture(page, 'list-offline');
  await pressButton(page, /^Class 1 night trunker/);
  await waitForText(page, 'The description loads');
  await capture(page, 'detail-offline');
  await setOffline(page, false);

  await page.goto('/jobs');
  await pressButton(page, 'Pay');
  await page.getByLabel('At least').fill('95');
  await capture(page, 'filter-pay');
  await pressButton(page, 'Show results');
  await waitForText(page, 'No jobs match these filters.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture(page, 'list-no-match');
});

scene('job search with filters', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/jobs' });
  await page.getByRole('checkbox', { name: 'Fits my licence' }).click();
  await page.getByLabel('Job title or company').fill('hgv nights');
  await waitForText(page, /^\d jobs? · /);
  await capture(page, 'list-filtered');

  await pressButton(page, 'Anywhere');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'filter-location');
});

scene('a job with long and right-to-left text', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const jobId = getJobId('Class 1 night trunker');
  const job = await account.api.get<JobDetail>(`/jobs/${jobId}`);
  const longJob = {
    ...job,
    title: 'Class 1 temperature-controlled continental tramper, four nights out and three off',
    business: {
      ...job.business,
      name: 'شركة الخليج الدولية للنقل البري والخدمات اللوجستية المبردة',
    },
  };
  const page = await openApp({
    account,
    path: '/jobs',
    beforeLoad: async (page) => {
      await stubRequests(page, '/jobs', { items: [longJob], totalCount: 1 });
      await stubRequests(page, `/jobs/${jobId}`, longJob);
    },
  });
  await waitForText(page, longJob.title);
  await capture(page, 'list-long-names');
  await pressButton(page, /^Class 1 temperature-controlled/);
  await waitForText(page, 'How you fit');
  await capture(page, 'detail-long-names');
});

scene('job list while loading and after a failure', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const loadingPage = await openApp({
    account,
    path: '/jobs',
    beforeLoad: (page) => stallRequests(page, '/jobs'),
  });
  await waitForText(loadingPage, 'Newest first');
  await capture(loadingPage, 'list-loading');

  const failedPage = await openApp({
    account,
    path: '/jobs',
    beforeLoad: (page) => failRequests(page, '/jobs'),
  });
  await waitForText(failedPage, 'Retry');
  await capture(failedPage, 'list-error');
});

scene('job detail and applying', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({ account, path: `/j/${getJobId('Class 2 day driver')}` });
  await waitForText(page, 'Building supplies');
  await capture(page, 'detail');
  await pressButton(page, 'Apply with my profile');
  await waitForText(page, 'Send application');
  await capture(page, 'apply');

  await page.goto(`/j/${getJobId('ADR tanker driver')}`);
  await waitForText(page, 'Already applied');
  await capture(page, 'detail-applied');

  await page.goto(`/j/${getJobId('Christmas relief driver')}`);
  await waitForText(page, 'Extra shifts');
  await capture(page, 'detail-closed');

  await page.goto(`${getStack().apiUrl}/j/${getJobId('Class 1 night trunker')}`);
  await capture(page, 'public-page');
});

scene('saved jobs, alerts and applications', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/saved-jobs' });
  await waitForRow(page, 'Christmas relief driver');
  await capture(page, 'saved');
  await page.getByText('Alerts', { exact: true }).click();
  await waitForText(page, 'Fits my licence');
  await capture(page, 'alerts');

  await page.goto('/applications');
  await waitForRow(page, 'ADR tanker driver');
  await capture(page, 'applications');
  await pressButton(page, /^ADR tanker driver/);
  await waitForText(page, 'Progress');
  await capture(page, 'application');
});

scene('a new driver without saved jobs or applications', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/saved-jobs' });
  await waitForText(page, 'No saved jobs yet');
  await capture(page, 'saved-empty');

  await page.goto('/applications');
  await waitForText(page, 'No applications yet');
  await capture(page, 'applications-empty');
});

scene('My Jobs and the editor', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_EMPLOYER_EMAIL), path: '/my-jobs' });
  await waitForRow(page, 'Class 1 night trunker');
  await capture(page, 'my-jobs');

  await pressButton(page, 'Options for Class 1 night trunker');
  await waitForText(page, 'Duplicate');
  await capture(page, 'my-job-menu');
  await pressButton(page, 'View and share');
  await waitForText(page, 'Requirements');
  await capture(page, 'own-detail');
  await pressButton(page, 'Back');

  await pressButton(page, 'Post a job');
  await page.getByLabel('Job title').fill('Class 2 day driver');
  await pressButton(page, 'Publish job');
  await waitForText(page, 'Check the marked fields above.');
  await capture(page, 'editor-incomplete');
  await pressButton(page, /^Vehicle/);
  await page.getByRole('radio', { name: 'Rigid lorry' }).click();
  await page.getByLabel('From', { exact: true }).fill('500');
  await page.getByLabel('To', { exact: true }).fill('400');
  await pressButton(page, 'Save draft');
  await waitForText(page, 'Maximum pay must be at least £500.');
  await capture(page, 'editor-error');
  await page.getByRole('button', { name: /^Shift/ }).scrollIntoViewIfNeeded();
  await capture(page, 'editor-requirements');
});

scene('My Jobs without jobs', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_EMPLOYER_EMAIL);
  const page = await openApp({
    account,
    path: '/my-jobs',
    beforeLoad: (page) => stubEmptyList(page, '/me/jobs'),
  });
  await waitForText(page, 'No jobs yet');
  await capture(page, 'my-jobs-empty');
});

scene('applicants and invitations', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_EMPLOYER_EMAIL);
  const page = await openApp({
    account,
    path: `/my-jobs/${getJobId('Class 1 night trunker')}/applicants`,
  });
  await waitForRow(page, 'Sam Moyo');
  await capture(page, 'applicants');
  await page
    .getByRole('button', { name: /^Meets/ })
    .first()
    .click();
  await waitForText(page, 'A guide from their profile.');
  await capture(page, 'applicant-match');
  await pressButton(page, 'Done');

  await pressButton(page, 'New');
  await waitForText(page, 'The driver sees each change.');
  await capture(page, 'applicant-status');

  await page.goto(`/my-jobs/${getJobId('Class 2 day driver')}/applicants`);
  await waitForRow(page, 'Callum Reid');
  await capture(page, 'applicants-filled');
  await pressButton(page, 'Close and tell the rest');
  await waitForText(page, 'Close this job?');
  await capture(page, 'close-job');

  await page.goto(`/invite/${(await signInAs('tomasz@example.com')).user.id}`);
  await waitForRow(page, 'Has applied');
  await capture(page, 'invite');
});
