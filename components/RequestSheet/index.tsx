import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '@/api/problem';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { notifySuccess } from '@/utils/toast';

type OpenRequestSheetProps = {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  /** Usually calls the trigger of an RTK Query mutation. */
  sendRequest: () => Promise<{ error?: unknown }>;
  successMessage: string;
  messagesByCode?: Partial<Record<string, string>>;
  /** Runs after `onClose`, unless the user has left the screen meanwhile. */
  onSuccess?: () => void;
  onClose: () => void;
};

/** Confirms a destructive request and sends it. The sheet stays open until the request succeeds. */
export function RequestSheet({ isOpen, ...props }: OpenRequestSheetProps & { isOpen: boolean }) {
  return isOpen ? <OpenRequestSheet {...props} /> : null;
}

function OpenRequestSheet({
  sendRequest,
  successMessage,
  messagesByCode,
  onSuccess,
  ...sheetProps
}: OpenRequestSheetProps) {
  const navigation = useNavigation();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmRequest() {
    setErrorMessage(undefined);
    setIsLoading(true);
    const { error } = await sendRequest();
    setIsLoading(false);
    if (error) return setErrorMessage(getErrorMessage(error, messagesByCode));

    notifySuccess(successMessage);
    sheetProps.onClose();
    // A late `goBack` would remove the screen that the user has opened since.
    if (navigation.isFocused()) onSuccess?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      requiresConnection
      isLoading={isLoading}
      errorMessage={errorMessage}
      onConfirm={() => void confirmRequest()}
    />
  );
}
