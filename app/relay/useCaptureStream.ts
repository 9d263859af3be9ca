import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';

export const microphoneConstraints: MediaStreamConstraints = { audio: true };

/**
 * Holds the camera or microphone that `constraints` describes, and releases it when they change, are
 * `undefined`, or the component unmounts. `constraints` must keep its identity between renders.
 */
export function useCaptureStream(
  constraints: MediaStreamConstraints | undefined,
  onError: () => void,
): MediaStream | undefined {
  const { webRtc } = useDevice();
  const [stream, setStream] = useState<MediaStream>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!constraints) return undefined;
    let captured: MediaStream | undefined;
    let isCancelled = false;
    webRtc.getUserMedia(constraints).then(
      (result) => {
        if (isCancelled) return webRtc.releaseStream(result);
        captured = result;
        setStream(result);
      },
      () => isCancelled || handleError(),
    );
    return () => {
      isCancelled = true;
      setStream(undefined);
      if (captured) webRtc.releaseStream(captured);
    };
  }, [constraints, webRtc]);

  return stream;
}
