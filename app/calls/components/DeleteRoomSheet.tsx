import { useDeleteCallRoomMutation, type CallRoomSummary } from '@/api/generated';
import { RequestSheet } from '@/components/RequestSheet';
import { isolateName } from '@/utils/names';

type DeleteRoomSheetProps = { room: CallRoomSummary; onClose: () => void };

export function DeleteRoomSheet({ room, onClose }: DeleteRoomSheetProps) {
  const [deleteRoom] = useDeleteCallRoomMutation();

  return (
    <RequestSheet
      isOpen
      onClose={onClose}
      title={`Delete ${isolateName(room.name)}?`}
      message="The call ends for everyone in it, and its traffic alerts are removed."
      confirmLabel="Delete call"
      successMessage="Call deleted"
      sendRequest={() => deleteRoom({ roomId: room.id })}
    />
  );
}
