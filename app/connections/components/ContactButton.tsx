import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Contact } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';

import { ActionButton } from './ActionButton';
import { ConfirmActionSheet } from './ConfirmActionSheet';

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
  const [isConfirming, setIsConfirming] = useState(false);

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
    case 'blocked':
      return (
        <>
          <Button
            {...getProps(state === 'blocked' ? 'Unblock' : 'Pending')}
            variant="outline"
            onPress={() => setIsConfirming(true)}
          />
          <ConfirmActionSheet
            action={state === 'blocked' ? 'unblockUser' : 'cancelConnectionRequest'}
            user={user}
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
          />
        </>
      );
  }
}
