import type { Problem } from '@/api/problem';

import { PendingRequests } from './PendingRequests';
import { RealtimeError } from './RealtimeError';
import { Transport } from './Transport';
import {
  closeCodes,
  type AckPayload,
  type EventPayload,
  type EventType,
  type Frame,
  type RequestPayload,
  type RequestType,
} from './protocol';

/** `connecting` includes the delay between attempts; `disconnected` means that none is planned. */
export type RealtimeStatus = 'disconnected' | 'connecting' | 'connected';

type ConnectOptions = {
  url: string;
  token: string;
  /** Called when the server refuses the token or revokes its session. */
  onUnauthenticated: () => void;
};

/** Typed requests and events on top of a Transport. Listeners outlive sockets. */
export class RealtimeClient {
  private transport?: Transport;
  private status: RealtimeStatus = 'disconnected';
  private connectionCount = 0;
  private readonly pendingRequests = new PendingRequests(() => this.checkConnection());
  private readonly statusListeners = new Set<() => void>();
  private readonly frameListeners = new Set<(frame: Frame) => void>();

  connect({ url, token, onUnauthenticated }: ConnectOptions): void {
    this.disconnect();
    this.transport = new Transport({
      url,
      token,
      onFrame: (frame) => this.handleFrame(frame),
      onClose: (closeCode) => {
        if (closeCode === closeCodes.unauthenticated) {
          this.disconnect();
          onUnauthenticated();
        } else {
          this.handleSocketLoss(closeCode);
        }
      },
    });
    this.transport.open();
    this.setStatus('connecting');
  }

  disconnect(): void {
    this.transport?.close();
    this.transport = undefined;
    this.pendingRequests.rejectAll(new RealtimeError({ code: 'network_error' }, 'client stopped'));
    this.setStatus('disconnected');
  }

  /** Detects a dead socket, or retries, sooner than the timers would. */
  checkConnection(): void {
    this.transport?.checkConnection();
  }

  /**
   * Sends a request and resolves with its ack, or rejects with a RealtimeError. While the status is
   * `connecting` the request waits for the socket, within its timeout. It is never sent twice.
   */
  readonly sendRequest = <Type extends RequestType>(
    type: Type,
    payload: RequestPayload<Type>,
  ): Promise<AckPayload<Type>> => {
    if (this.status === 'disconnected') {
      return Promise.reject(new RealtimeError({ code: 'network_error' }, 'client stopped'));
    }
    const ack = this.pendingRequests.add(type, payload) as Promise<AckPayload<Type>>;
    if (this.status === 'connected') this.flushRequests();
    return ack;
  };

  /** Sends a request that needs no answer. It is dropped unless the status is `connected`. */
  readonly sendWithoutAck = <Type extends RequestType>(
    type: Type,
    payload: RequestPayload<Type>,
  ): void => {
    if (this.status === 'connected') this.transport?.sendFrame({ type, payload });
  };

  /** Returns the function that removes the listener. */
  readonly addEventListener = <Type extends EventType>(
    type: Type,
    listener: (payload: EventPayload<Type>) => void,
  ): (() => void) => {
    const frameListener = (frame: Frame) => {
      if (frame.type === type) listener(frame.payload as EventPayload<Type>);
    };
    this.frameListeners.add(frameListener);
    return () => this.frameListeners.delete(frameListener);
  };

  /** Returns the function that removes the listener. */
  readonly addStatusListener = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  readonly getStatus = (): RealtimeStatus => this.status;

  /** Returns a number that is unique to the current socket, or null when not connected. */
  readonly getConnectionId = (): number | null =>
    this.status === 'connected' ? this.connectionCount : null;

  private handleFrame(frame: Frame): void {
    if (frame.id !== undefined) {
      if (frame.type === 'ack') this.pendingRequests.resolve(frame.id, frame.payload);
      else
        this.pendingRequests.reject(
          frame.id,
          new RealtimeError(frame.payload as Problem, 'refused'),
        );
      return;
    }
    if (frame.type === 'ready') {
      this.connectionCount++;
      this.setStatus('connected');
      this.flushRequests();
    }
    for (const listener of [...this.frameListeners]) listener(frame);
  }

  private handleSocketLoss(closeCode: number): void {
    const code = closeCode === closeCodes.frameTooLarge ? 'body_too_large' : 'network_error';
    this.pendingRequests.rejectSent(
      new RealtimeError({ code }, `socket closed with code ${closeCode}`),
    );
    this.setStatus('connecting');
  }

  private flushRequests(): void {
    this.pendingRequests.flush((frame) => this.transport?.sendFrame(frame));
  }

  private setStatus(status: RealtimeStatus): void {
    if (status === this.status) return;
    this.status = status;
    for (const listener of [...this.statusListeners]) listener();
  }
}
