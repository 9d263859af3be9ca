import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { api, useInviteToMatchMutation, type Contact, type UserSummary } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import { getErrorMessage } from '@/api/problem';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailure } from '@/components/LoadFailure';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { spacing } from '@/constants/spacing';
import { notifyError } from '@/utils/toast';

import { matchMessagesByCode } from '../labels';
import { DriverRow } from './DriverRow';

const useConnectionList = createPagedQuery(api.endpoints.listConnections);

type InviteSheetProps = {
  matchId: string;
  playerIds: string[];
  isOpen: boolean;
  onClose: () => void;
};

export function InviteSheet({ isOpen, onClose, ...listProps }: InviteSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Invite a driver" isFullHeight>
      <InviteList {...listProps} />
    </Sheet>
  );
}

function InviteList({ matchId, playerIds }: Pick<InviteSheetProps, 'matchId' | 'playerIds'>) {
  const result = useConnectionList({ state: 'connected', limit: 50 });

  function renderPlaceholder() {
    if (result.isLoading) return <CardSkeleton lineCount={0} avatarShape="circle" />;
    if (result.error) return <LoadFailure error={result.error} onRetry={result.refresh} />;
    return (
      <EmptyState
        icon="account-multiple-outline"
        title="Nobody to invite yet"
        message="Drivers you connect with appear here. Any driver can also join you from the game's lobby."
      />
    );
  }

  return (
    <BottomSheetFlatList
      data={result.items.filter(
        ({ user }) => user.role === 'driver' && !playerIds.includes(user.id),
      )}
      keyExtractor={({ user }: Contact) => user.id}
      renderItem={({ item }: { item: Contact }) => <InviteRow matchId={matchId} user={item.user} />}
      ListEmptyComponent={renderPlaceholder()}
      onEndReached={result.fetchNextPage}
      contentContainerStyle={styles.list}
    />
  );
}

function InviteRow({ matchId, user }: { matchId: string; user: UserSummary }) {
  const [inviteToMatch, { isLoading, isSuccess }] = useInviteToMatchMutation();

  async function sendInvitation() {
    const { error } = await inviteToMatch({
      matchId,
      matchInvitationRequest: { driverId: user.id },
    });
    if (error) notifyError(getErrorMessage(error, matchMessagesByCode));
  }

  const button = (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${user.displayName}`}
      variant="outline"
      size="small"
      requiresConnection
      isLoading={isLoading}
      onPress={sendInvitation}
    />
  );
  return (
    <DriverRow
      user={user}
      trailing={isSuccess ? <Tag label="Invited" tone="success" icon="check" /> : button}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
