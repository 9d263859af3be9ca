import { View } from 'react-native';

import type { MatchDetail, MatchMember } from '@/api/generated';
import { Section } from '@/components/Section';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatOrdinal } from '@/utils/scores';

import { formatScore } from '../labels';
import { MatchBanner, type MatchBannerProps } from './MatchBanner';
import { RankingRow } from './RankingRow';

function describeOutcome(match: MatchDetail, own?: MatchMember): MatchBannerProps {
  if (match.isCancelled) {
    return { icon: 'cancel', title: 'Match ended', message: 'This game is no longer available.' };
  }
  if (!match.startsAt) {
    return {
      icon: 'timer-sand-complete',
      title: 'Match closed',
      message: 'Not enough drivers joined in time.',
    };
  }
  const isFinished = match.status === 'finished';
  const message = isFinished ? 'These results are final.' : 'Results appear as drivers finish.';
  if (own?.rank === 1 && isFinished) return { icon: 'trophy-outline', title: 'You won', message };
  if (own?.rank) {
    const rank = formatOrdinal(own.rank);
    return {
      icon: 'flag-checkered',
      title: isFinished ? `You came ${rank}` : `${rank} so far`,
      message,
    };
  }
  if (own?.hasLeft) return { icon: 'exit-run', title: 'You left the match', message };
  return { icon: 'flag-checkered', title: isFinished ? 'Match over' : 'Match under way', message };
}

function describeResult({ score, hasLeft }: MatchMember, match: MatchDetail): string {
  if (score !== undefined) return formatScore(score, match.scoreType);
  return hasLeft || match.status === 'finished' ? 'Did not finish' : 'Still playing';
}

export function MatchResults({ match }: { match: MatchDetail }) {
  const userId = useCurrentUser().id;
  const getSortKey = ({ rank }: MatchMember) => rank ?? match.maxPlayers + 1;
  const players = [...match.players].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );

  return (
    <>
      <MatchBanner
        {...describeOutcome(
          match,
          players.find(({ user }) => user.id === userId),
        )}
      />
      {match.startsAt && !match.isCancelled && (
        <Section title="Results">
          <View role="list" aria-label="Results">
            {players.map((player) => (
              <RankingRow
                key={player.user.id}
                rank={player.rank}
                user={player.user}
                result={describeResult(player, match)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
