import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { UserSummary } from '@/api/generated';
import { BlockSheet } from '@/app/connections/components/BlockSheet';
import { ConnectButton } from '@/app/connections/components/ConnectButton';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconAction } from '@/components/IconAction';
import { useCurrentUser } from '@/hooks/useCurrentUser';

type ProfileFooterProps = { driver: UserSummary; canInvite: boolean | undefined };

export function ProfileFooter({ driver, canInvite }: ProfileFooterProps) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { id: driverId, displayName: driverName } = driver;

  return (
    <ButtonRow>
      {canInvite && (
        <Button
          label="Invite"
          icon="email-fast-outline"
          variant="outline"
          requiresConnection
          onPress={() => navigation.navigate('InviteDriver', { driverId, driverName })}
        />
      )}
      {/* On an applicant's profile, an employer would read Accept as accepting the application. */}
      <ConnectButton userId={driverId} shouldAcceptInChat={role === 'employer'} />
    </ButtonRow>
  );
}

type ProfileMenuProps = { driver: UserSummary; cardId: string | undefined };

export function ProfileMenu({ driver, cardId }: ProfileMenuProps) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isBlockOpen, setIsBlockOpen] = useState(false);

  function createReportAction(
    label: string,
    targetType: 'user' | 'hire_me_card',
    targetId: string,
  ) {
    const onPress = () => navigation.navigate('Report', { targetType, targetId });
    return { label, icon: 'flag-outline', onPress } satisfies SheetAction;
  }

  const actions: SheetAction[] = [
    createReportAction('Report profile', 'user', driver.id),
    ...(cardId ? [createReportAction('Report hire-me card', 'hire_me_card', cardId)] : []),
    { label: 'Block', icon: 'cancel', isDestructive: true, onPress: () => setIsBlockOpen(true) },
  ];

  return (
    <>
      <IconAction icon="dots-horizontal" label="More options" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        title={driver.displayName}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <BlockSheet
        user={driver}
        isOpen={isBlockOpen}
        onClose={() => setIsBlockOpen(false)}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}
