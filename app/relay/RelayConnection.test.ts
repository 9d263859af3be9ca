import { FakePeerConnection } from '@/test/device/webRtc';

import { RelayConnection } from './RelayConnection';

beforeEach(() => jest.useFakeTimers());

async function openRelay(createPeerConnection = () => new FakePeerConnection()) {
  const options = {
    createPeerConnection: jest.fn(createPeerConnection),
    getGrant: jest.fn(async () => ({
      token: 'token',
      nodeUrl: 'https://node',
      slots: { audio: 0, video: 0 },
    })),
    sendOffer: jest.fn(async () => ({ sdp: 'answer', connectionId: 'connection-1', layout: {} })),
    maxVideoBitrate: 1,
    onChange: jest.fn(),
  };
  const relay = new RelayConnection(options);
  relay.open();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...options,
    relay,
    getStatus: () => options.onChange.mock.lastCall[0].status,
    listConnections: () => options.createPeerConnection.mock.results.map(({ value }) => value),
  };
}

it("restarts ICE on the room's node after a network change", async () => {
  const { listConnections, sendOffer, getStatus } = await openRelay();

  listConnections()[0].setState('disconnected');
  await jest.advanceTimersByTimeAsync(0);

  expect(sendOffer).toHaveBeenLastCalledWith(
    expect.objectContaining({ sdp: 'restart', connectionId: 'connection-1' }),
    'https://node',
  );
  expect(listConnections()).toHaveLength(1);
  expect(getStatus()).toBe('connected');
});

it('moves its tracks to a new connection with a new grant when the relay hangs up', async () => {
  const { relay, listConnections, getGrant, getStatus } = await openRelay();
  const audio = { kind: 'audio' };
  relay.update({ audio, video: null, preferences: { isMuted: false } });

  listConnections()[0].channel.onclose();
  await jest.advanceTimersByTimeAsync(2000);

  expect(getGrant).toHaveBeenCalledTimes(2);
  expect(listConnections()[1].senders.audio.track).toBe(audio);
  expect(getStatus()).toBe('connected');
});

it('fails after reconnecting for 30 s', async () => {
  const { listConnections, sendOffer, getStatus } = await openRelay();
  sendOffer.mockRejectedValue(new Error('unreachable'));

  listConnections()[0].setState('disconnected');
  await jest.advanceTimersByTimeAsync(28_000);
  expect(getStatus()).toBe('reconnecting');
  await jest.advanceTimersByTimeAsync(2000);

  expect(getStatus()).toBe('failed');
});

it('fails when the media ports never answer', async () => {
  const createSilentConnection = () =>
    Object.assign(new FakePeerConnection(), { setRemoteDescription: async () => {} });
  const { listConnections, getStatus } = await openRelay(createSilentConnection);

  await jest.advanceTimersByTimeAsync(22_000);

  expect(getStatus()).toBe('failed');
  expect(listConnections().map(({ connectionState }) => connectionState)).toEqual([
    'closed',
    'closed',
  ]);
});

it('does not reconnect after close', async () => {
  const { relay, listConnections } = await openRelay();

  relay.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listConnections().map(({ connectionState }) => connectionState)).toEqual(['closed']);
});
