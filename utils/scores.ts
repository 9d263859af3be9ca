/** Formats a duration as 1:42.08. */
export function formatRaceTime(milliseconds: number): string {
  const hundredths = Math.round(milliseconds / 10);
  const seconds = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${Math.floor(hundredths / 6000)}:${seconds}`;
}

/** Formats a rank from 1 to 20 as 1st, 2nd, 3rd, 4th. */
export function formatOrdinal(rank: number): string {
  return `${rank}${['st', 'nd', 'rd'][rank - 1] ?? 'th'}`;
}
