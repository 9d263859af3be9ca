import { act, waitFor } from '@testing-library/react-native';

import type { Problem } from '@/api/problem';
import {
  closeCodes,
  type AckPayload,
  type EventPayload,
  type EventType,
  type Frame,
  type RequestPayload,
  type RequestType,
} from '@/api/realtime/protocol';

import { installMemorySocket, type MemorySocket } from './MemorySocket';

class ErrorReply {
  constructor(readonly problem: Problem) {}
}

/** A handler result that answers with an error frame. */
export function buildErrorReply(code: string, errors?: Problem['errors']) {
  return new ErrorReply({ code, errors });
}

/** A handler result that sends no answer, like a lost ack. */
export const noReply = Symbol('noReply');

type Reply<Type extends RequestType> = AckPayload<Type> | ErrorReply | typeof noReply;

/** Keys are request types. A value returns the ack, `buildErrorReply(..)` or `noReply`. */
export type RealtimeHandlers = {
  [Type in RequestType]?: (payload: RequestPayload<Type>) => Reply<Type> | Promise<Reply<Type>>;
};

/** Runs `callback`, which may update React state, from outside the test's own `act`. */
function runInAct(callback: () => void) {
  const { IS_REACT_ACT_ENVIRONMENT } = globalThis as { IS_REACT_ACT_ENVIRONMENT?: boolean };
  if (IS_REACT_ACT_ENVIRONMENT) act(callback);
  else callback();
}

/**
 * Serves the app's sockets from memory until the test ends. Call it before rendering.
 * It accepts any token, and a request without a handler fails the test.
 */
export function startRealtimeServer(initialHandlers: RealtimeHandlers = {}) {
  const handlers: RealtimeHandlers = {
    ping: () => ({}),
    'room:watch': () => ({ rooms: [] }),
    ...initialHandlers,
  };
  const requests: Frame[] = [];
  const connections: { socket: MemorySocket; token: string }[] = [];
  let isReachable = true;

  const listOpenSockets = () =>
    connections.map(({ socket }) => socket).filter(({ state }) => state === 'open');

  function closeSockets(code: number) {
    act(() => listOpenSockets().forEach((socket) => socket.closeFromServer(code)));
  }

  async function answerRequest(socket: MemorySocket, { type, id, payload }: Frame) {
    const handler = handlers[type as RequestType] as ((payload: unknown) => unknown) | undefined;
    if (!handler) console.error(`realtimeServer has no handler for ${type}`);
    const reply = handler ? await handler(payload) : buildErrorReply('unknown_type');
    if (reply === noReply || id === undefined) return;
    // Settling a request updates no React state by itself, so this needs no act.
    socket.deliverFrame(
      reply instanceof ErrorReply
        ? { type: 'error', id, payload: reply.problem }
        : { type: 'ack', id, payload: reply },
    );
  }

  installMemorySocket({
    onCreate: (socket) =>
      isReachable ? socket.accept() : socket.closeFromServer(closeCodes.abnormal),
    onFrame(socket, frame) {
      if (connections.some((connection) => connection.socket === socket)) {
        requests.push(frame);
        void answerRequest(socket, frame);
      } else if (frame.type === 'auth') {
        connections.push({ socket, token: (frame.payload as { token: string }).token });
        runInAct(() => socket.deliverFrame({ type: 'ready', payload: {} }));
      } else {
        runInAct(() => socket.closeFromServer(closeCodes.unauthenticated));
      }
    },
  });

  return {
    /** Every socket that has authenticated, oldest first. */
    connections,
    isConnected: () => listOpenSockets().length > 0,
    waitForConnection: () => waitFor(() => expect(listOpenSockets()).toHaveLength(1)),
    /** Returns the payloads of the received requests of `type`. */
    getRequests: <Type extends RequestType>(type: Type) =>
      requests
        .filter((request) => request.type === type)
        .map((request) => request.payload as RequestPayload<Type>),
    setHandlers: (nextHandlers: RealtimeHandlers) => void Object.assign(handlers, nextHandlers),
    /** Sends an event to the open socket. As in production, it is lost if there is none. */
    emit<Type extends EventType>(type: Type, payload: EventPayload<Type>) {
      act(() => listOpenSockets().forEach((socket) => socket.deliverFrame({ type, payload })));
    },
    /** Closes the socket like a network fault. The app reconnects, at first within 500 ms. */
    drop: (code: number = closeCodes.abnormal) => closeSockets(code),
    revokeSession: () => closeSockets(closeCodes.unauthenticated),
    /** While false, new sockets fail to open. */
    setReachable: (value: boolean) => void (isReachable = value),
  };
}
