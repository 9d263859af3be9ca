import {
  type DeviceSession,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
} from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { isolateName } from '@/utils/names';
import { notifySuccess } from '@/utils/toast';

import { getDeviceName } from './DeviceRow';

export type SignOutTarget = DeviceSession | 'allOthers';

type RemoteSignOutSheetProps = { target: SignOutTarget; onClose: () => void };

/** Mount it to open it. */
export function RemoteSignOutSheet({ target, onClose }: RemoteSignOutSheetProps) {
  const [revokeSession, singleRevocation] = useRevokeSessionMutation();
  const [revokeOtherSessions, bulkRevocation] = useRevokeOtherSessionsMutation();
  const isBulk = target === 'allOthers';
  const { isLoading, error } = isBulk ? bulkRevocation : singleRevocation;
  const name = isBulk ? 'all other devices' : getDeviceName(target);

  async function revokeTarget() {
    const result = await (isBulk ? revokeOtherSessions() : revokeSession({ sessionId: target.id }));
    if (result.error) return;
    notifySuccess(`Signed out ${isolateName(name)}`);
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Sign out ${isolateName(name)}?`}
      message="Notifications stop there, and signing in again needs a new code. You stay signed in on this device."
      confirmLabel="Yes, sign out"
      isDestructive
      requiresConnection
      isLoading={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={revokeTarget}
    />
  );
}
