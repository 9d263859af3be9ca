import { useState } from 'react';

import { getErrorMessage } from '@/api/problem';
import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ParkedSheet } from '@/components/ParkedSheet';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOfflineExit } from '@/hooks/useOfflineExit';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { notifyError } from '@/utils/toast';

import { GamePlayer } from '../components/GamePlayer';
import { InviteSheet } from '../components/InviteSheet';
import { MatchResults } from '../components/MatchResults';
import { RematchButton } from '../components/RematchButton';
import { WaitingRoom } from '../components/WaitingRoom';
import { useMatch } from '../hooks/useMatch';
import { matchMessagesByCode } from '../labels';

/** Shows the waiting room, then the game, then the results. */
export function MatchScreen({ navigation, route }: ScreenProps<'Match'>) {
  const { matchId, isParked = false } = route.params;
  const userId = useCurrentUser().id;
  const [shouldJoin, setShouldJoin] = useState(isParked);
  const [openSheet, setOpenSheet] = useState<'parked' | 'invite'>();
  const {
    query,
    match: latestMatch,
    secondsUntilStart,
    isPlaying,
    isReconnecting,
    joinError,
    joinMatch,
    leaveMatch,
  } = useMatch(matchId, shouldJoin);
  const matchQuery = { ...query, currentData: latestMatch };
  const match = getAccessibleData(matchQuery);
  const player = match?.players.find(({ user }) => user.id === userId);
  const isWaiting = match?.status === 'waiting' && secondsUntilStart !== 0;

  // A locked screen closes the socket, which frees the driver's slot.
  useScreenAwake(shouldJoin);
  useOfflineExit(() => {
    if (shouldJoin) notifyError("You're offline, so the match has closed.");
    setShouldJoin(false);
  });

  function exitGame() {
    leaveMatch();
    setShouldJoin(false);
  }

  if (match && player && isPlaying && !match.isCancelled) {
    return <GamePlayer match={match} player={player} onExit={exitGame} />;
  }

  if (match && isReconnecting && match.status !== 'finished') {
    return (
      <Screen
        title={match.gameTitle}
        isScrollable
        footer={
          <Button label="Leave match" variant="outline" onPress={() => navigation.goBack()} />
        }
      >
        <EmptyState
          icon="access-point-network-off"
          tone="warning"
          title="Reconnecting…"
          message="We can't reach the match. Stay on this screen and we'll try to get you in as soon as the connection is back."
        />
      </Screen>
    );
  }

  function renderFooter() {
    if (!match || match.isCancelled) return null;
    const joinButtonProps = {
      requiresConnection: true,
      isLoading: shouldJoin && !joinError,
      onPress: shouldJoin ? joinMatch : () => setOpenSheet('parked'),
    };
    if (isWaiting && player && shouldJoin && !joinError) {
      return (
        <Button
          label="Invite a driver"
          icon="account-plus-outline"
          requiresConnection
          onPress={() => setOpenSheet('invite')}
        />
      );
    }
    if (isWaiting && (player || match.players.length < match.maxPlayers)) {
      return <Button label="Join match" {...joinButtonProps} />;
    }
    if (!player) {
      return (
        <Button
          label="Find another match"
          onPress={() => navigation.popTo('GameLobby', { gameId: match.gameId })}
        />
      );
    }
    if (match.status !== 'finished' && player.score === undefined && !player.hasLeft) {
      return <Button label="Back to the game" {...joinButtonProps} />;
    }
    return <RematchButton match={match} />;
  }

  return (
    <Screen title={match?.gameTitle ?? 'Match'} footer={renderFooter()}>
      <QueryView
        query={matchQuery}
        notFound={{ icon: 'gamepad-variant-outline', title: "This match isn't available" }}
      >
        {(data) => (
          <>
            {joinError && shouldJoin ? (
              <Notice tone="warning" message={getErrorMessage(joinError, matchMessagesByCode)} />
            ) : null}
            {isWaiting ? (
              <WaitingRoom match={data} secondsUntilStart={secondsUntilStart} />
            ) : (
              <MatchResults match={data} />
            )}
          </>
        )}
      </QueryView>
      <ParkedSheet
        isOpen={openSheet === 'parked'}
        activity="play"
        onClose={() => setOpenSheet(undefined)}
        onConfirm={() => setShouldJoin(true)}
      />
      <InviteSheet
        matchId={matchId}
        playerIds={match?.players.map(({ user }) => user.id) ?? []}
        isOpen={openSheet === 'invite' && isWaiting}
        onClose={() => setOpenSheet(undefined)}
      />
    </Screen>
  );
}
