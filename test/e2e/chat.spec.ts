import type { Page } from '@playwright/test';

import { type Account, createDriver, expect, setOffline, test } from './support';

const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function connectAccounts(requester: Account, addressee: Account) {
  await requester.api.put(`/connections/${addressee.user.id}/request`);
  await addressee.api.post(`/connections/${requester.user.id}/accept`);
}

test('acceptance 9: two drivers connect, then messages deliver both ways', async ({ openApp }) => {
  const daniel = await createDriver();
  const maya = await createDriver({ displayName: 'Maya Lindqvist' });
  const [danielPage, mayaPage] = await Promise.all([
    openApp({ account: daniel, path: `/chat/${maya.user.id}` }),
    openApp({ account: maya, path: '/messages' }),
  ]);
  const connectButton = danielPage.getByRole('button', { name: 'Connect', exact: true });
  await expect(connectButton).toBeVisible();
  await expect(getComposer(danielPage)).toHaveCount(0);

  await connectButton.click();
  await mayaPage.getByRole('button', { name: '1 connection request' }).click();
  await mayaPage.getByRole('button', { name: 'Accept: Daniel Reid' }).click();
  await sendMessage(danielPage, 'Are you on the Hull run?');
  await expect(danielPage.getByText(/· Sent$/)).toBeVisible();

  await mayaPage.getByRole('button', { name: 'Back' }).click();
  await mayaPage.getByRole('button', { name: /^Daniel Reid, 1 unread/ }).click();
  await expect(mayaPage.getByRole('article', { name: 'Are you on the Hull run?' })).toBeVisible();
  await expect(danielPage.getByText(/· Seen$/)).toBeVisible();
  await sendMessage(mayaPage, 'Every Tuesday');
  await expect(danielPage.getByRole('article', { name: 'Every Tuesday' })).toBeVisible();

  await test.step('a photo reaches the other driver', async () => {
    await danielPage.getByRole('button', { name: 'Add a photo' }).click();
    const fileChooser = danielPage.waitForEvent('filechooser');
    await danielPage.getByRole('button', { name: 'Choose from library' }).click();
    await (await fileChooser).setFiles('assets/icon.png');
    await danielPage.getByRole('button', { name: 'Send', exact: true }).click();
    await mayaPage.getByRole('button', { name: 'Photo you received' }).click();
    await expect(mayaPage.getByRole('img', { name: 'Full-size photo' })).toBeVisible();
  });

  await test.step('a block closes the open chat', async () => {
    await maya.api.put(`/blocks/${daniel.user.id}`);
    await expect(danielPage.getByText("This chat isn't available")).toBeVisible();
  });
});

test('a draft and an unacknowledged message survive a restart', async ({ openApp }) => {
  const [sender, recipient] = await Promise.all([createDriver(), createDriver()]);
  await connectAccounts(sender, recipient);
  let isDroppingMessages = true;
  const page = await openApp({
    account: sender,
    path: `/chat/${recipient.user.id}`,
    beforeLoad: (newPage) =>
      newPage.routeWebSocket(/\/ws$/, (socket) => {
        const server = socket.connectToServer();
        socket.onMessage((frame) => {
          if (!isDroppingMessages || !frame.includes('message:send')) server.send(frame);
        });
      }),
  });

  await sendMessage(page, 'Leaving the yard now');
  await expect(page.getByText(/· Sending$/)).toBeVisible();
  await getComposer(page).fill('Back by');
  await page.waitForFunction(() => localStorage.getItem('persist:chatDrafts')?.includes('Back by'));
  isDroppingMessages = false;
  await page.reload();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Back by');
  expect(await recipient.api.get(`/conversations/${sender.user.id}/messages`)).toMatchObject({
    messages: [{ body: 'Leaving the yard now' }],
  });

  await setOffline(page);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await expect(page.getByRole('article', { name: 'You: Leaving the yard now' })).toBeVisible();
});
