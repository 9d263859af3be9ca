import type { Page } from '@playwright/test';

import { getButton } from './signUpSteps';
import {
  abortRequests,
  createDriver,
  expect,
  getStack,
  runSql,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  setOffline,
  signInAs,
  test,
} from './support';

/** The endpoint behind each tab's list. */
const endpointsByTab = {
  [SEEDED_DRIVER_EMAIL]: {
    Feed: 'listFeedPages',
    Jobs: 'listJobsPages',
    Directory: 'listBusinessPagesPages',
    Groups: 'listGroupsPages',
    Messages: 'listConversationsPages',
  },
  [SEEDED_EMPLOYER_EMAIL]: {
    Drivers: 'listHireMeCardsPages',
    'My Jobs': 'listOwnJobsPages',
    Pages: 'listOwnPages',
    Messages: 'listConversationsPages',
  },
};

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** A phone holds the app's bundle, so the preview's files are served also while it is offline. */
async function restartOffline(page: Page) {
  await page.route(`${getStack().previewUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await setOffline(page);
  await page.reload();
}

for (const [email, endpoints] of Object.entries(endpointsByTab)) {
  test(`a cold start offline shows every unvisited tab of ${email}`, async ({ openApp }) => {
    const page = await openApp({ account: await signInAs(email), path: '/more' });
    for (const endpoint of Object.values(endpoints)) {
      await page.waitForFunction(
        (name) => localStorage.getItem('persist:api')?.includes(`${name}(`),
        endpoint,
      );
    }

    await restartOffline(page);

    // A banner names a time only above cached data, and each visited tab stays mounted.
    const banners = page.getByText(/You're offline\. Showing .+ from/);
    for (const [index, tab] of Object.keys(endpoints).entries()) {
      await openTab(page, tab);
      await expect(banners).toHaveCount(index + 1);
    }
  });
}

test('the banner reports an unreachable server until it answers again', async ({ openApp }) => {
  const page = await openApp({
    account: await createDriver(),
    beforeLoad: (newPage) => abortRequests(newPage, /./),
  });
  const banner = page.getByText("Can't reach Highbeam.", { exact: true });
  await expect(banner).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText('Join a group to see posts')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('an offline sign-out revokes the session when the network returns', async ({ openApp }) => {
  const account = await createDriver();
  const countSessions = () =>
    runSql(`SELECT count(*) FROM sessions WHERE user_id = :'id'`, { id: account.user.id });
  const page = await openApp({ account, path: '/more' });
  await getButton(page, 'Sign out').click();
  await setOffline(page);
  await getButton(page, 'Yes, sign out').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  expect(countSessions()).toBe('1');

  await setOffline(page, false);

  await expect.poll(countSessions).toBe('0');
});
