import { useState } from 'react';

import { useCaptureStream } from '@/app/relay/useCaptureStream';
import { notifyError } from '@/utils/toast';

const captureFormat = { width: 640, height: 360, frameRate: 20 };

const constraintsByFacing = {
  front: { video: { ...captureFormat, facingMode: 'user' } },
  back: { video: { ...captureFormat, facingMode: 'environment' } },
};

/** The camera starts off, and turns off whenever `isAllowed` is false. */
export function useCallCamera(isAllowed: boolean) {
  const [facing, setFacing] = useState<keyof typeof constraintsByFacing>();
  if (facing && !isAllowed) setFacing(undefined);

  const stream = useCaptureStream(facing && constraintsByFacing[facing], () => {
    setFacing(undefined);
    notifyError("We couldn't start your camera. Close any other app that uses it.");
  });

  return {
    stream,
    isOn: facing !== undefined,
    isMirrored: facing === 'front',
    turnOn: () => setFacing('front'),
    turnOff: () => setFacing(undefined),
    flip: () => setFacing(facing === 'front' ? 'back' : 'front'),
  };
}

export type CallCamera = ReturnType<typeof useCallCamera>;
