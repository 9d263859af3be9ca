import { useState } from 'react';

import { api } from '@/api/generated';
import { useNotificationPrompt } from '@/app/notifications/hooks/useNotificationPrompt';
import { useAppDispatch } from '@/store/hooks';
import { notifyError, notifySuccess } from '@/utils/toast';

import { invalidateUserContent } from '../cache';
import { getConnectionErrorMessage } from '../errorMessages';

const successMessages = {
  requestConnection: 'Request sent',
  acceptConnection: "You're now connected",
  declineConnection: 'Request declined',
  cancelConnectionRequest: 'Request cancelled',
  removeConnection: 'Connection removed',
  blockUser: 'Blocked',
  unblockUser: 'Unblocked',
};

export type ConnectionAction = keyof typeof successMessages;

/** Runs one connection or block write on `userId`, and reports its outcome in a toast. */
export function useConnectionAction(action: ConnectionAction, userId: string) {
  const dispatch = useAppDispatch();
  const promptForNotifications = useNotificationPrompt();
  const [isLoading, setIsLoading] = useState(false);

  async function runAction(onSuccess?: () => void) {
    setIsLoading(true);
    const { error } = await dispatch(api.endpoints[action].initiate({ userId }, { track: false }));
    setIsLoading(false);
    if (error) {
      notifyError(getConnectionErrorMessage(error));
      return;
    }
    if (action === 'blockUser' || action === 'unblockUser') dispatch(invalidateUserContent());
    if (action === 'requestConnection' || action === 'acceptConnection') promptForNotifications();
    notifySuccess(successMessages[action]);
    onSuccess?.();
  }

  return { runAction, isLoading };
}
