import { useState } from 'react';

import { useGetCallRoomQuery, type CallRoomSummary } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { DarkTheme } from '@/components/DarkTheme';
import { EmptyState } from '@/components/EmptyState';
import { PermissionPrompt } from '@/components/PermissionPrompt';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useCapturePermissions } from '@/hooks/useCapturePermissions';
import { useOfflineExit } from '@/hooks/useOfflineExit';
import { useRouteRemoval } from '@/hooks/useRouteRemoval';

import { ActiveCall } from '../components/ActiveCall';
import { JoiningCall } from '../components/JoiningCall';
import { useCallMembership, type CallEndReason } from '../hooks/useCallMembership';

const messagesByEndReason: Partial<Record<CallEndReason, string>> = {
  closed: 'This call has been closed.',
  replaced: 'You joined a call on another phone.',
  unreachable: "We couldn't connect the call. Check your signal and join again.",
  offline: "You're offline, so the call has ended.",
  microphone: "We couldn't use your microphone. End any other call and join again.",
};

export function CallRoomScreen({ route: { params } }: ScreenProps<'CallRoom'>) {
  return (
    <DarkTheme>
      <RoomLoader key={params.roomId} roomId={params.roomId} />
    </DarkTheme>
  );
}

function RoomLoader({ roomId }: { roomId: string }) {
  const query = useGetCallRoomQuery({ roomId });
  const room = getAccessibleData(query);
  const [endReason, setEndReason] = useState<CallEndReason>();
  const shouldClose = endReason !== undefined && endReason !== 'full';
  useOfflineExit(() => setEndReason('offline'));
  useRouteRemoval(shouldClose, endReason && messagesByEndReason[endReason]);

  if (!room) {
    return (
      <Screen title="Group call" backIcon="chevron-down">
        <QueryView query={query} notFound={{ title: 'This call has been closed' }}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  if (endReason === undefined) return <PermissionCheck room={room} onEnd={setEndReason} />;

  return (
    <Screen title={room.name} backIcon="chevron-down" isScrollable>
      {endReason === 'full' && (
        <EmptyState
          icon="account-group-outline"
          tone="warning"
          title="Room full"
          message={`This call already has ${room.maxParticipants} drivers. Try again in a minute, or create your own call.`}
          action={{ label: 'Try again', icon: 'refresh', onPress: () => setEndReason(undefined) }}
        />
      )}
    </Screen>
  );
}

type CallProps = { room: CallRoomSummary; onEnd: (reason: CallEndReason) => void };

function PermissionCheck({ room, onEnd }: CallProps) {
  const denied = useCapturePermissions();

  if (!denied) return <JoiningCall title={room.name} />;
  if (denied.includes('microphone')) {
    return (
      <Screen title={room.name} backIcon="chevron-down" isScrollable>
        <PermissionPrompt denied={denied} purpose="join the call" />
      </Screen>
    );
  }
  return <Membership room={room} onEnd={onEnd} isCameraDenied={denied.includes('camera')} />;
}

function Membership(props: CallProps & { isCameraDenied: boolean }) {
  const { state, getGrant } = useCallMembership(props.room.id, props.onEnd);

  if (!state) return <JoiningCall title={props.room.name} />;
  return <ActiveCall {...props} state={state} getGrant={getGrant} />;
}
