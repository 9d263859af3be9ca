import { useRenewHireMeCardMutation } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { Button } from '@/components/Button';
import { notifyError, notifySuccess } from '@/utils/toast';

import { cardMessages } from '../cardMessages';

export function RenewButton({ cardId }: { cardId: string }) {
  const [renewCard, { isLoading }] = useRenewHireMeCardMutation();

  async function handlePress() {
    const { error } = await renewCard({ cardId });
    if (error) notifyError(getErrorMessage(error, cardMessages));
    else notifySuccess('Your card is live for 30 days');
  }

  return (
    <Button
      label="Renew"
      icon="autorenew"
      variant="outline"
      size="small"
      isLoading={isLoading}
      requiresConnection
      onPress={handlePress}
    />
  );
}
