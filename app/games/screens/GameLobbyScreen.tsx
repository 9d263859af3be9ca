import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useCreateMatchMutation, type GameLobby } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import type { ScreenProps } from '@/app/navigation/types';
import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconAction } from '@/components/IconAction';
import { ParkedSheet } from '@/components/ParkedSheet';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { notifyError } from '@/utils/toast';

import { GameOverview, GameOverviewSkeleton } from '../components/GameOverview';
import { OpenMatchCard } from '../components/OpenMatchCard';
import { RankingRow } from '../components/RankingRow';
import { useGameLobby } from '../hooks/useGameLobby';
import { formatScore } from '../labels';

export function GameLobbyScreen({ navigation, route }: ScreenProps<'GameLobby'>) {
  const { gameId } = route.params;
  const query = useGameLobby(gameId, useIsFocused());
  const lobby = getAccessibleData(query);
  const [createMatch, { isLoading: isCreating }] = useCreateMatchMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  /** The match to open once the driver confirms that they are parked. A new match has no id yet. */
  const [pendingMatch, setPendingMatch] = useState<{ matchId?: string }>();

  async function openMatch(matchId?: string) {
    if (matchId) return navigation.navigate('Match', { matchId, isParked: true });
    const { data, error } = await createMatch({ gameId, createMatchRequest: {} });
    if (!data) return notifyError(getErrorMessage(error));
    if (navigation.isFocused()) navigation.navigate('Match', { ...data, isParked: true });
  }

  return (
    <Screen
      title={lobby?.game.title ?? 'Game'}
      dataUpdatedAt={query.fulfilledTimeStamp}
      actions={
        lobby && (
          <IconAction
            icon="dots-horizontal"
            label="More options"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      footer={
        lobby && (
          <Button
            label="Create a match"
            icon="plus"
            requiresConnection
            isLoading={isCreating}
            onPress={() => setPendingMatch({})}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<GameOverviewSkeleton />}
        notFound={{ icon: 'gamepad-variant-outline', title: "This game isn't available" }}
      >
        {(data) => (
          <LobbyContent
            lobby={data}
            receiveTime={query.fulfilledTimeStamp ?? 0}
            onJoin={(matchId) => setPendingMatch({ matchId })}
          />
        )}
      </QueryView>
      <ParkedSheet
        isOpen={pendingMatch !== undefined}
        activity="play"
        onClose={() => setPendingMatch(undefined)}
        onConfirm={() => openMatch(pendingMatch?.matchId)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Report game',
            icon: 'flag-outline',
            onPress: () => navigation.navigate('Report', { targetType: 'game', targetId: gameId }),
          },
        ]}
      />
    </Screen>
  );
}

type LobbyContentProps = {
  lobby: GameLobby;
  receiveTime: number;
  onJoin: (matchId: string) => void;
};

function LobbyContent({ lobby, receiveTime, onJoin }: LobbyContentProps) {
  const { game, openMatches, leaderboard, serverTime } = lobby;

  return (
    <>
      <GameOverview game={game} />
      <Section title="Open matches">
        {openMatches.map((match) => (
          <OpenMatchCard
            key={match.id}
            match={match}
            clock={{ serverTime, receiveTime }}
            onJoin={() => onJoin(match.id)}
          />
        ))}
        {openMatches.length === 0 && (
          <AppText color="textSecondary">
            Nobody is waiting. Create a match and invite a driver you know.
          </AppText>
        )}
      </Section>
      <Section title="Best this week">
        {leaderboard.length === 0 ? (
          <AppText color="textSecondary">
            No results yet. Finish a match to take first place.
          </AppText>
        ) : (
          <View role="list" aria-label="Best this week">
            {leaderboard.map(({ user, score }, index) => (
              <RankingRow
                key={user.id}
                rank={index + 1}
                user={user}
                result={formatScore(score, game.scoreType)}
              />
            ))}
          </View>
        )}
      </Section>
    </>
  );
}
