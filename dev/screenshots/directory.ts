import {
  createEmployer,
  expect,
  failRequests,
  getStack,
  scene,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
} from './support';
import { scrollToRow } from './support/scrollToRow';

scene('directory and business page of a driver', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/directory' });
  await expect(page.getByRole('button', { name: /Aire Coaches.*Bus and coach/ })).toBeVisible();
  await capture(page, 'directory');

  await page.getByLabel('Business name or city').fill('zeppelin');
  await expect(page.getByText('No businesses match')).toBeVisible();
  await capture(page, 'directory-no-match');

  await page.getByLabel('Business name or city').fill('pennine');
  await page.getByRole('button', { name: /Pennine Freight Verified.*Logistics/ }).click();
  await expect(page.getByText('Runs this page')).toBeVisible();
  await capture(page, 'page');

  const newsPost = page.getByText('Our new Daventry yard').filter({ visible: true });
  await scrollToRow(newsPost);
  await newsPost.scrollIntoViewIfNeeded();
  await setOffline(page);
  await capture(page, 'page-news-offline');
});

scene('news of a followed page in the Feed', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL) });
  const jobsTag = page.getByText(/^\d+ open jobs$/).first();
  await scrollToRow(jobsTag);
  await jobsTag.scrollIntoViewIfNeeded();
  await capture(page, 'feed-news');
});

for (const [state, intercept] of Object.entries({ loading: stallRequests, error: failRequests })) {
  scene(`directory in the ${state} state`, async ({ openApp, capture }) => {
    const page = await openApp({
      account: await signInAs(SEEDED_DRIVER_EMAIL),
      path: '/directory',
      beforeLoad: (page) => intercept(page, '/business-pages'),
    });
    await expect(page.getByRole('heading', { name: 'Directory' })).toBeVisible();
    await capture(page, `directory-${state}`);
  });
}

scene('a page that does not exist', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: `/b/${crypto.randomUUID()}`,
  });
  await expect(page.getByText("This page isn't available")).toBeVisible();
  await capture(page, 'page-not-found');
});

scene('pages and editors of an employer', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_EMPLOYER_EMAIL);
  const page = await openApp({ account, path: '/pages' });
  const editButton = page.getByRole('button', { name: 'Edit Pennine Freight' });
  await expect(editButton).toBeVisible();
  await capture(page, 'pages');

  await editButton.click();
  await expect(page.getByLabel('Business name')).toBeVisible();
  await capture(page, 'page-editor');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Post news on Pennine Freight' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await capture(page, 'news-editor-error');

  const { items } = await account.api.get<{ items: { id: string }[] }>('/me/pages');
  await page.goto(`${getStack().apiUrl}/b/${items[0]?.id}`);
  await capture(page, 'web-page');
});

scene('a new page with a long name', async ({ openApp, capture }) => {
  const companyName = 'Llanfairpwllgwyngyll International Temperature-Controlled Haulage Ltd';
  const page = await openApp({ account: await createEmployer({ companyName }), path: '/pages' });
  await page.getByText(companyName).click();
  await expect(page.getByText('No open jobs right now.')).toBeVisible();
  await capture(page, 'own-page-new');

  await page.getByRole('button', { name: 'Page options' }).click();
  await page.getByRole('button', { name: 'Delete page' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText(/This is your only page/)).toBeVisible();
  await capture(page, 'own-page-delete');
});

scene('an empty field with a placeholder', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createEmployer(), path: '/pages' });
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByLabel(/^Website/).evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await capture(page, 'page-editor-placeholders');
});
