import { useDevice } from '@/device/DeviceContext';
import { notifyError } from '@/utils/toast';

/** Returns a function that opens the phone's share sheet, and tells the user if that fails. */
export function useShareLink(): (link: { url: string; message: string }) => void {
  const { sharing } = useDevice();

  return (link) => {
    sharing.shareLink(link).catch(() => notifyError("We couldn't open sharing."));
  };
}
