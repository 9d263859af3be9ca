import { useCaptureStream } from '@/app/relay/useCaptureStream';
import type { CameraPreviewProps } from '@/device/CameraPreview';

import { VideoSurface } from './webRtc';

const constraints = { video: true };

export function CameraPreview({ facing, onError }: CameraPreviewProps) {
  const stream = useCaptureStream(constraints, onError);
  return stream ? <VideoSurface stream={stream} isMirrored={facing === 'front'} /> : null;
}
