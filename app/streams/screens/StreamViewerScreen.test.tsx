import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getApiUrl } from '@/config/apiUrl';
import { buildCaller } from '@/test/builders/call';
import { buildStream, buildStreamMessage, buildStreamState } from '@/test/builders/stream';
import { buildDriver } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { buildErrorReply, noReply, startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';
import * as names from '@/utils/names';
import { notifyError } from '@/utils/toast';

import { StreamViewerScreen } from './StreamViewerScreen';

beforeEach(() => jest.useFakeTimers());

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function renderViewer({ stream = buildStream(), chat = jest.fn(() => ({})) } = {}) {
  const messages = [buildStreamMessage('Any snow?')];
  const server = startRealtimeServer({
    'stream:join': () => ({ state: buildStreamState(), messages, isChatBanned: false }),
    'stream:leave': () => ({}),
    'stream:chat': chat,
  });
  const context = renderScreen(StreamViewerScreen, {
    params: { streamId: 'stream-1' },
    handlers: { 'GET /streams/:id': stream },
  });
  return { ...context, server, chat };
}

async function watchStream(options) {
  const context = renderViewer(options);
  await screen.findByLabelText(/Any snow\?$/);
  return context;
}

async function expectClosed(navigation, message) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(notifyError).toHaveBeenLastCalledWith(message);
}

it.each([
  ['/hls/token/index.m3u8', `${getApiUrl()}/hls/token/index.m3u8`],
  ['https://node-2.example/hls/token/index.m3u8', 'https://node-2.example/hls/token/index.m3u8'],
])('plays the playlist %s', async (playlistUrl, expected) => {
  await watchStream({ stream: buildStream({ playlistUrl }) });

  expect(screen.getByTestId('live-player').props.url).toBe(expected);
});

it('shows a message as it arrives', async () => {
  const { server } = await watchStream();

  server.emit('stream:chat', buildStreamMessage('What a sky'));

  expect(await screen.findByLabelText(/What a sky$/)).toBeOnTheScreen();
});

it('keeps a right-to-left name from reversing its message', async () => {
  const { server } = await watchStream();

  server.emit('stream:chat', { ...buildStreamMessage('Any ice?'), author: buildCaller('نور') });

  expect(await screen.findByText('\u200e\u2068نور\u2069 Any ice?')).toBeOnTheScreen();
});

describe('render counts', () => {
  // Each render of a chat row shortens its author's name once.
  const spyOnRowRenders = () => jest.spyOn(names, 'getFirstName').mockClear();

  it('renders only the row of a new message', async () => {
    const { server } = await watchStream();
    const getFirstName = spyOnRowRenders();

    server.emit('stream:chat', { ...buildStreamMessage('What a sky'), author: buildCaller('Joy') });
    await screen.findByLabelText(/What a sky$/);

    expect(getFirstName.mock.calls).toEqual([['Joy']]);
  });

  it('renders no row for a keystroke', async () => {
    await watchStream();
    const getFirstName = spyOnRowRenders();

    await enterText('Chat message', 'H');

    expect(getFirstName).not.toHaveBeenCalled();
  });
});

it('keeps a refused message, with the reason', async () => {
  await watchStream({ chat: () => buildErrorReply('rate_limited') });

  await enterText('Chat message', 'Hello');
  await pressControl('Send');

  expect(await screen.findByText(/sending too fast/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Chat message')).toHaveDisplayValue('Hello');
});

describe('a message whose ack is lost', () => {
  async function sendMessageWithoutAck() {
    const { server } = await watchStream({ chat: () => noReply });
    await enterText('Chat message', 'Hello');
    await pressControl('Send');
    const [{ id }] = server.getRequests('stream:chat');
    return { server, message: { ...buildStreamMessage('Hello'), id } };
  }

  it('clears the draft and the error when a rejoin returns the message', async () => {
    const { server, message } = await sendMessageWithoutAck();
    const ack = { state: buildStreamState(), messages: [message], isChatBanned: false };
    server.setHandlers({ 'stream:join': () => ack });

    server.drop();
    await advanceTime(1000);

    await screen.findByLabelText(/Hello$/);
    expect(screen.getByLabelText('Chat message')).toHaveDisplayValue('');
    expect(screen.queryByText(/can't reach/)).toBeNull();
  });

  it('shows no timeout after the message has arrived', async () => {
    const { server, message } = await sendMessageWithoutAck();

    server.emit('stream:chat', message);
    await advanceTime(13_000);

    expect(screen.queryByText(/took too long/)).toBeNull();
  });

  it('keeps the text that was typed after it', async () => {
    const { server, message } = await sendMessageWithoutAck();
    await enterText('Chat message', 'HelloAny ice?');

    server.emit('stream:chat', message);

    expect(screen.getByLabelText('Chat message')).toHaveDisplayValue('Any ice?');
  });
});

it('says by how much a message is too long', async () => {
  await watchStream();

  await enterText('Chat message', 'a'.repeat(203));

  expect(screen.getByText('3 characters too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('replaces the composer after a removal from the chat', async () => {
  const { server } = await watchStream();

  server.emit('stream:banned', { streamId: 'stream-1', userId: buildDriver().id });

  expect(await screen.findByText('The host removed you from this chat.')).toBeOnTheScreen();
});

it('stays ended when an older state arrives late', async () => {
  const { server } = await watchStream();

  server.emit('stream:state', buildStreamState({ status: 'ended' }));
  server.emit('stream:state', buildStreamState());

  expect(await screen.findByText('This stream has ended')).toBeOnTheScreen();
});

it('explains a stream that is hidden from the user', async () => {
  renderViewer({ stream: buildProblem(404, 'not_found') });

  expect(await screen.findByText("This stream isn't available")).toBeOnTheScreen();
});

it('closes with a message when playback keeps failing', async () => {
  const { navigation } = await watchStream();

  for (let attempt = 0; attempt < 6; attempt++) {
    fireEvent(screen.getByTestId('live-player'), 'statusChange', 'failed');
    await advanceTime(2000);
  }

  await expectClosed(navigation, "We couldn't play this stream. Check your signal.");
});

it('closes with a message when the phone goes offline', async () => {
  const { navigation, setOffline } = await watchStream();

  setOffline(true);
  await advanceTime(3000);

  await expectClosed(navigation, "You're offline, so the stream has closed.");
});
