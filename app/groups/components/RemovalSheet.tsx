import { useState } from 'react';

import { getErrorMessage } from '@/api/problem';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { notifySuccess } from '@/utils/toast';

import { groupMessagesByCode } from '../groupText';

export type Removal = {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest: () => Promise<unknown>;
  onSuccess?: () => void;
};

type RemovalSheetProps = Removal & { onClose: () => void };

/** Confirms a destructive request, and shows its progress and failure. Open while mounted. */
export function RemovalSheet({
  successMessage,
  sendRequest,
  onSuccess,
  ...sheetProps
}: RemovalSheetProps) {
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmRemoval() {
    setIsSending(true);
    try {
      await sendRequest();
      notifySuccess(successMessage);
      sheetProps.onClose();
      onSuccess?.();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, groupMessagesByCode));
      setIsSending(false);
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      requiresConnection
      isLoading={isSending}
      errorMessage={errorMessage}
      onConfirm={confirmRemoval}
    />
  );
}
