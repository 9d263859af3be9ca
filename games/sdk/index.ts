import { parseLaunchParameters } from './launchParameters';
import { MatchClient } from './MatchClient';
import type { Match } from './types';

export type * from './types';

/** Joins the match that the Highbeam app opened this page for. Call it once, as early as possible. */
export async function connectToMatch(): Promise<Match> {
  const client = new MatchClient(parseLaunchParameters(location.hash));
  await client.waitUntilConnected();
  return client;
}
