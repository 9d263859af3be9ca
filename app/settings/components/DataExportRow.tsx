import { useEffect, useState } from 'react';

import { api } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { ListRow } from '@/components/ListRow';
import { useDevice } from '@/device/DeviceContext';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useAppDispatch } from '@/store/hooks';
import { getToday } from '@/utils/dates';
import { notifyError } from '@/utils/toast';

const messagesByCode = {
  rate_limited: "You've downloaded your data five times this hour. Try again later.",
};

/** Hands the user's data to the share sheet as a JSON file, which is deleted when the screen closes. */
export function DataExportRow() {
  const dispatch = useAppDispatch();
  const { sharing } = useDevice();
  const { isOffline } = useConnectivity();
  const [isExporting, setIsExporting] = useState(false);

  useEffect(() => sharing.deleteTemporaryFiles, [sharing]);

  async function shareExport() {
    // An untracked request leaves no copy of its response in the store.
    const request = api.endpoints.exportAccountData.initiate(undefined, { track: false });
    await sharing.shareContent({
      name: `highbeam-data-${getToday()}.json`,
      content: JSON.stringify(await dispatch(request).unwrap(), null, 2),
      mimeType: 'application/json',
    });
  }

  async function exportData() {
    setIsExporting(true);
    await shareExport().catch((error) => notifyError(getErrorMessage(error, messagesByCode)));
    setIsExporting(false);
  }

  function getSubtitle() {
    if (isExporting) return 'Preparing your file…';
    return isOffline ? "You're offline" : "A copy of everything you've added";
  }

  return (
    <ListRow
      title="Download my data"
      subtitle={getSubtitle()}
      icon="tray-arrow-down"
      isDisabled={isOffline || isExporting}
      onPress={exportData}
    />
  );
}
