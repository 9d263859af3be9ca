import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Contact } from '@/api/generated';
import { canViewProfile } from '@/app/connections/canViewProfile';
import {
  ConfirmActionSheet,
  type ConfirmedAction,
} from '@/app/connections/components/ConfirmActionSheet';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconAction } from '@/components/IconAction';

/** The header's menu: profile, remove, report and block. */
export function ChatMenu({ contact }: { contact: Contact }) {
  const { user, state } = contact;
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [confirmedAction, setConfirmedAction] = useState<ConfirmedAction>();
  const actions: SheetAction[] = [];

  if (canViewProfile(contact)) {
    actions.push({
      label: 'View profile',
      icon: 'account-outline',
      onPress: () => navigation.navigate('DriverProfile', { userId: user.id }),
    });
  }
  if (state === 'connected') {
    actions.push({
      label: 'Remove connection',
      icon: 'account-minus-outline',
      onPress: () => setConfirmedAction('removeConnection'),
    });
  }
  actions.push({
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: user.id }),
  });
  if (state !== 'blocked') {
    actions.push({
      label: 'Block',
      icon: 'account-cancel-outline',
      isDestructive: true,
      onPress: () => setConfirmedAction('blockUser'),
    });
  }

  return (
    <>
      <IconAction icon="dots-horizontal" label="Chat options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={user.displayName}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      {confirmedAction && (
        <ConfirmActionSheet
          isOpen
          action={confirmedAction}
          user={user}
          onClose={() => setConfirmedAction(undefined)}
        />
      )}
    </>
  );
}
