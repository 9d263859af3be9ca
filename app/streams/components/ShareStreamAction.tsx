import type { StreamDetail } from '@/api/generated';
import { IconAction } from '@/components/IconAction';
import { useDevice } from '@/device/DeviceContext';
import { notifyError } from '@/utils/toast';

export function ShareStreamAction({ stream }: { stream: StreamDetail }) {
  const { sharing } = useDevice();

  function shareStream() {
    const message = `${stream.host.displayName} is live on Highbeam: ${stream.title}`;
    sharing
      .shareLink({ url: stream.shareUrl, message })
      .catch(() => notifyError("We couldn't open sharing."));
  }

  return <IconAction icon="share-variant-outline" label="Share stream" onPress={shareStream} />;
}
