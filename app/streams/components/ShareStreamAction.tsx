import type { StreamDetail } from '@/api/generated';
import { IconAction } from '@/components/IconAction';
import { useShareLink } from '@/hooks/useShareLink';
import { isolateName } from '@/utils/names';

export function ShareStreamAction({ stream }: { stream: StreamDetail }) {
  const shareLink = useShareLink();
  const message = `${isolateName(stream.host.displayName)} is live on Highbeam: ${isolateName(stream.title)}`;

  return (
    <IconAction
      icon="share-variant-outline"
      label="Share stream"
      onPress={() => shareLink({ url: stream.shareUrl, message })}
    />
  );
}
