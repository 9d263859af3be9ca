import type { StreamAudience, StreamState } from '@/api/generated';

export const audienceLabels: Record<StreamAudience, string> = {
  drivers: 'Drivers only',
  public: 'Public',
};

/** Returns the time on air. A stream whose end is not yet confirmed counts until `now`. */
export function formatStreamDuration({ startedAt, endedAt }: StreamState, now: number): string {
  const endTime = endedAt ? Date.parse(endedAt) : now;
  const seconds = startedAt ? Math.max(0, Math.round((endTime - Date.parse(startedAt)) / 1000)) : 0;
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds} s`;
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
