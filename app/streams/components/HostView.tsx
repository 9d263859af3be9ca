import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HostedStream } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconAction } from '@/components/IconAction';
import { Tag, TagGroup } from '@/components/Tag';
import { spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import type { CameraFacing } from '@/device/CameraPreview';
import { useDevice } from '@/device/DeviceContext';
import { useScreenAwake } from '@/hooks/useScreenAwake';

import { usePublisher, type PublishFailure } from '../hooks/usePublisher';
import type { StreamRoom } from '../hooks/useStreamRoom';
import { ShareStreamAction } from './ShareStreamAction';
import { StreamChat } from './StreamChat';
import { StreamComposer } from './StreamComposer';
import { StreamHeader } from './StreamHeader';
import { VideoLayout } from './VideoLayout';

type HostViewProps = {
  hosted: HostedStream;
  room: StreamRoom;
  facing: CameraFacing;
  onFlip: () => void;
  onEnd: () => void;
  onFailure: (failure: PublishFailure) => void;
};

/** Publishes the stream while mounted. Leaving the screen asks to end it. */
export function HostView({ hosted, room, facing, onFlip, onEnd, onFailure }: HostViewProps) {
  const { stream, media } = hosted;
  const { VideoSurface } = useDevice();
  const [isMuted, setIsMuted] = useState(false);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const { camera, isReconnecting } = usePublisher({ grant: media, facing, isMuted, onFailure });
  useScreenAwake();
  usePreventRemove(true, () => setIsEndSheetOpen(true));

  const startingText = room.state.status === 'scheduled' ? 'Going live…' : undefined;

  return (
    <VideoLayout
      video={camera && <VideoSurface stream={camera} isMirrored={facing === 'front'} />}
      header={
        <StreamHeader
          stream={stream}
          state={room.state}
          action={<ShareStreamAction stream={stream} />}
        />
      }
      progressText={isReconnecting ? 'Weak signal. Reconnecting…' : startingText}
    >
      <StreamChat stream={stream} messages={room.messages} />
      {isMuted && (
        <TagGroup>
          <Tag label="Viewers can't hear you" tone="warning" icon="microphone-off" />
        </TagGroup>
      )}
      <StreamComposer streamId={stream.id} messages={room.messages} actions={null} />
      <View style={styles.controls}>
        <IconAction
          icon={isMuted ? 'microphone-off' : 'microphone'}
          label={isMuted ? 'Unmute' : 'Mute'}
          variant="muted"
          onPress={() => setIsMuted(!isMuted)}
        />
        <IconAction
          icon="camera-flip-outline"
          label="Flip camera"
          variant="muted"
          onPress={onFlip}
        />
        <Button
          label="End stream"
          variant="danger"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          onPress={() => setIsEndSheetOpen(true)}
          style={styles.endButton}
        />
      </View>
      <ConfirmSheet
        isOpen={isEndSheetOpen}
        title="End your stream?"
        message="It stops for everyone who is watching. Streams aren't recorded."
        confirmLabel="End now"
        cancelLabel="Stay live"
        isDestructive
        onConfirm={onEnd}
        onClose={() => setIsEndSheetOpen(false)}
      />
    </VideoLayout>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  endButton: { flex: 1 },
});
