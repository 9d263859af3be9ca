import { act } from '@testing-library/react-native';

import { buildContact, buildMessage, buildOwnMessage, peer } from '@/test/builders/chat';
import { renderChat, settleRequests } from '@/test/renderChat';

async function receiveOnAnotherScreen(message, options) {
  const { server, navigation, device } = await renderChat(options);
  act(() => navigation.navigate('Connections'));
  server.emit('message:new', message);
  await settleRequests();
  return device.notifications.showNotice.mock.calls.flat();
}

it('announces a message that arrives on another screen', async () => {
  expect(await receiveOnAnotherScreen(buildMessage(1))).toMatchObject([
    { title: 'Tomasz Kowal', body: 'Message 1', linkPath: `/chat/${peer.id}` },
  ]);
});

it("conceals an employer's name and text", async () => {
  const contact = buildContact({ user: { ...peer, role: 'employer' } });

  expect(await receiveOnAnotherScreen(buildMessage(1), { contact })).toMatchObject([
    { title: 'Highbeam', body: 'You have a new message.' },
  ]);
});

it('shows no notice when the category is switched off', async () => {
  const handlers = { 'GET /me/push-settings': { disabledCategories: ['message'] } };

  expect(await receiveOnAnotherScreen(buildMessage(1), { handlers })).toEqual([]);
});

it("shows no notice for the viewer's own message", async () => {
  expect(await receiveOnAnotherScreen(buildOwnMessage(1))).toEqual([]);
});

it('shows no notice for the visible chat', async () => {
  const { server, device } = await renderChat();

  server.emit('message:new', buildMessage(1));
  await settleRequests();

  expect(device.notifications.showNotice).not.toHaveBeenCalled();
});
