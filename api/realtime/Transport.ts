import { getReconnectDelay } from './backoff';
import { closeCodes, type Frame } from './protocol';

export const HEARTBEAT_INTERVAL_MS = 25_000;
/** Longer than the server's handler timeout, because a ping waits behind a running handler. */
export const RESPONSE_TIMEOUT_MS = 12_000;

const HEARTBEAT_ID = 'heartbeat';

type TransportOptions = {
  url: string;
  token: string;
  /** Called with each frame of an authenticated socket, starting with `ready`. */
  onFrame: (frame: Frame) => void;
  /** Called when a socket is lost. A reconnect follows unless the token was refused. */
  onClose: (closeCode: number) => void;
};

/** Keeps one authenticated socket open: heartbeat, and reconnects with backoff. */
export class Transport {
  private socket?: WebSocket;
  private isReady = false;
  private retryCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private responseTimer?: ReturnType<typeof setTimeout>;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

  constructor(private readonly options: TransportOptions) {}

  open(): void {
    this.close();
    const socket = new WebSocket(this.options.url);
    socket.onopen = () => this.sendFrame({ type: 'auth', payload: { token: this.options.token } });
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data) as Frame);
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
    this.startResponseTimer();
  }

  /** Closes the socket and stops every timer, without calling `onClose`. */
  close(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.heartbeatTimer);
    this.stopResponseTimer();
    this.isReady = false;
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  sendFrame(frame: Frame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  /** Pings an open socket, or skips the rest of a reconnect delay. */
  checkConnection(): void {
    if (!this.socket) {
      this.open();
    } else if (this.isReady) {
      this.startResponseTimer();
      this.sendFrame({ type: 'ping', id: HEARTBEAT_ID, payload: {} });
    }
  }

  private handleFrame(frame: Frame): void {
    this.stopResponseTimer();
    if (frame.id === HEARTBEAT_ID) {
      // Resetting here and not on `ready` keeps the backoff growing while sockets close early.
      this.retryCount = 0;
      return;
    }
    if (frame.type === 'ready' && !this.isReady) {
      this.isReady = true;
      this.heartbeatTimer = setInterval(() => this.checkConnection(), HEARTBEAT_INTERVAL_MS);
    }
    this.options.onFrame(frame);
  }

  private handleClose(closeCode: number): void {
    this.close();
    if (closeCode !== closeCodes.unauthenticated) {
      const delay = getReconnectDelay(this.retryCount++, Math.random());
      this.reconnectTimer = setTimeout(() => this.open(), delay);
    }
    this.options.onClose(closeCode);
  }

  private startResponseTimer(): void {
    this.responseTimer ??= setTimeout(
      () => this.handleClose(closeCodes.abnormal),
      RESPONSE_TIMEOUT_MS,
    );
  }

  private stopResponseTimer(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }
}
