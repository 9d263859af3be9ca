import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CallRoomSummary, CallState, MediaGrant } from '@/api/generated';
import { microphoneConstraints, useCaptureStream } from '@/app/relay/useCaptureStream';
import { useRelayConnection } from '@/app/relay/useRelayConnection';
import { IconAction } from '@/components/IconAction';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/spacing';
import { useDevice } from '@/device/DeviceContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useScreenAwake } from '@/hooks/useScreenAwake';

import { useCallCamera } from '../hooks/useCallCamera';
import type { CallEndReason } from '../hooks/useCallMembership';
import { useCurrentAlerts } from '../hooks/useCurrentAlerts';
import { getTileCount } from '../selectTiles';
import { AlertBanner } from './AlertBanner';
import { CallControls } from './CallControls';
import { LeaveGuard } from './LeaveGuard';
import { ParticipantSheet } from './ParticipantSheet';
import { SpeakerGrid } from './SpeakerGrid';
import { TrafficSheet } from './TrafficSheet';

const MAX_VIDEO_BITRATE = 250_000;

type ActiveCallProps = {
  room: CallRoomSummary;
  state: CallState;
  getGrant: () => Promise<MediaGrant>;
  isCameraDenied: boolean;
  onEnd: (reason: CallEndReason) => void;
};

/** The call itself. Unmounting it releases the microphone, the camera and the connection. */
export function ActiveCall({ room, state, getGrant, isCameraDenied, onEnd }: ActiveCallProps) {
  const { permissions } = useDevice();
  const user = useCurrentUser();
  const isOnScreen = useIsOnScreen();
  const [isMuted, setIsMuted] = useState(true);
  const [chosenUserId, setChosenUserId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'participants' | 'traffic'>();
  const alerts = useCurrentAlerts(state.alerts);
  const others = state.participants.filter(({ id }) => id !== user.id);
  const pinnedUserId = others.find(({ id }) => id === chosenUserId)?.id;

  const camera = useCallCamera(isOnScreen && !isCameraDenied);
  const microphone = useCaptureStream(microphoneConstraints, () => onEnd('microphone'));
  const relay = useRelayConnection({
    getGrant,
    microphone,
    camera: camera.stream,
    maxVideoBitrate: MAX_VIDEO_BITRATE,
    isMuted,
    // Off screen, the phone receives only audio.
    tileCount: isOnScreen ? getTileCount(others.length, pinnedUserId !== undefined) : 0,
    pinnedUserId,
  });
  useScreenAwake(camera.isOn || relay.layout.tiles.some((tile) => tile.hasVideo));

  useEffect(() => {
    if (relay.status === 'failed') onEnd('unreachable');
  }, [onEnd, relay.status]);

  const togglePin = (id: string) => setChosenUserId(id === pinnedUserId ? undefined : id);
  const closeSheet = () => setOpenSheet(undefined);
  const occupancy = `${state.participantCount} of ${room.maxParticipants}`;

  return (
    <Screen
      title={room.name}
      subtitle={relay.status === 'connecting' ? 'Connecting…' : occupancy}
      backIcon="chevron-down"
      actions={
        <IconAction
          icon="account-multiple-outline"
          label="Participants"
          onPress={() => setOpenSheet('participants')}
        />
      }
    >
      <View style={styles.body}>
        {relay.status === 'reconnecting' && (
          <Notice
            tone="neutral"
            isPinned
            icon="signal-cellular-1"
            message="Weak signal. Reconnecting…"
          />
        )}
        {isCameraDenied && (
          <Notice
            tone="neutral"
            isPinned
            icon="video-off-outline"
            message="Camera access is off."
            action={{ label: 'Open Settings', onPress: () => void permissions.openSettings() }}
          />
        )}
        <AlertBanner alerts={alerts} onPress={() => setOpenSheet('traffic')} />
        <SpeakerGrid
          others={others}
          relay={relay}
          camera={camera}
          isMuted={isMuted}
          pinnedUserId={pinnedUserId}
          onTogglePin={togglePin}
          onShowAll={() => setOpenSheet('participants')}
        />
      </View>
      <CallControls
        roomName={room.name}
        isMuted={isMuted}
        camera={camera}
        isCameraDenied={isCameraDenied}
        onToggleMute={() => setIsMuted(!isMuted)}
        onOpenTraffic={() => setOpenSheet('traffic')}
        onLeave={() => onEnd('left')}
      />
      <TrafficSheet
        isOpen={openSheet === 'traffic'}
        onClose={closeSheet}
        roomId={room.id}
        alerts={alerts}
      />
      <ParticipantSheet
        isOpen={openSheet === 'participants'}
        onClose={closeSheet}
        room={room}
        participants={state.participants}
        layout={relay.layout}
        pinnedUserId={pinnedUserId}
        onTogglePin={togglePin}
      />
      <LeaveGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.page },
});
