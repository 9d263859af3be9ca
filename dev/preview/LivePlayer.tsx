import type { LivePlayerProps } from '@/device/LivePlayer';

/** Needs a browser that plays HLS natively, as Chromium and Safari do. */
export function LivePlayer({ url, onStatusChange }: LivePlayerProps) {
  return (
    <video
      src={url}
      crossOrigin="anonymous"
      autoPlay
      playsInline
      onPlaying={() => onStatusChange('playing')}
      onWaiting={() => onStatusChange('loading')}
      onError={() => onStatusChange('failed')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
