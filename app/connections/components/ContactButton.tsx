import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Contact } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';

import { ActionButton } from './ActionButton';
import { ConfirmActionSheet, type ConfirmActionSheetProps } from './ConfirmActionSheet';

export type ContactButtonOptions = Pick<ButtonProps, 'size' | 'style' | 'variant'> & {
  /** Shows Message, which accepts an incoming request, in place of Accept. */
  shouldAcceptInChat?: boolean;
};

type ContactButtonProps = ContactButtonOptions & { contact: Contact };

/** The next step with a user: Connect, Pending, Accept, Message or Unblock. */
export function ContactButton({
  contact: { user, state },
  shouldAcceptInChat = false,
  ...styleProps
}: ContactButtonProps) {
  const navigation = useNavigation();

  // In a list, the name tells the rows' buttons apart for a screen reader.
  const getProps = (label: string) => ({
    ...styleProps,
    label,
    accessibilityLabel: styleProps.size === 'small' ? `${label}: ${user.displayName}` : label,
  });
  const openChat = () => navigation.navigate('Chat', { userId: user.id });
  const acceptInChat = () =>
    navigation.navigate('Chat', { userId: user.id, shouldAcceptRequest: true });

  switch (state) {
    case 'none':
      return <ActionButton action="requestConnection" userId={user.id} {...getProps('Connect')} />;
    case 'incoming':
      if (shouldAcceptInChat) return <Button {...getProps('Message')} onPress={acceptInChat} />;
      return <ActionButton action="acceptConnection" userId={user.id} {...getProps('Accept')} />;
    case 'connected':
      return <Button {...getProps('Message')} onPress={openChat} />;
    case 'declined':
      return <Button {...getProps('Not accepted')} variant="outline" onPress={openChat} />;
    case 'unavailable':
      return null;
    case 'outgoing':
      return (
        <ConfirmedActionButton
          key={state}
          action="cancelConnectionRequest"
          user={user}
          {...getProps('Pending')}
        />
      );
    case 'blocked':
      return (
        <ConfirmedActionButton
          key={state}
          action="unblockUser"
          user={user}
          {...getProps('Unblock')}
        />
      );
  }
}

type ConfirmedActionButtonProps = Omit<ButtonProps, 'onPress'> &
  Pick<ConfirmActionSheetProps, 'action' | 'user'>;

/** Holds `isConfirming`, so that a change of the contact's state discards it with the sheet. */
function ConfirmedActionButton({ action, user, ...buttonProps }: ConfirmedActionButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button {...buttonProps} variant="outline" onPress={() => setIsConfirming(true)} />
      <ConfirmActionSheet
        action={action}
        user={user}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
