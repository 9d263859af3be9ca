import type { MatchDetail } from '@/api/generated';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Tag } from '@/components/Tag';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatCount } from '@/utils/text';

import { useNameConsent } from '../hooks/useNameConsent';
import { DriverRow } from './DriverRow';
import { MatchBanner } from './MatchBanner';

type WaitingRoomProps = { match: MatchDetail; secondsUntilStart?: number };

export function WaitingRoom({ match, secondsUntilStart }: WaitingRoomProps) {
  const userId = useCurrentUser().id;
  const { isNameShared, setIsNameShared } = useNameConsent(match.gameId);
  const { players, minPlayers, maxPlayers } = match;

  return (
    <>
      {secondsUntilStart === undefined ? (
        <MatchBanner
          icon="account-clock-outline"
          title={`Waiting for ${formatCount(minPlayers - players.length, 'more driver')}`}
          message={`The countdown begins when ${minPlayers} have joined.`}
        />
      ) : (
        <MatchBanner
          icon="timer-outline"
          title={`Starts in ${secondsUntilStart} s`}
          message={players.length < maxPlayers ? 'Others can still join.' : 'The match is full.'}
        />
      )}
      <Card>
        <SwitchRow
          title="Share my name with this game"
          subtitle={
            isNameShared
              ? "The game's developer can see your name, and nothing else from your profile."
              : 'In the game you appear as a number, such as Driver 2.'
          }
          value={isNameShared}
          onValueChange={setIsNameShared}
        />
      </Card>
      <Section title={`Players · ${players.length} of ${maxPlayers}`}>
        {players.map(({ user }) => (
          <DriverRow
            key={user.id}
            user={user}
            trailing={user.id === userId && <Tag label="You" tone="primary" />}
          />
        ))}
      </Section>
    </>
  );
}
