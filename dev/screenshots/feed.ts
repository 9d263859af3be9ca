import type { BusinessReference, GroupDetail } from '@/api/generated';

import {
  createDriver,
  expect,
  failRequests,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
} from './support';
import { scrollToRow } from './support/scrollToRow';

scene('feed with posts, online and offline', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/feed' });
  await expect(page.getByText('Lorry park at junction 25')).toBeVisible();
  await capture(page, 'feed');

  const sharedJobPost = page.getByText('I did two years here');
  await scrollToRow(sharedJobPost);
  await sharedJobPost.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'feed-shared-job');

  await setOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture(page, 'feed-offline');
});

scene('feed with news', async ({ openApp, capture }) => {
  const account = await createDriver();
  const { items } = await account.api.get<{ items: [BusinessReference] }>(
    '/business-pages?query=pennine',
  );
  await account.api.put(`/business-pages/${items[0].id}/follow`);
  const page = await openApp({ account, path: '/feed' });
  await expect(page.getByText('You follow this page').first()).toBeVisible();
  await capture(page, 'feed-news');
});

scene('feed of a new driver', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/feed' });
  await expect(page.getByText('Popular near Leeds')).toBeVisible();
  await capture(page, 'feed-empty');
});

scene('feed with new posts', async ({ openApp, capture }) => {
  const [author, reader] = [await createDriver({ displayName: 'Mia Holt' }), await createDriver()];
  const group = await author.api.post<GroupDetail>('/groups', {
    name: 'A1 Regulars',
    scope: 'global',
  });
  await reader.api.put(`/groups/${group.id}/membership`);
  await author.api.post(`/groups/${group.id}/posts`, { body: 'Shut at Wetherby, both ways.' });
  const page = await openApp({ account: reader, path: '/feed' });
  await expect(page.getByText('Shut at Wetherby')).toBeVisible();

  await author.api.post(`/groups/${group.id}/posts`, { body: 'Open again.' });
  await setOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'New posts' })).toBeVisible();
  await capture(page, 'feed-new-posts');
});

scene('feed while loading and after a failure', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const loadingPage = await openApp({
    account,
    path: '/feed',
    beforeLoad: (page) => stallRequests(page, '/feed'),
  });
  await expect(loadingPage.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await capture(loadingPage, 'feed-loading');

  const failedPage = await openApp({
    account,
    path: '/feed',
    beforeLoad: (page) => failRequests(page, '/feed'),
  });
  await expect(failedPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(failedPage, 'feed-error');
});
