import type { Page } from '@playwright/test';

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
} from './support';

const longName = 'Maximiliana Featherstonehaugh-Cholmondeley of Kirkbymoorside';

async function attachPhoto(page: Page) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByText('Photo ready to send')).toBeVisible();
}

scene('conversations and a chat', async ({ openApp, capture }) => {
  const [driver, employer] = await Promise.all([
    signInAs(SEEDED_DRIVER_EMAIL),
    signInAs(SEEDED_EMPLOYER_EMAIL),
  ]);
  const page = await openApp({ account: driver, path: '/messages' });
  const conversation = page.getByRole('button', { name: /^Helen Marsh/ });
  await expect(conversation).toBeVisible();
  await capture(page, 'conversations');

  await conversation.click();
  const employerPage = await openApp({ account: employer, path: `/chat/${driver.user.id}` });
  await expect(employerPage.getByRole('button', { name: 'Photo you received' })).toBeVisible();
  await capture(employerPage, 'chat-employer');
  await employerPage.getByRole('textbox', { name: 'Message' }).fill('Yes');
  await expect(page.getByRole('status', { name: 'Helen Marsh is typing' })).toBeVisible();
  await capture(page, 'chat');

  await page.getByRole('button', { name: 'Photo you sent' }).click();
  await expect(page.getByRole('img', { name: 'Full-size photo' })).toBeVisible();
  await capture(page, 'photo');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('textbox', { name: 'Message' }).fill('I can be there by nine');
  await setOffline(page);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await capture(page, 'chat-offline');
});

scene('from Connect to a block', async ({ openApp, capture }) => {
  const [viewer, peer] = await Promise.all([
    createDriver(),
    createDriver({ displayName: longName }),
  ]);
  const page = await openApp({ account: viewer, path: `/chat/${peer.user.id}` });
  await expect(page.getByRole('button', { name: 'Connect' })).toBeVisible();
  await capture(page, 'chat-not-connected');

  await peer.api.put(`/connections/${viewer.user.id}/request`);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await capture(page, 'chat-request');

  await viewer.api.post(`/connections/${peer.user.id}/accept`);
  await page.getByRole('textbox', { name: 'Message' }).fill('Gate times: example.com/gates');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await failRequests(page, '/media');
  await attachPhoto(page);
  await capture(page, 'chat-attachment');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Not sent')).toBeVisible();
  await capture(page, 'chat-failed');

  await page.getByRole('button', { name: 'Chat options' }).click();
  await capture(page, 'chat-menu');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await capture(page, 'block');

  await viewer.api.put(`/blocks/${peer.user.id}`);
  const listPage = await openApp({ account: viewer, path: '/blocked-users' });
  await expect(listPage.getByRole('button', { name: /^Unblock/ })).toBeVisible();
  await capture(listPage, 'blocked-users');
});

scene('connections and finding drivers', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/messages' });
  await page.getByRole('button', { name: '1 connection request' }).click();
  await expect(page.getByRole('button', { name: 'Accept: Priya Sandhu' })).toBeVisible();
  await capture(page, 'connection-requests');

  await page.getByText('Connected', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Message: Tomasz Kowal' })).toBeVisible();
  await capture(page, 'connections');

  await page.getByRole('button', { name: 'Find drivers' }).click();
  await expect(page.getByRole('button', { name: 'Connect: Sam Moyo' })).toBeVisible();
  await capture(page, 'find-drivers');

  await page.getByLabel('Search by name').fill('jimenez');
  await expect(page.getByRole('button', { name: 'Connect: Rosa Jiménez' })).toBeVisible();
  await capture(page, 'find-drivers-results');
});

scene('a failed message to an unavailable account', async ({ openApp, capture }) => {
  const [viewer, peer] = await Promise.all([createDriver(), createDriver()]);
  await peer.api.put(`/connections/${viewer.user.id}/request`);
  await viewer.api.post(`/connections/${peer.user.id}/accept`);
  const page = await openApp({ account: viewer, path: `/chat/${peer.user.id}` });
  await failRequests(page, '/media');
  await attachPhoto(page);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Not sent')).toBeVisible();

  await peer.api.put(`/blocks/${viewer.user.id}`);
  await page.goto('/messages');
  const row = page.getByRole('button', { name: /^Unavailable account/ });
  await expect(row).toBeVisible();
  await capture(page, 'unsent-row');
  await row.click();
  await expect(page.getByText('Delete unsent messages?')).toBeVisible();
  await capture(page, 'unsent-delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No messages yet')).toBeVisible();
});

scene('no conversations', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/messages' });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture(page, 'conversations-empty');
});

scene('conversations while loading and after a failure', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await createDriver(),
    path: '/messages',
    beforeLoad: (newPage) => stallRequests(newPage, '/conversations'),
  });
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await capture(page, 'conversations-loading');

  await failRequests(page, '/conversations');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'conversations-error');
});

scene('a chat while loading', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await createDriver(),
    path: `/chat/${(await signInAs(SEEDED_EMPLOYER_EMAIL)).user.id}`,
    beforeLoad: (newPage) => stallRequests(newPage, /\/messages$/),
  });
  await expect(page.getByRole('heading', { name: 'Helen Marsh' })).toBeVisible();
  await capture(page, 'chat-loading');
});

scene('a right-to-left chat', async ({ openApp, capture }) => {
  const [viewer, peer] = await Promise.all([
    createDriver(),
    createDriver({ displayName: 'عبد الرحمن بن محمد الخوارزمي' }),
  ]);
  await peer.api.put(`/connections/${viewer.user.id}/request`);
  await viewer.api.post(`/connections/${peer.user.id}/accept`);
  const page = await openApp({ account: viewer, path: `/chat/${peer.user.id}` });
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('الطريق مغلق عند المخرج 24، خذ الطريق الآخر');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await capture(page, 'chat-right-to-left');
});
