import type { Frame } from '@/api/realtime/protocol';

type Listeners = {
  onCreate: (socket: MemorySocket) => void;
  onFrame: (socket: MemorySocket, frame: Frame) => void;
};

/** The part of WebSocket that the app uses, with methods to drive it from the server's side. */
export class MemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  state: 'connecting' | 'open' | 'closed' = 'connecting';

  constructor(
    readonly url: string,
    private readonly listeners?: Listeners,
  ) {
    queueMicrotaskWithPromise(() => listeners?.onCreate(this));
  }

  send(data: string) {
    if (this.state === 'connecting') throw new Error('WebSocket.send called before open');
    if (this.state === 'closed') return;
    queueMicrotaskWithPromise(() => this.listeners?.onFrame(this, JSON.parse(data)));
  }

  close() {
    this.state = 'closed';
  }

  accept() {
    if (this.state !== 'connecting') return;
    this.state = 'open';
    this.onopen?.();
  }

  deliverFrame(frame: Frame) {
    if (this.state === 'open') this.onmessage?.({ data: JSON.stringify(frame) });
  }

  closeFromServer(code: number) {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.onclose?.({ code });
  }
}

// Jest's fake timers replace queueMicrotask, but not promises.
function queueMicrotaskWithPromise(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** Replaces the global WebSocket. Without `listeners`, sockets never open. */
export function installMemorySocket(listeners?: Listeners) {
  Object.assign(globalThis, {
    WebSocket: class extends MemorySocket {
      constructor(url: string) {
        super(url, listeners);
      }
    },
  });
}
