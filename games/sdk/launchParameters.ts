import { createMatchError } from './errors';

export interface LaunchParameters {
  socketUrl: string;
  matchId: string;
  token: string;
}

/** Reads the parameters that the app puts in the page's URL fragment. */
export function parseLaunchParameters(fragment: string): LaunchParameters {
  const parameters = new URLSearchParams(fragment.replace(/^#/, ''));
  const socketUrl = parameters.get('socketUrl');
  const matchId = parameters.get('matchId');
  const token = parameters.get('token');
  if (!socketUrl || !matchId || !token) {
    throw createMatchError('not_launched', 'the URL fragment lacks socketUrl, matchId or token');
  }
  return { socketUrl, matchId, token };
}
