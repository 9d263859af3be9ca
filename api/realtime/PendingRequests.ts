import { RealtimeError } from './RealtimeError';
import type { Frame } from './protocol';

export const ACK_TIMEOUT_MS = 12_000;

type PendingRequest = {
  frame: Frame;
  isSent: boolean;
  resolve: (ack: unknown) => void;
  reject: (error: RealtimeError) => void;
  timer: ReturnType<typeof setTimeout>;
};

/** The requests that await an answer, in the order in which they were made. */
export class PendingRequests {
  private readonly requestsById = new Map<string, PendingRequest>();
  private lastId = 0;

  /** @param onSentTimeout Called when the server has not answered a request that was sent. */
  constructor(private readonly onSentTimeout: () => void) {}

  /** Adds an unsent request, and returns a promise of its ack. */
  add(type: string, payload: unknown): Promise<unknown> {
    const id = String(++this.lastId);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const isSent = this.take(id)?.isSent;
        reject(
          new RealtimeError({ code: 'timeout' }, `no ack for ${type} in ${ACK_TIMEOUT_MS} ms`),
        );
        if (isSent) this.onSentTimeout();
      }, ACK_TIMEOUT_MS);
      const frame = { type, id, payload };
      this.requestsById.set(id, { frame, isSent: false, resolve, reject, timer });
    });
  }

  /** Passes each unsent request to `sendFrame`. */
  flush(sendFrame: (frame: Frame) => void): void {
    for (const request of this.requestsById.values()) {
      if (request.isSent) continue;
      request.isSent = true;
      sendFrame(request.frame);
    }
  }

  resolve(id: string, ack: unknown): void {
    this.take(id)?.resolve(ack);
  }

  reject(id: string, error: RealtimeError): void {
    this.take(id)?.reject(error);
  }

  rejectSent(error: RealtimeError): void {
    for (const [id, request] of this.requestsById) {
      if (request.isSent) this.reject(id, error);
    }
  }

  rejectAll(error: RealtimeError): void {
    for (const id of this.requestsById.keys()) this.reject(id, error);
  }

  private take(id: string): PendingRequest | undefined {
    const request = this.requestsById.get(id);
    clearTimeout(request?.timer);
    this.requestsById.delete(id);
    return request;
  }
}
