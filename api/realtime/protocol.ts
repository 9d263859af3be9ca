import type { RealtimeProtocol } from '@/api/generated';

export type RequestType = keyof RealtimeProtocol['requests'];
export type RequestPayload<Type extends RequestType> =
  RealtimeProtocol['requests'][Type]['payload'];
export type AckPayload<Type extends RequestType> = RealtimeProtocol['requests'][Type]['ack'];

export type EventType = keyof RealtimeProtocol['events'];
export type EventPayload<Type extends EventType> = RealtimeProtocol['events'][Type];

/** The unit of the protocol, in both directions. A request and its answer share an `id`. */
export type Frame = { type: string; id?: string; payload: unknown };

/** The WebSocket close codes that the client handles specially. */
export const closeCodes = {
  abnormal: 1006,
  frameTooLarge: 1009,
  unauthenticated: 4401,
} as const;
