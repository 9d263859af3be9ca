import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type * as ReactNativeWebRtc from 'react-native-webrtc';

/** WebRTC in its standard types, of which react-native-webrtc implements the part that the app uses. */
export interface WebRtcService {
  getUserMedia: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  /** Stops the stream's tracks and frees the camera or microphone. */
  releaseStream: (stream: MediaStream) => void;
  /** The connection plays its remote audio by itself. */
  createPeerConnection: () => RTCPeerConnection;
}

export type VideoSurfaceProps = { stream: MediaStream; isMirrored?: boolean };

/** Covers its parent with the video of `stream`. */
export type VideoSurfaceComponent = ComponentType<VideoSurfaceProps>;

// Importing the library starts the native WebRTC engine, so it waits for the first call or stream.
function loadLibrary(): typeof ReactNativeWebRtc {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred load
  return require('react-native-webrtc');
}

function convertToNativeStream(stream: MediaStream): ReactNativeWebRtc.MediaStream {
  return stream as unknown as ReactNativeWebRtc.MediaStream;
}

type NativeConstraints = Parameters<typeof ReactNativeWebRtc.mediaDevices.getUserMedia>[0];

export const webRtc: WebRtcService = {
  async getUserMedia(constraints) {
    const stream = await loadLibrary().mediaDevices.getUserMedia(constraints as NativeConstraints);
    return stream as unknown as MediaStream;
  },
  releaseStream(stream) {
    stream.getTracks().forEach((track) => track.stop());
    convertToNativeStream(stream).release();
  },
  createPeerConnection() {
    const library = loadLibrary();
    const connection = new library.RTCPeerConnection({ bundlePolicy: 'max-bundle' });
    return connection as unknown as RTCPeerConnection;
  },
};

export function VideoSurface({ stream, isMirrored = false }: VideoSurfaceProps) {
  const library = loadLibrary();

  return (
    <library.RTCView
      streamURL={convertToNativeStream(stream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
