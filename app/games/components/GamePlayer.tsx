import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { MatchDetail, MatchMember } from '@/api/generated';
import { useRealtimeEvent } from '@/api/realtime';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';

import { GameFrame } from './GameFrame';

type GamePlayerProps = { match: MatchDetail; player: MatchMember; onExit: () => void };

/** The running game. Closing it asks first while the driver would forfeit. */
export function GamePlayer({ match, player, onExit }: GamePlayerProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  function requestExit() {
    if (player.score === undefined && match.status !== 'finished') setIsConfirming(true);
    else onExit();
  }

  usePreventRemove(true, requestExit);
  useRealtimeEvent('match:exit', ({ matchId }) => matchId === match.id && onExit());

  return (
    <Screen title={match.gameTitle} backIcon="close" onBack={requestExit}>
      <GameFrame
        key={attemptCount}
        match={match}
        hasLoaded={player.hasLoaded}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Leave the match?"
        message="The others play on, and you won't get a result."
        confirmLabel="Leave"
        cancelLabel="Keep playing"
        isDestructive
        onConfirm={onExit}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
