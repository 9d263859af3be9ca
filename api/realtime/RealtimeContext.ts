import { createContext } from 'react';

import { RealtimeClient } from './RealtimeClient';

export type RealtimeContextValue = {
  client: RealtimeClient;
  /** Keeps the socket open in the background until the returned function is called. */
  acquireBackgroundHold: () => () => void;
};

/** Outside a RealtimeProvider the client stays disconnected. */
export const RealtimeContext = createContext<RealtimeContextValue>({
  client: new RealtimeClient(),
  acquireBackgroundHold: () => () => undefined,
});
