import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import type { ScreenProps } from '@/app/navigation/types';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';

import { GameOverview, GameOverviewSkeleton } from '../components/GameOverview';

const useGameList = createPagedQuery(api.endpoints.listGames);

export function GamesScreen({ navigation }: ScreenProps<'Games'>) {
  const result = useGameList({});

  return (
    <Screen title="Games" dataUpdatedAt={result.updatedAt}>
      <PagedList
        result={result}
        header={
          <Notice icon="parking" message="Play other drivers on your break, once you're parked." />
        }
        keyExtractor={(game) => game.id}
        renderItem={(game) => (
          <Card onPress={() => navigation.navigate('GameLobby', { gameId: game.id })}>
            <GameOverview game={game} isListItem />
          </Card>
        )}
        skeleton={<GameOverviewSkeleton />}
        empty={
          <EmptyState
            icon="gamepad-variant-outline"
            title="No games yet"
            message="New games appear here once we've checked them."
            action={{ label: 'Check again', onPress: result.refresh }}
          />
        }
      />
    </Screen>
  );
}
