import type { GameCategory, ScoreType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { formatRaceTime } from '@/utils/scores';
import { formatCount } from '@/utils/text';

export const gameCategories: Record<GameCategory, { label: string; icon: IconName }> = {
  racing: { label: 'Racing', icon: 'flag-checkered' },
  arcade: { label: 'Arcade', icon: 'gamepad-variant-outline' },
  puzzle: { label: 'Puzzle', icon: 'puzzle-outline' },
  quiz: { label: 'Quiz', icon: 'head-question-outline' },
  cards: { label: 'Cards', icon: 'cards-outline' },
  strategy: { label: 'Strategy', icon: 'chess-knight' },
};

export const matchMessagesByCode: Record<string, string> = {
  match_full: 'This match is full.',
  match_started: 'This match has already started.',
  match_finished: 'This match has ended.',
  player_finished: "You've already finished this match.",
};

export function formatScore(score: number, scoreType: ScoreType): string {
  return scoreType === 'time' ? formatRaceTime(score) : formatCount(score, 'point');
}
