import { useEffect, useRef } from 'react';

import type { VideoSurfaceProps, WebRtcService } from '@/device/webRtc';

export const webRtc: WebRtcService = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  createPeerConnection() {
    const connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
    // Unlike a phone, a browser plays remote audio only through an element.
    connection.addEventListener('track', ({ track }) => {
      if (track.kind !== 'audio') return;
      Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
    });
    return connection;
  },
};

export function VideoSurface({ stream, isMirrored }: VideoSurfaceProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
