import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildMessage, peer } from '@/test/builders/chat';
import { buildProblem } from '@/test/mockApi';
import { buildErrorReply, noReply } from '@/test/realtimeServer';
import { listMessageBodies, renderChat, settleRequests } from '@/test/renderChat';
import { enterText, pressControl } from '@/test/userActions';

import * as chatBody from './components/ChatBody';
import * as messageText from './components/MessageText';

const historyRoute = 'GET /conversations/:id/messages';

function buildMessages(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => buildMessage(first + index));
}

async function sendText(text) {
  await enterText('Message', text);
  await pressControl('Send');
  await settleRequests();
}

it('shows a message as sending, sent, then seen', async () => {
  const { server, storeMessage } = await renderChat();
  server.setHandlers({ 'message:send': () => noReply });

  await sendText(' On my way ');
  expect(screen.getByText(/· Sending$/)).toBeOnTheScreen();
  server.emit('message:new', storeMessage(server.getRequests('message:send')[0]));
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  server.emit('message:seen', { readerId: peer.id, sequence: 1 });

  expect(await screen.findByText(/· Seen$/)).toBeOnTheScreen();
  expect(listMessageBodies()).toEqual(['On my way']);
});

it('shows one bubble after a lost ack and a retry', async () => {
  const { server, messages, storeMessage } = await renderChat();
  server.setHandlers({ 'message:send': () => noReply });
  await sendText('Hello');
  storeMessage(server.getRequests('message:send')[0]);

  server.setHandlers({ 'message:send': storeMessage });
  server.drop();

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  const [firstAttempt, retry] = server.getRequests('message:send');
  expect(retry).toEqual(firstAttempt);
  expect(messages).toHaveLength(1);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('sends queued messages in order after a reconnect', async () => {
  const { server, messages, storeMessage } = await renderChat();
  server.setHandlers({ 'message:send': () => noReply });
  await sendText('First');
  await sendText('Second');

  server.setHandlers({ 'message:send': storeMessage });
  server.drop();

  await waitFor(() => expect(messages.map(({ body }) => body)).toEqual(['First', 'Second']));
  await settleRequests();
});

it('keeps a refused message until Retry sends it', async () => {
  const { server, storeMessage } = await renderChat();
  server.setHandlers({ 'message:send': () => buildErrorReply('internal') });
  await sendText('Hello');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  server.setHandlers({ 'message:send': storeMessage });
  await pressControl('Retry');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

it('keeps the order of stopped messages when a later one is retried', async () => {
  const { server, messages, storeMessage } = await renderChat();
  server.setHandlers({ 'message:send': () => buildErrorReply('unavailable') });
  await sendText('First');
  await sendText('Second');

  server.setHandlers({ 'message:send': storeMessage });
  const [latestRetryButton] = screen.getAllByRole('button', { name: 'Retry' });
  fireEvent.press(latestRetryButton);

  await waitFor(() => expect(messages.map(({ body }) => body)).toEqual(['First', 'Second']));
  await settleRequests();
});

it('sends a stopped message before a new one', async () => {
  const { server, messages, storeMessage } = await renderChat();
  server.setHandlers({ 'message:send': () => buildErrorReply('unavailable') });
  await sendText('First');

  server.setHandlers({ 'message:send': storeMessage });
  await sendText('Second');

  await waitFor(() => expect(messages.map(({ body }) => body)).toEqual(['First', 'Second']));
  await settleRequests();
});

it('shows an unsent message when the history has failed to load', async () => {
  const { server } = await renderChat({
    handlers: { [historyRoute]: buildProblem(500, 'internal') },
  });
  server.setHandlers({ 'message:send': () => noReply });

  await sendText('On my way');

  expect(listMessageBodies()).toEqual(['On my way']);
});

it('retries a failed photo upload, then sends the photo with its text', async () => {
  const { server, api } = await renderChat({
    handlers: { 'POST /media': buildProblem(500, 'internal') },
  });
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  await sendText('This gate?');

  api.setHandlers({ 'POST /media': { id: 'image-1', url: '/media/image-1' } });
  await pressControl('Retry');

  await screen.findByText(/· Sent$/);
  expect(server.getRequests('message:send')).toMatchObject([
    { body: 'This gate?', imageId: 'image-1' },
  ]);
});

it('ends with each of 120 missed messages once, in order, while more arrive', async () => {
  const { server, api, messages, listMessages } = await renderChat({
    messages: buildMessages(1, 5),
  });
  const heldResponses = [];
  api.setHandlers({
    [historyRoute]: (request) => {
      const page = listMessages(request);
      return new Promise((resolve) => heldResponses.push(() => resolve(page)));
    },
  });
  server.drop();
  messages.push(...buildMessages(6, 125));

  for (const message of buildMessages(126, 127)) {
    await waitFor(() => expect(heldResponses).toHaveLength(1));
    messages.push(message);
    server.emit('message:new', message);
    if (message.sequence === 127) api.setHandlers({ [historyRoute]: listMessages });
    await act(async () => heldResponses.pop()());
  }

  await waitFor(() => expect(listMessageBodies()).toEqual(messages.map(({ body }) => body)));
  await settleRequests();
  expect(messages).toHaveLength(127);
  expect(server.getRequests('message:read').at(-1)).toEqual({ userId: peer.id, sequence: 127 });
});

it('fetches a message whose event was skipped', async () => {
  const { server, messages } = await renderChat({ messages: buildMessages(1, 1) });

  messages.push(...buildMessages(2, 3));
  server.emit('message:new', messages[2]);

  await screen.findByText('Message 2');
  expect(listMessageBodies()).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

it('loads earlier messages at the top of the list', async () => {
  await renderChat({ messages: buildMessages(1, 45) });
  expect(listMessageBodies()).toHaveLength(30);

  await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));

  await waitFor(() => expect(listMessageBodies()).toHaveLength(45));
});

it('renders only the row of a new message', async () => {
  const renderText = jest.spyOn(messageText, 'MessageText');
  const { server } = await renderChat({ messages: buildMessages(1, 8) });
  renderText.mockClear();

  server.emit('message:new', buildMessage(9));
  await screen.findByText('Message 9');
  await settleRequests();

  expect(renderText.mock.calls.map(([props]) => props.body)).toEqual(['Message 9']);
  renderText.mockRestore();
});

it('renders nothing above the composer for a keystroke', async () => {
  const renderBody = jest.spyOn(chatBody, 'ChatBody');
  await renderChat({ messages: buildMessages(1, 8) });
  expect(renderBody).toHaveBeenCalled();
  renderBody.mockClear();

  await enterText('Message', 'O');
  await settleRequests();

  expect(renderBody).not.toHaveBeenCalled();
  renderBody.mockRestore();
});
