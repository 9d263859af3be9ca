import { useNavigation } from '@react-navigation/native';

import { useGetContactQuery } from '@/api/generated';
import { getErrorCode } from '@/api/problem';
import { Button } from '@/components/Button';

import { ContactButton, type ContactButtonOptions } from './ContactButton';

type ConnectButtonProps = ContactButtonOptions & { userId: string };

/** Loads the relation to `userId` and shows its next step. It is empty if the pair cannot connect. */
export function ConnectButton({ userId, shouldAcceptInChat, ...styleProps }: ConnectButtonProps) {
  const navigation = useNavigation();
  const { currentData: contact, error, isFetching } = useGetContactQuery({ userId });

  if (getErrorCode(error) === 'not_found') return null;
  if (contact)
    return (
      <ContactButton contact={contact} shouldAcceptInChat={shouldAcceptInChat} {...styleProps} />
    );
  // After a failed load, the chat screen shows the cause and Retry.
  return (
    <Button
      {...styleProps}
      label="Connect"
      isLoading={isFetching}
      onPress={() => navigation.navigate('Chat', { userId })}
    />
  );
}
