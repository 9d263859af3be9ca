import { getApiUrl } from '@/config/apiUrl';
import { useDevice } from '@/device/DeviceContext';
import { notifyError } from '@/utils/toast';

/** Returns a function that opens one of the server's pages, such as `/terms`, in the browser. */
export function useOpenWebPage(): (path: string) => void {
  const { links } = useDevice();

  return (path) => {
    links.openUrl(getApiUrl() + path).catch(() => notifyError("We couldn't open your browser."));
  };
}
