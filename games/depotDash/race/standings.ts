import type { Player } from '../../sdk';

/** Orders players by finish time, then the others by distance, with those who left last. */
export function sortStandings(
  players: readonly Player[],
  getDistance: (playerId: string) => number,
): Player[] {
  const unranked = players.length + 1;
  return [...players].sort(
    (first, second) =>
      (first.rank ?? unranked) - (second.rank ?? unranked) ||
      Number(first.hasLeft) - Number(second.hasLeft) ||
      getDistance(second.id) - getDistance(first.id),
  );
}
