import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { JobDetail, OwnPageList } from '@/api/generated';

import {
  createDriver,
  createEmployer,
  expect,
  LEEDS_CITY_ID,
  runSql,
  setOffline,
  test,
  type Account,
} from './support';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Tests share one job list, so each job has a word that no other has. */
function generateKeyword(): string {
  return randomBytes(5).toString('hex');
}

async function createJob(employer: Account): Promise<JobDetail> {
  const { items } = await employer.api.get<OwnPageList>('/me/pages');
  return employer.api.post<JobDetail>('/jobs', {
    pageId: items[0]?.id,
    title: `Trunker ${generateKeyword()}`,
    cityId: LEEDS_CITY_ID,
    jobType: 'full_time',
    vehicleType: 'articulated_truck',
    currency: 'GBP',
    payPeriod: 'year',
    description: 'Trailer swaps only.',
    closingDate: new Date(Date.now() + 20 * MILLISECONDS_PER_DAY).toISOString().slice(0, 10),
    status: 'open',
  });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function fillNewJob(page: Page, title: string, payMin: string, payMax: string) {
  await getButton(page, 'Post a job').click();
  await page.getByLabel('Job title').fill(title);
  await getButton(page, /^Vehicle/).click();
  await page.getByRole('radio', { name: 'Rigid lorry' }).click();
  await page.getByLabel('From', { exact: true }).fill(payMin);
  await page.getByLabel('To', { exact: true }).fill(payMax);
  await page.getByLabel('Description').fill('Six to eight drops a day.');
}

async function sendApplication(page: Page) {
  await getButton(page, 'Apply with my profile').click();
  await page.getByLabel('Note (optional)').fill('I can start on Monday.');
  await getButton(page, 'Send application').click();
}

async function openNotification(page: Page, text: string) {
  await getButton(page, /^Notifications, \d/).click();
  await page.getByText(text).click();
}

test('acceptance 5: a maximum pay below the minimum blocks the save', async ({ openApp }) => {
  const employer = await createEmployer();
  const page = await openApp({ account: employer, path: '/my-jobs' });

  await fillNewJob(page, 'Class 2 day driver', '500', '400');
  await getButton(page, 'Publish job').click();

  await expect(page.getByText('Maximum pay must be at least £500.').first()).toBeVisible();
  expect(await employer.api.get('/me/jobs')).toEqual({ items: [] });
});

test('acceptance 6: a second application shows "Already applied"', async ({ openApp }) => {
  const job = await createJob(await createEmployer());
  const phone = { account: await createDriver(), path: `/j/${job.id}` };
  const [firstPage, secondPage] = [await openApp(phone), await openApp(phone)];
  await expect(getButton(secondPage, 'Apply with my profile')).toBeEnabled();

  await sendApplication(firstPage);
  await expect(getButton(firstPage, 'Already applied')).toBeDisabled();
  await sendApplication(secondPage);

  await expect(secondPage.getByRole('dialog').getByText('Already applied')).toBeVisible();
});

test('acceptance 7: Apply reads "Closed" the day after the closing date', async ({ openApp }) => {
  const job = await createJob(await createEmployer());
  runSql(
    `UPDATE jobs SET closing_date = (now() AT TIME ZONE 'Europe/London')::date - 1,
       closes_at = date_trunc('day', now(), 'Europe/London') WHERE id = :'id'`,
    { id: job.id },
  );

  const page = await openApp({ account: await createDriver(), path: `/j/${job.id}` });

  await expect(getButton(page, 'Closed')).toBeDisabled();
});

test('acceptance 12: offline, cached jobs show and Apply is disabled', async ({ openApp }) => {
  const job = await createJob(await createEmployer());
  const page = await openApp({ account: await createDriver(), path: '/jobs' });
  await expect(page.getByText(job.title)).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();

  await setOffline(page);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page.getByText(/You're offline\. Showing jobs from/)).toBeVisible();
  await page.getByText(job.title).click();

  await expect(getButton(page, 'Apply with my profile')).toBeDisabled();
});

test('a driver goes from alert to application to hired', async ({ openApp }) => {
  const keyword = generateKeyword();
  const title = `Day driver ${keyword}`;
  const driverPage = await openApp({ account: await createDriver(), path: '/jobs' });
  const employerPage = await openApp({ account: await createEmployer(), path: '/my-jobs' });

  await driverPage.getByLabel('Job title or company').fill(keyword);
  await expect(driverPage.getByText('No jobs match these filters.')).toBeVisible();
  await getButton(driverPage, 'Alert me').click();
  await expect(getButton(driverPage, 'Alert on')).toBeVisible();

  await fillNewJob(employerPage, title, '17.50', '19');
  await getButton(employerPage, 'Publish job').click();
  await expect(employerPage.getByText('0 of 1 filled')).toBeVisible();

  await openNotification(driverPage, `${title} at Calder Haulage, Leeds.`);
  await expect(driverPage.getByText('£17.50–£19 an hour').last()).toBeVisible();
  await sendApplication(driverPage);
  await expect(getButton(driverPage, 'Already applied')).toBeDisabled();

  await openNotification(employerPage, `Daniel Reid applied for ${title}.`);
  await expect(employerPage.getByText('I can start on Monday.')).toBeVisible();
  await getButton(employerPage, 'New').click();
  await employerPage.getByRole('radio', { name: 'Hired' }).click();
  await getButton(employerPage, 'Hire').click();
  await expect(employerPage.getByText('Every opening is filled')).toBeVisible();

  await driverPage.goto('/jobs');
  await openNotification(driverPage, 'You got the job');
  await expect(driverPage.getByRole('listitem')).toHaveText([/Sent/, /Hired/]);
});
