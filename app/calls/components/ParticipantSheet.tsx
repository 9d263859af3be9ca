import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CallRoomSummary, MediaLayout, UserSummary } from '@/api/generated';
import { BlockSheet } from '@/app/connections/components/BlockSheet';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isolateName } from '@/utils/names';

type ParticipantSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  room: CallRoomSummary;
  participants: readonly UserSummary[];
  layout: MediaLayout;
  pinnedUserId: string | undefined;
  onTogglePin: (userId: string) => void;
};

function describeMicrophone(userId: string, layout: MediaLayout): string {
  if (layout.speakingUserIds.includes(userId)) return 'Speaking';
  return layout.unmutedUserIds.includes(userId) ? 'Microphone on' : 'Muted';
}

export function ParticipantSheet(props: ParticipantSheetProps) {
  const { isOpen, onClose, room, participants, layout, pinnedUserId } = props;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const currentUserId = useCurrentUser().id;
  const [menuUser, setMenuUser] = useState<UserSummary>();
  const [userToBlock, setUserToBlock] = useState<UserSummary>();

  function openMenu(user: UserSummary) {
    onClose();
    setMenuUser(user);
  }

  const buildActions = (user: UserSummary): SheetAction[] => [
    {
      label: user.id === pinnedUserId ? 'Unpin' : 'Pin to the top',
      icon: user.id === pinnedUserId ? 'pin-off-outline' : 'pin-outline',
      onPress: () => props.onTogglePin(user.id),
    },
    {
      label: 'View profile',
      icon: 'account-outline',
      onPress: () => navigation.navigate('DriverProfile', { userId: user.id }),
    },
    {
      label: 'Report',
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: user.id }),
    },
    { label: 'Block', icon: 'cancel', isDestructive: true, onPress: () => setUserToBlock(user) },
  ];

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title="In this call">
        {participants.map((user) => (
          <ListRow
            key={user.id}
            title={
              user.id === currentUserId
                ? `${isolateName(user.displayName)} (you)`
                : user.displayName
            }
            subtitle={describeMicrophone(user.id, layout)}
            isVerified={user.isVerified}
            leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} />}
            style={isLargeText && styles.tallRow}
            trailing={
              user.id !== currentUserId && (
                <IconAction
                  icon="dots-horizontal"
                  label={`Options for ${user.displayName}`}
                  onPress={() => openMenu(user)}
                />
              )
            }
          />
        ))}
        {!room.isOwn && (
          <Button
            label="Report this call"
            icon="flag-outline"
            variant="outline"
            onPress={() =>
              navigation.navigate('Report', { targetType: 'call_room', targetId: room.id })
            }
          />
        )}
      </Sheet>
      {menuUser && (
        <ActionSheet
          isOpen
          onClose={() => setMenuUser(undefined)}
          title={menuUser.displayName}
          actions={buildActions(menuUser)}
        />
      )}
      {userToBlock && (
        <BlockSheet isOpen user={userToBlock} onClose={() => setUserToBlock(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tallRow: { paddingBottom: spacing.md } });
