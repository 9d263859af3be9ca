import { createDriver, createEmployer, expect, test } from './support';

test('a deep link opens for the role that it is meant for, and no other', async ({ openApp }) => {
  const driverPage = await openApp({ account: await createDriver(), path: '/feed' });
  const employerPage = await openApp({ account: await createEmployer(), path: '/feed' });

  await expect(driverPage.getByText('Join a group to see posts')).toBeVisible();
  await expect(employerPage.getByText('The feed is for drivers only')).toBeVisible();
});

test('the chosen theme survives a restart', async ({ openApp }) => {
  const page = await openApp({ account: await createDriver(), path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.goto('/settings');

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
