import { createDriver, expect, scene, setOffline } from './support';

scene('feed of a new driver, online and offline', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/feed' });
  await expect(page.getByText('Join a group to see posts')).toBeVisible();
  await capture(page, 'feed-empty');

  await setOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture(page, 'feed-offline');
});
