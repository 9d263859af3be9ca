import { useNavigation } from '@react-navigation/native';

import type { StreamDetail } from '@/api/generated';
import { IconAction } from '@/components/IconAction';
import { getApiUrl } from '@/config/apiUrl';
import { useDevice } from '@/device/DeviceContext';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useOfflineExit } from '@/hooks/useOfflineExit';
import { useScreenAwake } from '@/hooks/useScreenAwake';

import { useCloseWithMessage } from '../hooks/useCloseWithMessage';
import { usePlayback } from '../hooks/usePlayback';
import type { StreamRoom } from '../hooks/useStreamRoom';
import { ReportStreamAction } from './ReportStreamAction';
import { ShareStreamAction } from './ShareStreamAction';
import { StreamChat } from './StreamChat';
import { StreamComposer } from './StreamComposer';
import { StreamHeader } from './StreamHeader';
import { VideoLayout } from './VideoLayout';

type ViewerViewProps = {
  stream: StreamDetail;
  room: StreamRoom;
  /** Playback also fails when the stream has ended or become hidden, which a refetch shows. */
  onPlaybackRetry: () => void;
};

export function ViewerView({ stream, room, onPlaybackRetry }: ViewerViewProps) {
  const navigation = useNavigation();
  const { LivePlayer } = useDevice();
  const { closeWithMessage } = useCloseWithMessage();
  const isLive = room.state.status === 'live';
  const isPlayerMounted = useIsOnScreen() && isLive;
  const playback = usePlayback({
    isEnabled: isPlayerMounted,
    onRetry: onPlaybackRetry,
    onGiveUp: () => closeWithMessage("We couldn't play this stream. Check your signal."),
  });
  useScreenAwake(isPlayerMounted);
  useOfflineExit(() => closeWithMessage("You're offline, so the stream has closed."));

  const { playlistUrl } = stream;
  const waitingText = isLive ? 'Loading the stream…' : 'Starting soon…';

  return (
    <VideoLayout
      video={
        isPlayerMounted && (
          <LivePlayer
            key={playback.playerKey}
            url={playlistUrl.startsWith('/') ? getApiUrl() + playlistUrl : playlistUrl}
            onStatusChange={playback.onStatusChange}
          />
        )
      }
      header={
        <StreamHeader
          stream={stream}
          state={room.state}
          action={<IconAction icon="close" label="Close" onPress={() => navigation.goBack()} />}
        />
      }
      progressText={playback.isPlaying ? undefined : waitingText}
    >
      <StreamChat stream={stream} messages={room.messages} />
      <StreamComposer
        streamId={stream.id}
        messages={room.messages}
        isBanned={room.isChatBanned}
        actions={
          <>
            <ShareStreamAction stream={stream} />
            <ReportStreamAction stream={stream} />
          </>
        }
      />
    </VideoLayout>
  );
}
