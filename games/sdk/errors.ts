import type { MatchError } from './types';

export function createMatchError(code: string, message: string): MatchError {
  return Object.assign(new Error(message), { code });
}

export function isConnectionLost(error: unknown): boolean {
  return (error as Partial<MatchError>).code === 'connection_lost';
}
