import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildCaller,
  buildCallRoom,
  buildCallState,
  buildTrafficAlert,
} from '@/test/builders/call';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { buildErrorReply, noReply, startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';
import { notifyError } from '@/utils/toast';

import { CallRoomScreen } from './CallRoomScreen';

const self = { ...buildCaller('Amara'), id: buildDriver().id };
const tomasz = buildCaller('Tomasz');
const emptyLayout = { tiles: [], speakingUserIds: [], unmutedUserIds: [] };
const media = { token: 'join-token', slots: { audio: 3, video: 5 } };

beforeEach(() => jest.useFakeTimers());

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function renderCall({ state = buildCallState([tomasz, self]), join, denied = [], handlers } = {}) {
  const server = startRealtimeServer({
    'room:join': join ?? (() => ({ status: 'joined', state, media })),
    'room:leave': () => ({}),
  });
  const context = renderScreen(CallRoomScreen, {
    params: { roomId: 'room-1' },
    device: {
      permissions: { request: async (name) => (denied.includes(name) ? 'denied' : 'granted') },
    },
    handlers: {
      'GET /call-rooms/:id': buildCallRoom(),
      'POST /sfu/offers': { sdp: 'answer', connectionId: 'connection-1', layout: emptyLayout },
      ...handlers,
    },
  });
  return { ...context, server };
}

async function joinCall(options) {
  const context = renderCall(options);
  await screen.findByText(/ of 25$/);
  const connection = context.device.webRtc.createPeerConnection.mock.results[0].value;
  return { ...context, connection, getPreferences: () => connection.channel.sentMessages.at(-1) };
}

async function turnCameraOn() {
  await pressControl('Turn camera on');
  await pressControl("I'm parked");
}

async function expectClosed(navigation, message) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(notifyError).toHaveBeenLastCalledWith(message);
}

describe('joining', () => {
  it('starts muted, with the camera off', async () => {
    const { connection, device, getPreferences } = await joinCall();

    expect(getPreferences()).toMatchObject({ isMuted: true, isCameraOn: false });
    expect(connection.senders.audio.track.enabled).toBe(false);
    expect(device.webRtc.getUserMedia.mock.calls).toEqual([[{ audio: true }]]);
  });

  it('shows "Room full" without taking the microphone', async () => {
    const { device } = renderCall({ join: () => ({ status: 'full' }) });

    expect(await screen.findByText('Room full')).toBeOnTheScreen();
    expect(device.webRtc.getUserMedia).not.toHaveBeenCalled();
  });

  it('offers Settings, and does not join, when the microphone is denied', async () => {
    const { device, server } = renderCall({ denied: ['microphone'] });

    await pressControl('Open Settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
    expect(server.getRequests('room:join')).toEqual([]);
  });

  it('joins with the microphone alone when the camera is denied', async () => {
    await joinCall({ denied: ['camera'] });

    await pressControl('Turn camera on');

    expect(screen.getByText('Allow camera access')).toBeOnTheScreen();
  });

  it('takes its slot again with the same join id after a reconnect', async () => {
    const { server, device } = await joinCall();

    server.drop();
    await advanceTime(1000);

    const [first, second] = server.getRequests('room:join');
    expect(first.isRejoin).toBe(false);
    expect(second).toEqual({ ...first, isRejoin: true });
    expect(device.webRtc.createPeerConnection).toHaveBeenCalledTimes(1);
  });
});

describe('during a call', () => {
  it('enables the microphone on Unmute', async () => {
    const { connection, getPreferences } = await joinCall();

    await pressControl('Unmute');

    expect(connection.senders.audio.track.enabled).toBe(true);
    expect(getPreferences().isMuted).toBe(false);
  });

  it('starts the camera only once the driver is parked, and keeps the screen awake', async () => {
    const { connection, device } = await joinCall();

    await pressControl('Turn camera on');
    expect(connection.senders.video.track).toBeNull();
    await pressControl("I'm parked");

    expect(connection.senders.video.track.kind).toBe('video');
    expect(device.keepAwake.activate).toHaveBeenCalled();
  });

  it('releases the front camera when it flips', async () => {
    const { device } = await joinCall();
    await turnCameraOn();

    await pressControl('Flip camera');

    expect(device.webRtc.releaseStream).toHaveBeenCalledTimes(1);
    expect(device.webRtc.getUserMedia.mock.lastCall[0].video.facingMode).toBe('environment');
  });

  it('stops video in both directions under another screen', async () => {
    const { navigation, getPreferences } = await joinCall();
    await turnCameraOn();

    await pressControl('Participants');
    await pressControl('Report this call');

    expect(navigation.getCurrentRoute().params).toEqual({
      targetType: 'call_room',
      targetId: 'room-1',
    });
    expect(getPreferences()).toMatchObject({ isCameraOn: false, tileCount: 0 });
  });

  it("shows a speaker's slot and marks the speaker", async () => {
    const { connection } = await joinCall();

    act(() =>
      connection.receiveLayout({
        tiles: [{ userId: 'tomasz', streamId: 'video-2', hasVideo: true }],
        speakingUserIds: ['tomasz'],
        unmutedUserIds: ['tomasz'],
      }),
    );

    expect(screen.getByRole('button', { name: 'Tomasz, speaking, camera on' })).toBeOnTheScreen();
    expect(screen.getByTestId('surface-video-2')).toBeOnTheScreen();
  });

  it('pins a driver until that driver leaves', async () => {
    const { server, getPreferences } = await joinCall();

    await pressControl('Tomasz, muted');
    expect(getPreferences().pinnedUserId).toBe('tomasz');
    server.emit('room:state', buildCallState([self], { version: 2 }));

    expect(getPreferences().pinnedUserId).toBeUndefined();
  });

  it('ignores a state that is older than its own', async () => {
    const { server } = await joinCall();

    server.emit('room:state', buildCallState([self], { version: 0 }));

    expect(screen.getByText('2 of 25')).toBeOnTheScreen();
  });

  it('selects an audio route', async () => {
    const { device } = await joinCall();

    await pressControl('Speaker');
    await pressControl('Phone earpiece', 'radio');

    expect(device.audioRouting.selectRoute).toHaveBeenCalledWith('earpiece');
  });
});

describe('traffic alerts', () => {
  const route = 'PUT /call-rooms/room-1/alerts/jam';

  it('posts with one tap', async () => {
    const { api } = await joinCall({ handlers: { [route]: null } });

    await pressControl('Traffic');
    await pressControl('Send jam alert');

    await waitFor(() => expect(screen.queryByText('Traffic alerts')).toBeNull());
    expect(api.getRequests(route)).toHaveLength(1);
  });

  it('keeps the note when the post fails', async () => {
    await joinCall({ handlers: { [route]: buildProblem(429, 'rate_limited') } });
    await pressControl('Traffic');
    await enterText('Where? (optional, only if parked)', 'M62 J26');

    await pressControl('Send jam alert');

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('M62 J26')).toBeOnTheScreen();
  });

  it('removes an alert when it expires', async () => {
    await joinCall({ state: buildCallState([self], { alerts: [buildTrafficAlert(29.5)] }) });
    expect(screen.getByText('29 min')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.queryByText(/M621/)).toBeNull();
  });
});

