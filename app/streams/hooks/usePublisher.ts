import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { MediaGrant } from '@/api/generated';
import { microphoneConstraints, useCaptureStream } from '@/app/relay/useCaptureStream';
import { useRelayConnection } from '@/app/relay/useRelayConnection';
import type { CameraFacing } from '@/device/CameraPreview';
import { useIsInForeground } from '@/hooks/useIsInForeground';

const MAX_VIDEO_BITRATE = 1_200_000;
// The preview closes the camera on a native thread after it unmounts, and reports no completion.
const CAMERA_RELEASE_DELAY_MS = 500;

const captureFormat = { width: 960, height: 540, frameRate: 30 };

const constraintsByFacing: Record<CameraFacing, MediaStreamConstraints> = {
  front: { video: { ...captureFormat, facingMode: 'user' } },
  back: { video: { ...captureFormat, facingMode: 'environment' } },
};

export type PublishFailure = 'unreachable' | 'camera' | 'microphone';

type PublisherOptions = {
  grant: MediaGrant;
  facing: CameraFacing;
  isMuted: boolean;
  onFailure: (failure: PublishFailure) => void;
};

/** Sends the camera and the microphone to the relay while the app is in the foreground. */
export function usePublisher({ grant, facing, isMuted, onFailure }: PublisherOptions) {
  const isInForeground = useIsInForeground();
  const [isCameraFree, setIsCameraFree] = useState(false);
  const isCapturing = isCameraFree && isInForeground;

  useEffect(() => {
    const timer = setTimeout(() => setIsCameraFree(true), CAMERA_RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const microphone = useCaptureStream(isCapturing ? microphoneConstraints : undefined, () =>
    onFailure('microphone'),
  );
  const camera = useCaptureStream(isCapturing ? constraintsByFacing[facing] : undefined, () =>
    onFailure('camera'),
  );
  const { status } = useRelayConnection({
    getGrant: useCallback(() => Promise.resolve(grant), [grant]),
    microphone,
    camera,
    maxVideoBitrate: MAX_VIDEO_BITRATE,
    isMuted,
  });

  const handleFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (status === 'failed') handleFailure('unreachable');
  }, [status]);

  return { camera, isReconnecting: status === 'reconnecting' };
}
