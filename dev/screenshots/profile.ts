import type { Page } from '@playwright/test';

import type { HireMeCardListingPage, OwnLicence, PublicLink } from '@/api/generated';
import { DESKTOP_VIEWPORT } from '@/test/e2e/consoleSteps';

import {
  createDriver,
  expect,
  failRequests,
  scene,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
  stubRequests,
} from './support';
import { scrollToRow } from './support/scrollToRow';

const LONG_NAME = 'Maximiliana Oluwaseun Featherstonehaugh-Wojciechowska';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

scene('own profile and its editors', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/more' });
  await expect(page.getByText('Profile 80% done')).toBeVisible();
  await capture(page, '01-more');
  await pressButton(page, /Profile 80% done/);
  await expect(page.getByText('HIRE ME')).toBeVisible();
  await capture(page, '02-my-profile');
  await page.getByRole('button', { name: /add your languages/ }).scrollIntoViewIfNeeded();
  await capture(page, '03-my-profile-end');

  await pressButton(page, 'Edit profile');
  await expect(page.getByLabel('Headline')).toBeVisible();
  await capture(page, '05-profile-editor');
  await pressButton(page, 'Add profile photo');
  await expect(page.getByText('Take a photo')).toBeVisible();
  await capture(page, '05-photo-origin');
  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: 'Not looking' }).scrollIntoViewIfNeeded();
  await capture(page, '06-profile-editor-end');
  await pressButton(page, 'Close');

  await pressButton(page, /^Edit Class 2 driver/);
  await pressButton(page, /^Started/);
  await capture(page, '07-year-picker');
  await page.getByRole('radio', { name: '2024' }).click();
  await capture(page, '07-month-picker');
  await page.getByRole('radio', { name: 'June' }).click();
  await pressButton(page, 'Save job');
  await expect(page.getByText("The end can't be before the start.")).toBeVisible();
  await capture(page, '08-work-entry-error');
});

scene('share sheet and public page', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({ account, path: '/profile' });
  await pressButton(page, 'Share');
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await capture(page, '04-share');
  await page.goto((await account.api.put<PublicLink>('/me/public-link')).url);
  await capture(page, '09-public-page');
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await capture(page, '09-public-page-desktop');
});

scene('share sheet after the link is turned off elsewhere', async ({ openApp, capture }) => {
  const account = await createDriver();
  await account.api.put('/me/public-link');
  const page = await openApp({ account, path: '/profile' });
  await pressButton(page, 'Share');
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await setOffline(page);
  await account.api.delete('/me/public-link');
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await capture(page, '04-share-off');
});

scene('new driver with a long name', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await createDriver({ displayName: LONG_NAME }),
    path: '/profile',
  });
  await expect(page.getByText('Looking for work?')).toBeVisible();
  await capture(page, '10-new-profile');
  await pressButton(page, /Looking for work/);
  await expect(page.getByText('Let employers find you')).toBeVisible();
  await capture(page, '14-hire-me-empty');
});

scene('licence', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({ account, path: '/profile/licence' });
  await expect(page.getByText('Licence verified')).toBeVisible();
  await capture(page, '11-licence');

  await stubRequests(page, '/me/licence', {
    ...(await account.api.get<OwnLicence>('/me/licence')),
    status: 'rejected',
    rejectionReason: "The photo is blurred, so we can't read the number.",
  });
  await page.reload();
  await expect(page.getByText('Licence not accepted')).toBeVisible();
  await capture(page, '12-licence-rejected');
  await pressButton(page, 'Fix and resubmit');
  await expect(page.getByLabel('Licence number')).toBeVisible();
  await capture(page, '13-licence-editor');
});

scene('hire-me card', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/hire-me' });
  await expect(page.getByText('Earlier cards')).toBeVisible();
  await capture(page, '15-hire-me');
  await pressButton(page, /Hide it from your employer/);
  await pressButton(page, /^Hide from Northway/);
  await capture(page, '15-hidden-businesses');
  await pressButton(page, /^Stop hiding from Northway/);
  await pressButton(page, 'Close');
  await pressButton(page, 'Post a new card');
  await expect(page.getByText('What employers see')).toBeVisible();
  await capture(page, '16-card-editor');
  await pressButton(page, 'Add a business');
  await expect(page.getByText('Aire Coaches')).toBeVisible();
  await capture(page, '17-business-picker');
  await pressButton(page, /Aire Coaches/);
  await page.getByText('Posting this withdraws').scrollIntoViewIfNeeded();
  await capture(page, '18-card-editor-hiding');
});

scene('drivers and shortlist', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_EMPLOYER_EMAIL), path: '/drivers' });
  await scrollToRow(page.getByText('Tomasz Kowal'));
  await capture(page, '19-drivers');
  await pressButton(page, /Tramper, happy/);
  await expect(page.getByText('Work history')).toBeVisible();
  await capture(page, '20-driver-profile');
  await pressButton(page, 'More options');
  await capture(page, '20-driver-profile-menu');
  await pressButton(page, 'Block');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');

  await pressButton(page, 'Experience');
  await page.getByRole('radio', { name: '10+ years' }).click();
  await pressButton(page, 'Job type');
  await page.getByRole('radio', { name: 'Gig' }).click();
  await expect(page.getByText('No drivers match these filters')).toBeVisible();
  await capture(page, '21-drivers-empty');

  await page.getByRole('tab', { name: /^Shortlist/ }).click();
  await scrollToRow(page.getByRole('button', { name: 'Edit note on Amara Okafor' }));
  await pressButton(page, 'Edit note on Amara Okafor');
  await capture(page, '23-shortlist-note');
  await pressButton(page, 'Save note');
  await expect(page.getByText('Note saved')).toBeHidden();
  await setOffline(page);
  await capture(page, '22-shortlist-offline');
});

scene('drivers with long and right-to-left names', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_EMPLOYER_EMAIL);
  const { items } = await account.api.get<HireMeCardListingPage>('/hire-me-cards?limit=2');
  const names = [LONG_NAME, 'عبد الرحمن بن خالد الهاشمي'];
  const renamedItems = items.map((item, index) => ({
    ...item,
    driver: { ...item.driver, displayName: names[index] },
  }));
  const page = await openApp({
    account,
    path: '/drivers',
    beforeLoad: (page) =>
      stubRequests(page, '/hire-me-cards', { items: renamedItems, totalCount: 2 }),
  });
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture(page, '19-drivers-names');
});

scene('loading, error and not found', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({
    account,
    path: '/profile',
    beforeLoad: (page) => stallRequests(page, '/me/profile'),
  });
  await expect(page.getByRole('heading', { name: 'My profile' })).toBeVisible();
  await capture(page, '24-profile-loading');

  await failRequests(page, '/me/hire-me-cards');
  await page.goto('/hire-me');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, '25-hire-me-error');

  await page.goto('/d/unknown');
  await expect(page.getByText("This profile isn't available")).toBeVisible();
  await capture(page, '26-link-not-found');
});
