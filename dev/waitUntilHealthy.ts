import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls GET /healthz at apiUrl. Resolves to true once it succeeds, or false once signal aborts. */
export async function waitUntilHealthy(apiUrl: string, signal: AbortSignal): Promise<boolean> {
  while (!signal.aborted) {
    const response = await fetch(`${apiUrl}/healthz`).catch(() => undefined);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}
