import { createMatchError } from './errors';
import type { LaunchParameters } from './launchParameters';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;
const PING_INTERVAL_MS = 4000;
const SILENCE_TIMEOUT_MS = 3 * PING_INTERVAL_MS;

type Frame = { type: string; id?: string; payload: unknown };
type PendingRequest = { resolve: (ack: unknown) => void; reject: (error: Error) => void };

export interface ConnectionListener {
  onReady(): void;
  onEvent(type: string, payload: unknown): void;
  /** `isFinal` is true if the server refused the token. Otherwise a reconnect follows. */
  onClose(isFinal: boolean): void;
}

/** An authenticated socket that matches acks to requests and reconnects with backoff. */
export class Connection {
  private socket?: WebSocket;
  private isReady = false;
  private retryCount = 0;
  private lastRequestId = 0;
  private pendingRequests = new Map<string, PendingRequest>();
  private pingTimer?: ReturnType<typeof setInterval>;
  private silenceTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly parameters: LaunchParameters,
    private readonly listener: ConnectionListener,
  ) {}

  open(): void {
    const socket = new WebSocket(this.parameters.socketUrl);
    this.socket = socket;
    socket.onopen = () => this.write({ type: 'auth', payload: { token: this.parameters.token } });
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => this.handleClose(event.code === UNAUTHENTICATED_CLOSE_CODE);
    this.restartSilenceTimer();
  }

  /** Drops the socket and opens a new one after the backoff delay. */
  reconnect(): void {
    this.handleClose(false);
  }

  /** Sends a frame that gets no ack. The socket must be ready. */
  send(type: string, payload: object): void {
    this.write({ type, payload });
  }

  request<Ack>(type: string, payload: object = {}): Promise<Ack> {
    if (!this.isReady) return Promise.reject(createConnectionLostError());
    const id = String(++this.lastRequestId);
    this.write({ type, id, payload });
    return new Promise((resolve, reject) => {
      this.pendingRequests.set(id, { resolve: (ack) => resolve(ack as Ack), reject });
    });
  }

  private write(frame: Frame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  private handleFrame({ type, id = '', payload }: Frame): void {
    this.restartSilenceTimer();
    const request = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    if (type === 'ready') {
      this.isReady = true;
      this.retryCount = 0;
      this.pingTimer = setInterval(
        () => this.write({ type: 'ping', id: 'ping', payload: {} }),
        PING_INTERVAL_MS,
      );
      this.listener.onReady();
    } else if (type === 'ack') {
      request?.resolve(payload);
    } else if (type === 'error') {
      const { code, detail } = payload as { code: string; detail: string };
      request?.reject(createMatchError(code, detail));
    } else {
      this.listener.onEvent(type, payload);
    }
  }

  /** A phone that loses its signal gets no close event, so silence counts as a close. */
  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.reconnect(), SILENCE_TIMEOUT_MS);
  }

  private handleClose(isFinal: boolean): void {
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
    this.isReady = false;
    clearInterval(this.pingTimer);
    clearTimeout(this.silenceTimer);
    this.pendingRequests.forEach(({ reject }) => reject(createConnectionLostError()));
    this.pendingRequests.clear();
    this.listener.onClose(isFinal);
    if (isFinal) return;
    const delay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.retryCount++);
    setTimeout(() => this.open(), delay * (0.5 + Math.random() / 2));
  }
}

function createConnectionLostError(): Error {
  return createMatchError('connection_lost', 'the socket closed before the ack arrived');
}
