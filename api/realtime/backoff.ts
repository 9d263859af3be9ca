const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 20_000;

/**
 * Returns the delay before a reconnect, after `retryCount` earlier ones. The ceiling doubles up to
 * 20 s, and `jitter` (0 to 1) picks from its upper half so that clients do not return together.
 */
export function getReconnectDelay(retryCount: number, jitter: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryCount);
  return (ceiling * (1 + jitter)) / 2;
}
