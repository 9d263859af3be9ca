import type { OpenMatch } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { getFirstName, isolateName } from '@/utils/names';

import { useSecondsUntilStart, type ClockSample } from '../hooks/useSecondsUntilStart';
import { DriverRow } from './DriverRow';

type OpenMatchCardProps = { match: OpenMatch; clock: ClockSample; onJoin: () => void };

function describeProgress(match: OpenMatch, secondsUntilStart?: number): string {
  if (secondsUntilStart === undefined) {
    return `waiting for ${match.minPlayers - match.playerCount} more`;
  }
  return secondsUntilStart > 0 ? `starts in ${secondsUntilStart}\u00A0s` : 'started';
}

export function OpenMatchCard({ match, clock, onJoin }: OpenMatchCardProps) {
  const secondsUntilStart = useSecondsUntilStart(match.startsAt, clock);
  const title = `${isolateName(getFirstName(match.host.displayName))}'s match`;

  return (
    <Card>
      <DriverRow
        user={match.host}
        title={title}
        subtitle={`${match.playerCount} of ${match.maxPlayers} · ${describeProgress(match, secondsUntilStart)}`}
        trailing={
          <Button
            label="Join"
            accessibilityLabel={`Join ${title}`}
            variant="outline"
            size="small"
            requiresConnection
            isDisabled={secondsUntilStart === 0}
            onPress={onJoin}
          />
        }
      />
    </Card>
  );
}
