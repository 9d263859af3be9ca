import { useState } from 'react';

import { api } from '@/api/generated';
import { getErrorMessage, isCancellation, isProblem } from '@/api/problem';
import { useDevice } from '@/device/DeviceContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';
import { notifyError } from '@/utils/toast';

// 50 characters of up to four bytes each stay within a file name's limit of 255 bytes.
const MAX_NAME_LENGTH = 50;

/** "Amara Okafor CV.pdf", without the characters that a file system or a file URL reserves. */
export function buildCvFileName(displayName: string): string {
  const words = displayName.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  return `${[...words.join(' ')].slice(0, MAX_NAME_LENGTH).join('')} CV.pdf`.trim();
}

/** Prints the driver's CV to a PDF and opens the share sheet, from which it can be saved. */
export function useSaveCv() {
  const dispatch = useAppDispatch();
  const { printing, sharing, crashReports } = useDevice();
  const { displayName } = useCurrentUser();
  const [isSaving, setIsSaving] = useState(false);

  async function saveCv() {
    setIsSaving(true);
    try {
      const request = api.endpoints.createCv.initiate(undefined, { track: false });
      const document = await dispatch(request).unwrap();
      const uri = await printing.createPdf({ ...document, fileName: buildCvFileName(displayName) });
      await sharing.shareFile({ uri, mimeType: 'application/pdf' });
    } catch (error) {
      if (isCancellation(error)) return;
      if (!isProblem(error)) crashReports.captureError(error);
      notifyError(`Couldn't save your CV. ${getErrorMessage(error)}`);
    } finally {
      setIsSaving(false);
    }
  }

  return { saveCv, isSaving };
}
