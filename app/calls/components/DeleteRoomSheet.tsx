import { useDeleteCallRoomMutation, type CallRoomSummary } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { notifySuccess } from '@/utils/toast';

type DeleteRoomSheetProps = { room: CallRoomSummary; onClose: () => void };

export function DeleteRoomSheet({ room, onClose }: DeleteRoomSheetProps) {
  const [deleteRoom, { isLoading, error }] = useDeleteCallRoomMutation();

  async function confirmDeletion() {
    if ((await deleteRoom({ roomId: room.id })).error) return;
    notifySuccess('Call deleted');
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Delete ${room.name}?`}
      message="The call ends for everyone in it, and its traffic alerts are removed."
      confirmLabel="Delete call"
      isDestructive
      requiresConnection
      isLoading={isLoading}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => void confirmDeletion()}
    />
  );
}
