import { createDriver, createEmployer, expect, runSql, test } from './support';

test('a notification reaches the bell live, and opens its screen', async ({ openApp }) => {
  const [driver, employer] = await Promise.all([createDriver(), createEmployer()]);
  const page = await openApp({ account: driver, path: '/directory' });
  // The app registers its push token once its socket is connected.
  const tokenQuery = "SELECT count(push_token) FROM sessions WHERE user_id = :'userId'";
  await expect.poll(() => runSql(tokenQuery, { userId: driver.user.id })).toBe('1');

  await employer.api.put(`/connections/${driver.user.id}/request`);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  const notice = await page.evaluate(() => localStorage.getItem('preview.notice'));
  expect(JSON.parse(notice ?? '')).toMatchObject({
    title: 'Highbeam',
    body: 'You have a new update.',
  });
  await page.getByRole('button', { name: /^Unread.*Ruth Calder/ }).click();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText("You're up to date")).toBeVisible();
});

test('a category that is switched off in Settings stays off', async ({ openApp }) => {
  const driver = await createDriver();
  const page = await openApp({ account: driver, path: '/settings' });
  await page.getByRole('button', { name: 'Notifications', exact: true }).click();

  await page.getByRole('switch', { name: 'Job alerts' }).click();

  await expect
    .poll(() => driver.api.get('/me/push-settings'))
    .toMatchObject({ disabledCategories: ['job_alert'] });
});
