import { StyleSheet, View } from 'react-native';

import type { GameSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { RemoteImage } from '@/components/RemoteImage';
import { Skeleton } from '@/components/Skeleton';
import { Tag, TagGroup } from '@/components/Tag';
import { radii, spacing } from '@/constants/spacing';

import { gameCategories } from '../labels';

type GameOverviewProps = {
  game: GameSummary;
  /** Adds the title and shortens the description, for a row of the hub. */
  isListItem?: boolean;
};

export function GameOverview({ game, isListItem = false }: GameOverviewProps) {
  const { minPlayers, maxPlayers } = game;
  const playerRange = minPlayers === maxPlayers ? minPlayers : `${minPlayers}–${maxPlayers}`;

  return (
    <View style={styles.overview}>
      <RemoteImage url={game.coverUrl} style={styles.cover} />
      {isListItem && <AppText variant="heading">{game.title}</AppText>}
      <TagGroup>
        <Tag tone="primary" {...gameCategories[game.category]} />
        <Tag icon="account-multiple-outline" label={`${playerRange} players`} />
        <Tag icon="timer-outline" label={`About ${game.durationMinutes} min`} />
      </TagGroup>
      {isListItem ? (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {game.description}
        </AppText>
      ) : (
        <AppText>{game.description}</AppText>
      )}
    </View>
  );
}

export function GameOverviewSkeleton() {
  return (
    <View style={styles.overview}>
      <Skeleton height={170} radius={radii.card} />
      <Skeleton width="70%" height={24} />
      <Skeleton />
      <Skeleton width="55%" />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  cover: { width: '100%', aspectRatio: 2, borderRadius: radii.card },
});
