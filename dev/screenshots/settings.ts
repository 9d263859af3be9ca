import { expect, scene, SEEDED_DRIVER_EMAIL, SEEDED_EMPLOYER_EMAIL, signInAs } from './support';

scene('More and Settings of a driver', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/more' });
  const settingsTile = page.getByRole('button', { name: 'Settings' });
  await expect(settingsTile).toBeVisible();
  await capture(page, 'more-driver');

  await settingsTile.click();
  await expect(page.getByText('Appearance')).toBeVisible();
  await capture(page, 'settings');

  await page.getByText(/^Highbeam \d/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
});

scene('More of an employer, and signing out', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_EMPLOYER_EMAIL), path: '/more' });
  const signOutButton = page.getByRole('button', { name: 'Sign out' });
  await expect(signOutButton).toBeVisible();
  await capture(page, 'more-employer');

  await signOutButton.click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await capture(page, 'sign-out');
});
