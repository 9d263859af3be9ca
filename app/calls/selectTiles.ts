import type { MediaLayout, UserSummary } from '@/api/generated';

const GRID_CELL_COUNT = 6;
const PINNED_LAYOUT_TILE_COUNT = 3;

/** How many other participants fit beside the user's own tile and, if needed, the overflow tile. */
export function getTileCount(otherCount: number, isPinned: boolean): number {
  if (isPinned) return PINNED_LAYOUT_TILE_COUNT;
  return otherCount < GRID_CELL_COUNT ? GRID_CELL_COUNT - 1 : GRID_CELL_COUNT - 2;
}

/**
 * Returns the other participants on screen: the pinned one, then the relay's choice in the order of
 * its slots, which keeps a speaker in place, then anyone else for whom there is space.
 */
export function selectTiles(
  others: readonly UserSummary[],
  layout: MediaLayout,
  pinnedUserId: string | undefined,
): UserSummary[] {
  const orderedIds = new Set([
    pinnedUserId,
    ...layout.tiles.map((tile) => tile.userId),
    ...others.map((user) => user.id),
  ]);
  return [...orderedIds]
    .flatMap((id) => others.find((user) => user.id === id) ?? [])
    .slice(0, getTileCount(others.length, pinnedUserId !== undefined));
}
