import { useNavigation } from '@react-navigation/native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { isolateName } from '@/utils/names';

import { useConnectionAction } from '../hooks/useConnectionAction';

const confirmations = {
  blockUser: {
    getTitle: (name: string) => `Block ${name}?`,
    message:
      "You won't be able to message each other or see each other's profiles and posts. Your connection ends. You can unblock them in Settings.",
    confirmLabel: 'Block',
  },
  unblockUser: {
    getTitle: (name: string) => `Unblock ${name}?`,
    message: "You'll see each other again, and either of you can send a connection request.",
    confirmLabel: 'Unblock',
  },
  removeConnection: {
    getTitle: (name: string) => `Remove ${name}?`,
    message: "You won't be able to message each other until you connect again. Your chat stays.",
    confirmLabel: 'Remove connection',
  },
  cancelConnectionRequest: {
    getTitle: (name: string) => `Cancel your request to ${name}?`,
    message: "They won't be able to accept it. You can send a new one later.",
    confirmLabel: 'Cancel request',
  },
};

export type ConfirmedAction = keyof typeof confirmations;

export type ConfirmActionSheetProps = {
  action: ConfirmedAction;
  user: { id: string; displayName: string };
  isOpen: boolean;
  onClose: () => void;
  /** Runs after `onClose`, unless the user has left the screen meanwhile. */
  onSuccess?: () => void;
};

/** Names the consequence of a connection or block write, then runs it. */
export function ConfirmActionSheet(props: ConfirmActionSheetProps) {
  const { action, user, isOpen, onClose, onSuccess } = props;
  const navigation = useNavigation();
  const { runAction, isLoading } = useConnectionAction(action, user.id);
  const { getTitle, message, confirmLabel } = confirmations[action];

  function handleSuccess() {
    onClose();
    if (navigation.isFocused()) onSuccess?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={getTitle(isolateName(user.displayName))}
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel="Not now"
      onConfirm={() => void runAction(handleSuccess)}
      isDestructive={action !== 'unblockUser'}
      isLoading={isLoading}
      requiresConnection
    />
  );
}
