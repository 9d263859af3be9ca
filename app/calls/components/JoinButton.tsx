import { useNavigation } from '@react-navigation/native';

import type { CallRoomSummary } from '@/api/generated';
import { Button } from '@/components/Button';

/** Stays enabled for a full room, because a dropped caller still holds a slot in it. */
export function JoinButton({ room }: { room: CallRoomSummary }) {
  const navigation = useNavigation();
  const isInviting = room.participantCount > 0 && room.participantCount < room.maxParticipants;

  return (
    <Button
      label="Join"
      accessibilityLabel={`Join ${room.name}`}
      variant={isInviting ? 'primary' : 'outline'}
      size="small"
      requiresConnection
      onPress={() => navigation.navigate('CallRoom', { roomId: room.id })}
    />
  );
}
