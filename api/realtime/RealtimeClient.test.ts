import { getErrorMessage, getFieldErrors } from '@/api/problem';
import { buildErrorReply, noReply, startRealtimeServer } from '@/test/realtimeServer';

import { ACK_TIMEOUT_MS } from './PendingRequests';
import { RealtimeClient } from './RealtimeClient';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './Transport';
import { closeCodes } from './protocol';

const advanceTime = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);
const captureError = (request: Promise<unknown>) => request.catch((error) => error);

function startClient() {
  const client = new RealtimeClient();
  const onUnauthenticated = jest.fn();
  client.connect({ url: 'wss://highbeam.test/ws', token: 'token', onUnauthenticated });
  return { client, onUnauthenticated };
}

async function connectClient(handlers = {}) {
  const server = startRealtimeServer(handlers);
  const started = startClient();
  await advanceTime(0);
  return { server, ...started };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

describe('requests', () => {
  it('resolves each request with its own ack when acks arrive out of order', async () => {
    const { client } = await connectClient({
      ping: jest
        .fn()
        .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 10, { index: 0 })))
        .mockReturnValueOnce({ index: 1 }),
    });

    const acks = Promise.all([client.sendRequest('ping', {}), client.sendRequest('ping', {})]);
    await advanceTime(10);

    expect(await acks).toEqual([{ index: 0 }, { index: 1 }]);
  });

  it('rejects with a problem that the HTTP error functions can read', async () => {
    const fieldErrors = [{ field: 'body', code: 'too_long', message: '' }];
    const { client } = await connectClient({
      ping: () => buildErrorReply('forbidden', fieldErrors),
    });

    const error = await captureError(client.sendRequest('ping', {}));

    expect(getErrorMessage(error)).toBe("Your account can't do that.");
    expect(getFieldErrors(error)).toEqual(fieldErrors);
  });

  it('rejects with timeout when the ack is lost', async () => {
    const { client } = await connectClient({ ping: () => noReply });

    const error = captureError(client.sendRequest('ping', {}));
    await advanceTime(ACK_TIMEOUT_MS);

    expect(await error).toMatchObject({ code: 'timeout' });
  });

  it('sends a request made during a reconnect once the socket is ready', async () => {
    const { client, server } = await connectClient();
    server.drop();

    const ack = client.sendRequest('ping', {});
    await advanceTime(500);

    expect(await ack).toEqual({});
  });

  it('never sends a request that timed out before the socket was ready', async () => {
    const { client, server } = await connectClient();
    server.setReachable(false);
    server.drop();
    void captureError(client.sendRequest('ping', {}));
    await advanceTime(ACK_TIMEOUT_MS);

    server.setReachable(true);
    await advanceTime(5_000);

    expect(client.getStatus()).toBe('connected');
    expect(server.getRequests('ping')).toEqual([]);
  });

  it.each([
    [closeCodes.abnormal, 'network_error'],
    [closeCodes.frameTooLarge, 'body_too_large'],
  ])(
    'rejects a sent request on close code %i with %s, and does not resend it',
    async (closeCode, code) => {
      const { client, server } = await connectClient({ ping: () => noReply });
      const error = captureError(client.sendRequest('ping', {}));
      await advanceTime(0);

      server.drop(closeCode);
      await advanceTime(500);

      expect(await error).toMatchObject({ code });
      expect(server.getRequests('ping')).toHaveLength(1);
    },
  );

  it('rejects at once while disconnected', async () => {
    await expect(new RealtimeClient().sendRequest('ping', {})).rejects.toMatchObject({
      code: 'network_error',
    });
  });

  it('drops a request without an ack unless connected', async () => {
    const server = startRealtimeServer();
    const { client } = startClient();

    client.sendWithoutAck('ping', { index: 0 });
    await advanceTime(0);
    client.sendWithoutAck('ping', { index: 1 });
    await advanceTime(0);

    expect(server.getRequests('ping')).toEqual([{ index: 1 }]);
  });
});

describe('connection', () => {
  it('waits longer after a failed attempt', async () => {
    const { client, server } = await connectClient();
    server.setReachable(false);
    server.drop();
    await advanceTime(500);
    server.setReachable(true);

    await advanceTime(999);
    expect(client.getStatus()).toBe('connecting');
    await advanceTime(1);
    expect(client.getStatus()).toBe('connected');
  });

  it('resets the backoff after an answered heartbeat', async () => {
    const { client, server } = await connectClient();
    server.drop();
    await advanceTime(500 + HEARTBEAT_INTERVAL_MS);

    server.drop();
    await advanceTime(500);

    expect(client.getStatus()).toBe('connected');
  });

  it('skips the delay when the connection is checked', async () => {
    const { client, server } = await connectClient();
    server.drop();

    client.checkConnection();
    await advanceTime(0);

    expect(client.getStatus()).toBe('connected');
  });

  it('keeps a socket whose heartbeats are answered', async () => {
    const { server } = await connectClient();

    await advanceTime(3 * HEARTBEAT_INTERVAL_MS);

    expect(server.getRequests('ping')).toHaveLength(3);
    expect(server.connections).toHaveLength(1);
  });

  it('replaces a socket whose heartbeat gets no answer', async () => {
    const { server } = await connectClient({ ping: () => noReply });

    await advanceTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 500);

    expect(server.connections.map(({ socket }) => socket.state)).toEqual(['closed', 'open']);
  });

  it('retries when a socket never opens', async () => {
    const { client } = startClient();
    startRealtimeServer();

    await advanceTime(RESPONSE_TIMEOUT_MS + 500);

    expect(client.getStatus()).toBe('connected');
  });

  it('stops when the session is revoked', async () => {
    const { client, server, onUnauthenticated } = await connectClient();

    server.revokeSession();
    await advanceTime(60_000);

    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
    expect(client.getStatus()).toBe('disconnected');
    expect(server.connections).toHaveLength(1);
  });

  it('leaves no timer after disconnect, even if ready arrived twice', async () => {
    const { client, server } = await connectClient();
    server.emit('ready', {});

    client.disconnect();
    await advanceTime(60_000);

    expect(server.connections).toHaveLength(1);
  });

  it('does not reconnect after disconnect', async () => {
    const { client, server } = await connectClient();
    server.drop();

    client.disconnect();
    await advanceTime(60_000);

    expect(server.connections).toHaveLength(1);
  });
});
