export {
  useBackgroundConnection,
  useConnectedEffect,
  useRealtime,
  useRealtimeEvent,
  useRealtimeStatus,
  type Realtime,
} from './hooks';
export type { AckPayload, EventPayload, EventType, RequestPayload, RequestType } from './protocol';
export type { RealtimeStatus } from './RealtimeClient';
export { RealtimeProvider } from './RealtimeProvider';
