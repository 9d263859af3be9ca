import { act, screen, waitFor } from '@testing-library/react-native';

import { signedOut } from '@/store/sessionSlice';
import { buildStream, buildStreamState } from '@/test/builders/stream';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';
import { notifyError } from '@/utils/toast';

import { GoLiveScreen } from './GoLiveScreen';

beforeEach(() => jest.useFakeTimers());

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const layout = { tiles: [], speakingUserIds: [], unmutedUserIds: [] };
const media = { token: 'join-token', slots: { audio: 0, video: 0 } };
const endedState = buildStreamState({ status: 'ended', endedAt: '2030-01-01T07:05:00Z' });

async function submitForm(handlers = {}) {
  const server = startRealtimeServer({
    'stream:join': () => ({ state: buildStreamState(), messages: [], isChatBanned: false }),
    'stream:leave': () => ({}),
  });
  const context = renderScreen(GoLiveScreen, {
    handlers: {
      'POST /streams': { stream: buildStream(), media },
      'POST /streams/:id/end': endedState,
      'POST /sfu/offers': { sdp: 'answer', connectionId: 'connection-1', layout },
      ...handlers,
    },
  });
  await screen.findByTestId('camera-preview');
  await enterText('Title', 'M62 at dawn');
  await pressControl('Go live');
  await pressControl("I'm parked");
  return { ...context, server };
}

async function goLive(handlers) {
  const context = await submitForm(handlers);
  await screen.findByRole('button', { name: 'End stream' });
  await advanceTime(500);
  return context;
}

async function endStream() {
  await pressControl('End stream');
  await pressControl('End now');
}

it.each(['camera', 'microphone'])('offers Settings when the %s is denied', async (denied) => {
  const { device } = renderScreen(GoLiveScreen, {
    device: {
      permissions: { request: async (name) => (name === denied ? 'denied' : 'granted') },
    },
  });

  await pressControl('Open Settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

it.each([
  ['stream_capacity', /Too many drivers are live/],
  ['streaming_unavailable', /isn't switched on/],
])('explains %s and keeps the title', async (code, expected) => {
  await submitForm({ 'POST /streams': buildProblem(409, code) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('M62 at dawn');
});

it('asks before discarding a typed title', async () => {
  renderScreen(GoLiveScreen);
  await enterText('Title', 'M62 at dawn');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('releases the preview before WebRTC takes the camera', async () => {
  const { device } = await submitForm();

  await waitFor(() => expect(screen.queryByTestId('camera-preview')).toBeNull());

  expect(device.webRtc.getUserMedia).not.toHaveBeenCalled();
  expect(await screen.findByTestId('surface-local-video')).toBeOnTheScreen();
});

it('shows a summary after End stream', async () => {
  await goLive();

  await endStream();

  expect(await screen.findByText('1 h 5 min')).toBeOnTheScreen();
  expect(screen.getByText('52')).toBeOnTheScreen();
});

it('releases both tracks even if the request to end fails', async () => {
  const { device } = await goLive({ 'POST /streams/:id/end': networkFailure });

  await endStream();

  expect(await screen.findByText('Your stream has ended')).toBeOnTheScreen();
  expect(device.webRtc.releaseStream).toHaveBeenCalledTimes(2);
});

it('retries the request to end after a network error, also after Done', async () => {
  const end = jest.fn().mockReturnValueOnce(networkFailure).mockReturnValue(endedState);
  await goLive({ 'POST /streams/:id/end': end });

  await endStream();
  await pressControl('Done');
  await advanceTime(4000);

  expect(end).toHaveBeenCalledTimes(2);
});

it('stops retrying the request to end at sign-out', async () => {
  const { api, store } = await goLive({ 'POST /streams/:id/end': networkFailure });
  await endStream();
  await pressControl('Done');

  await act(async () => store.dispatch(signedOut()));
  await advanceTime(4000);

  expect(api.getRequests('POST /streams/:id/end')).toHaveLength(1);
});

it('does not retry a request to end that the server refuses', async () => {
  const { api } = await goLive({ 'POST /streams/:id/end': buildProblem(404, 'not_found') });

  await endStream();
  await advanceTime(4000);

  expect(api.getRequests('POST /streams/:id/end')).toHaveLength(1);
});

it('does not call a stream cut off after the host has ended it', async () => {
  const { server } = await goLive({ 'POST /streams/:id/end': networkFailure });
  await endStream();

  server.emit('stream:state', { ...endedState, endReason: 'interrupted' });

  expect(screen.getByText('Your stream has ended')).toBeOnTheScreen();
});

it('asks before the back button ends the stream', async () => {
  const { navigation } = await goLive();

  act(() => navigation.goBack());

  expect(await screen.findByText('End your stream?')).toBeOnTheScreen();
});

it('tells the host that a moderator ended the stream', async () => {
  const { server } = await goLive();

  server.emit('stream:state', { ...endedState, endReason: 'moderator' });

  expect(await screen.findByText('A moderator ended your stream')).toBeOnTheScreen();
});

it('closes with a message when the relay is unreachable', async () => {
  const { navigation } = await goLive({ 'POST /sfu/offers': buildProblem(503, 'unavailable') });

  await advanceTime(3000);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(notifyError).toHaveBeenLastCalledWith(expect.stringContaining("couldn't connect"));
});
