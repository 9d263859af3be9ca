import type * as ExpoVideo from 'expo-video';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export type PlaybackStatus = 'loading' | 'playing' | 'failed';

export type LivePlayerProps = {
  /** The absolute URL of an HLS playlist. */
  url: string;
  onStatusChange: (status: PlaybackStatus) => void;
};

/** Covers its parent with a live stream, which plays with sound while it is mounted. */
export type LivePlayerComponent = ComponentType<LivePlayerProps>;

const statusByPlayerStatus: Record<ExpoVideo.VideoPlayerStatus, PlaybackStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'playing',
  error: 'failed',
};

function loadLibrary(): typeof ExpoVideo {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred load
  return require('expo-video');
}

export function LivePlayer({ url, onStatusChange }: LivePlayerProps) {
  const library = loadLibrary();
  const player = library.useVideoPlayer({ uri: url, contentType: 'hls' }, (created) =>
    created.play(),
  );
  const handleStatus = useEffectEvent(onStatusChange);

  useEffect(() => {
    const subscriptions = [
      player.addListener('statusChange', ({ status }) =>
        handleStatus(statusByPlayerStatus[status]),
      ),
      // After an audio interruption the player stays paused, with the status `readyToPlay`.
      player.addListener('playingChange', ({ isPlaying }) => {
        if (player.status !== 'error') handleStatus(isPlaying ? 'playing' : 'loading');
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  return (
    <library.VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
