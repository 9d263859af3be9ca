import { useDevice } from '@/device/DeviceContext';
import { notifyError } from '@/utils/toast';

export function useOpenLink(): (url: string) => void {
  const { links } = useDevice();
  return (url) => void links.openUrl(url).catch(() => notifyError("We couldn't open that link."));
}
