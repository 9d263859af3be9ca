import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildContact, buildConversation, buildMessage, peer } from '@/test/builders/chat';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderChat, settleRequests } from '@/test/renderChat';
import { enterText, pressControl } from '@/test/userActions';

const contactRoute = 'GET /connections/:id';

it('shows only Connect until the other driver accepts', async () => {
  const { api, server } = await renderChat({ contact: buildContact({ state: 'none' }) });
  expect(screen.queryByLabelText('Message')).toBeNull();

  api.setHandlers({
    'PUT /connections/:id/request': null,
    [contactRoute]: buildContact({ state: 'outgoing' }),
  });
  await pressControl('Connect');
  await screen.findByRole('button', { name: 'Pending' });
  api.setHandlers({ [contactRoute]: buildContact() });
  server.emit('connection:changed', { userId: peer.id, state: 'connected' });

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it.each([
  [true, 1],
  ['true', 0],
  [undefined, 0],
])('with shouldAcceptRequest %p, accepts %d requests', async (shouldAcceptRequest, count) => {
  const { api } = await renderChat({
    user: buildEmployer(),
    contact: buildContact({ state: 'incoming' }),
    params: { shouldAcceptRequest },
    handlers: { 'POST /connections/:id/accept': null },
  });

  expect(api.getRequests('POST /connections/:id/accept')).toHaveLength(count);
});

it('says when a declined request can be repeated', async () => {
  await renderChat({
    contact: buildContact({ state: 'declined', retryAt: '2027-02-09T12:00:00Z' }),
  });

  expect(screen.getByText(/You can send another on 9 February 2027/)).toBeOnTheScreen();
});

it("keeps a deleted user's messages readable", async () => {
  const user = { ...peer, displayName: 'Deleted user', isDeleted: true };
  await renderChat({ contact: { user, state: 'unavailable' }, messages: [buildMessage(1)] });

  expect(screen.getByRole('heading', { name: 'Deleted user' })).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('closes the open chat when the other user blocks the viewer', async () => {
  const { api, server } = await renderChat({ messages: [buildMessage(1)] });

  api.setHandlers({ [contactRoute]: buildProblem(404, 'not_found') });
  server.emit('connection:changed', { userId: peer.id, state: 'unavailable' });

  expect(await screen.findByText("This chat isn't available")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('blocks the other user after a confirmation', async () => {
  const { api } = await renderChat({ handlers: { 'PUT /blocks/:id': null } });
  api.setHandlers({ [contactRoute]: buildContact({ state: 'blocked' }) });

  await pressControl('Chat options');
  await pressControl('Block');
  expect(api.getRequests('PUT /blocks/:id')).toHaveLength(0);
  await pressControl('Block');

  expect(await screen.findByText('You blocked Tomasz Kowal.')).toBeOnTheScreen();
});

it('disables sending while offline, and keeps the text', async () => {
  const { setOffline } = await renderChat();
  await enterText('Message', 'Running late');

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Running late')).toBeOnTheScreen();
});

it('opens a listed conversation when the connection state fails to load', async () => {
  await renderChat({
    messages: [buildMessage(1)],
    handlers: {
      'GET /conversations': { items: [buildConversation()] },
      [contactRoute]: networkFailure,
    },
  });

  expect(screen.getByRole('heading', { name: 'Tomasz Kowal' })).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

describe('the related application', () => {
  const application = {
    id: 'application-1',
    jobId: 'job-1',
    jobTitle: 'Class 1 night trunker',
    business: { id: 'page-1', name: 'Pennine Freight' },
    status: 'shortlisted',
    createdAt: '2026-01-08T12:00:00Z',
  };
  const handlers = { 'GET /conversations/:id/context': { application } };

  it('opens from the top of the chat', async () => {
    const { navigation } = await renderChat({ handlers });

    await pressControl(/Class 1 night trunker/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ApplicationDetail',
      params: { applicationId: 'application-1' },
    });
  });

  it('gives its space to the messages while the keyboard is open', async () => {
    const renderOpenChat = () => renderChat({ handlers, messages: [buildMessage(1)] });

    await jest.mocked(useKeyboardState).withImplementation(() => true, renderOpenChat);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.queryByText('Class 1 night trunker')).toBeNull();
  });
});

it('refuses a message over the length limit', async () => {
  await renderChat();

  await enterText('Message', 'a'.repeat(2003));

  expect(screen.getByText('Too long by 3 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('signals typing once for a run of keystrokes', async () => {
  const { server } = await renderChat();

  await enterText('Message', 'O');
  await enterText('Message', 'On');
  await settleRequests();

  expect(server.getRequests('message:typing')).toEqual([{ userId: peer.id }]);
});

it('shows the typing indicator until the signals stop', async () => {
  const { server } = await renderChat({ messages: [buildMessage(1)] });

  server.emit('message:typing', { userId: peer.id });
  expect(screen.getByLabelText('Tomasz Kowal is typing')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.queryByLabelText('Tomasz Kowal is typing')).toBeNull();
});

it('links web addresses and no other scheme', async () => {
  const body = 'See example.com/gates. Not file:///notes or sms://123';
  const { device } = await renderChat({ messages: [buildMessage(1, { body })] });

  fireEvent.press(screen.getByRole('link'));

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.com/gates');
});

it("opens a link from the message's menu", async () => {
  const { device } = await renderChat({ messages: [buildMessage(1, { body: 'example.com/a' })] });

  fireEvent(screen.getByRole('link'), 'longPress');
  await pressControl('Open example.com/a');

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.com/a');
});

it('copies a message', async () => {
  const { device } = await renderChat({ messages: [buildMessage(1)] });

  fireEvent(screen.getByText('Message 1'), 'longPress');
  await pressControl('Copy text');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('Message 1');
});

it('reports a received message', async () => {
  const { navigation } = await renderChat({ messages: [buildMessage(1)] });

  fireEvent(screen.getByText('Message 1'), 'longPress');
  await pressControl('Report message');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { targetType: 'message', targetId: 'message-1' },
  });
});

it('replaces a message that a moderator removes', async () => {
  const { server } = await renderChat({ messages: [buildMessage(1)] });

  server.emit('message:removed', buildMessage(1, { body: '' }));
  await settleRequests();

  expect(screen.getByText('This message was removed')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
});

it('keeps unsent text and an attached photo when the chat is reopened', async () => {
  const { navigation } = await renderChat();
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  await enterText('Message', 'This gate?');

  for (const userId of ['another-user', peer.id]) {
    act(() => navigation.setParams({ userId }));
    await settleRequests();
  }

  expect(screen.getByText('Photo ready to send')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('This gate?')).toBeOnTheScreen();
});