describe('ending', () => {
  const unreachableMessage = "We couldn't connect the call. Check your signal and join again.";

  it('releases everything on Leave', async () => {
    const { connection, device, navigation, server } = await joinCall();
    await turnCameraOn();

    await pressControl('Leave');

    expect(navigation.getCurrentRoute().name).toBe('Home');
    expect(connection.connectionState).toBe('closed');
    expect(device.webRtc.releaseStream).toHaveBeenCalledTimes(2);
    expect(device.audioRouting.stop).toHaveBeenCalled();
    expect(device.backgroundAudio.stop).toHaveBeenCalled();
    expect(device.keepAwake.deactivate).toHaveBeenCalled();
    expect(server.getRequests('room:leave')).toHaveLength(1);
  });

  it('asks before the back button leaves', async () => {
    const { navigation } = await joinCall();

    await pressControl('Close');
    expect(navigation.getCurrentRoute().name).toBe('CallRoom');
    await pressControl('Leave call');

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  it('closes when the phone stays offline', async () => {
    const { navigation, setOffline } = await joinCall();

    setOffline(true);
    await advanceTime(3000);

    await expectClosed(navigation, "You're offline, so the call has ended.");
  });

  it('closes when the relay is unreachable', async () => {
    const { navigation } = renderCall({ handlers: { 'POST /sfu/offers': networkFailure } });
    await screen.findByText('Connecting…');

    await advanceTime(3000);

    await expectClosed(navigation, unreachableMessage);
  });

  it('closes when room:join gets no answer', async () => {
    const { navigation, server } = renderCall({ join: () => noReply });
    await waitFor(() => expect(server.getRequests('room:join')).toHaveLength(1));

    await advanceTime(15_000);

    await expectClosed(navigation, unreachableMessage);
  });

  it('closes when the room no longer exists', async () => {
    const { navigation } = renderCall({ join: () => buildErrorReply('not_found') });

    await expectClosed(navigation, 'This call has been closed.');
  });

  it('closes when another phone has joined during a disconnect', async () => {
    const { navigation, server } = await joinCall();

    server.setHandlers({ 'room:join': () => ({ status: 'replaced' }) });
    server.drop();
    await advanceTime(1000);

    await expectClosed(navigation, 'You joined a call on another phone.');
  });

  it('closes when the driver joins on another phone', async () => {
    const { navigation, server } = await joinCall();

    server.emit('room:removed', {
      joinId: server.getRequests('room:join')[0].joinId,
      reason: 'replaced',
    });

    await expectClosed(navigation, 'You joined a call on another phone.');
  });
});
