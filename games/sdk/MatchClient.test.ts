import { readFileSync } from 'node:fs';

import { buildSdkFiles } from '@/dev/games/bundles';

import { parseLaunchParameters } from './launchParameters';
import { MatchClient } from './MatchClient';

const SERVER_CLOCK_OFFSET_MS = 90_000;
const players = [{ id: 'p1', name: 'Driver 1', hasLoaded: true, hasLeft: false }];
const state = { version: 3, status: 'playing', startsAt: '2027-01-10T05:00:00Z', players };

let sockets: FakeSocket[];

/** Answers like the server, except for game:result, which each test answers. */
class FakeSocket {
  frames = [];
  close = jest.fn();
  onopen;
  onmessage;
  onclose;

  constructor(readonly url: string) {
    sockets.push(this);
    setTimeout(() => this.onopen?.());
  }

  send(text) {
    const { type, id, payload } = JSON.parse(text);
    this.frames.push({ type, id, payload });
    const serverTime = new Date(Date.now() + SERVER_CLOCK_OFFSET_MS).toISOString();
    const reply = {
      auth: { type: 'ready', payload: {} },
      'game:clock': { type: 'ack', id, payload: { serverTime } },
      'game:join': { type: 'ack', id, payload: { playerId: 'p1', state } },
    }[type];
    if (reply) void Promise.resolve().then(() => this.deliverFrame(reply));
  }

  deliverFrame(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  getFrames(type) {
    return this.frames.filter((frame) => frame.type === type);
  }
}

async function connectClient() {
  const client = new MatchClient({ socketUrl: 'ws://api.test/ws', matchId: 'm1', token: 'secret' });
  await jest.advanceTimersByTimeAsync(1);
  return client;
}

describe('MatchClient', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    globalThis.WebSocket = FakeSocket;
  });
  afterEach(() => jest.useRealTimers());

  it('joins with the token in a frame, not in the URL', async () => {
    const client = await connectClient();

    expect(sockets[0].url).not.toContain('secret');
    expect(sockets[0].getFrames('auth')[0].payload).toEqual({ token: 'secret' });
    expect(client).toMatchObject({ playerId: 'p1', players, connectionStatus: 'connected' });
  });

  it("corrects the phone's clock", async () => {
    expect((await connectClient()).getServerTime() - Date.now()).toBe(SERVER_CLOCK_OFFSET_MS);
  });

  it('delivers a message as a value', async () => {
    const listener = jest.fn();
    (await connectClient()).on('message', listener);

    sockets[0].deliverFrame({ type: 'game:message', payload: { senderId: 'p2', data: '[1]' } });

    expect(listener).toHaveBeenCalledWith('p2', [1]);
  });

  it('sends at most 20 messages at once, and more later', async () => {
    const client = await connectClient();

    const sentCount = Array.from({ length: 50 }, () => client.send(1)).filter(Boolean).length;
    await jest.advanceTimersByTimeAsync(60);

    expect(sentCount).toBe(20);
    expect(client.send(1)).toBe(true);
  });

  it('throws for a message above 1,024 bytes', async () => {
    const client = await connectClient();

    expect(() => client.send('é'.repeat(512))).toThrow('1026 bytes');
  });

  it('ignores a state that arrives late', async () => {
    const client = await connectClient();

    sockets[0].deliverFrame({ type: 'game:state', payload: { ...state, version: 2, players: [] } });

    expect(client.players).toEqual(players);
  });

  it('reports the score again when a dead socket swallowed it', async () => {
    const report = (await connectClient()).reportScore(42);

    await jest.advanceTimersByTimeAsync(13_000);
    const [{ id, payload }] = sockets[1].getFrames('game:result');
    sockets[1].deliverFrame({ type: 'ack', id, payload: {} });

    expect(payload).toEqual({ score: 42 });
    await expect(report).resolves.toBeUndefined();
  });

  it("rejects a refused score with the server's code", async () => {
    const report = (await connectClient()).reportScore(42);
    await jest.advanceTimersByTimeAsync(1);

    const [{ id }] = sockets[0].getFrames('game:result');
    sockets[0].deliverFrame({
      type: 'error',
      id,
      payload: { code: 'player_finished', detail: '' },
    });

    await expect(report).rejects.toMatchObject({ code: 'player_finished' });
  });

  it('stops reconnecting once the token is refused', async () => {
    const client = await connectClient();

    sockets[0].onclose({ code: 4401 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets).toHaveLength(1);
    await expect(client.exit()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

it('refuses a page that the app did not open', () => {
  expect(() => parseLaunchParameters('#token=secret')).toThrow('lacks socketUrl');
});

it('is the SDK that the portal serves (after a change, run `npm run build:games`)', async () => {
  for (const [path, content] of Object.entries(await buildSdkFiles())) {
    expect(readFileSync(path, 'utf8')).toBe(content);
  }
});
