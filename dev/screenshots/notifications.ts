import {
  expect,
  failRequests,
  scene,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
  stubEmptyList,
} from './support';

scene('inbox and settings of a driver', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: '/notifications',
  });
  await expect(page.getByText("You're shortlisted")).toBeVisible();
  await capture(page, 'inbox-driver');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByText('Job alerts', { exact: true })).toBeVisible();
  await capture(page, 'settings');

  await page.getByRole('button', { name: 'Back' }).click();
  await setOffline(page);
  await capture(page, 'inbox-offline');
});

scene('inbox of an employer who denied the permission', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await signInAs(SEEDED_EMPLOYER_EMAIL),
    path: '/notifications',
    beforeLoad: (page) =>
      page.addInitScript(() => localStorage.setItem('preview.permission.notifications', 'denied')),
  });
  await expect(page.getByText(/Sam Moyo applied/)).toBeVisible();
  await capture(page, 'inbox-employer-denied');
});

for (const [state, intercept] of Object.entries({
  loading: stallRequests,
  empty: stubEmptyList,
  error: failRequests,
})) {
  scene(`inbox in the ${state} state`, async ({ openApp, capture }) => {
    const page = await openApp({
      account: await signInAs(SEEDED_DRIVER_EMAIL),
      path: '/notifications',
      beforeLoad: (page) => intercept(page, '/notifications'),
    });
    await expect(page.getByRole('heading', { name: 'Notifications', exact: true })).toBeVisible();
    await capture(page, `inbox-${state}`);
  });
}
