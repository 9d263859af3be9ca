import { useRef, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { ImageOrigin, LocalImage } from '@/device/imagePicker';
import { notifyError } from '@/utils/toast';

/**
 * Asks for a photo's origin and permission, then picks it. Pass the result to ImageOriginSheet.
 * The sheet stays open until the photo is compressed, so that a form cannot be saved without it.
 */
export function useImagePicker(onPick: (image: LocalImage) => void) {
  const { permissions, imagePicker } = useDevice();
  const [status, setStatus] = useState<'closed' | 'choosing' | 'preparing'>('closed');
  const [deniedOrigin, setDeniedOrigin] = useState<ImageOrigin>();
  const abortControllerRef = useRef<AbortController>(null);

  function openSheet() {
    setDeniedOrigin(undefined);
    setStatus('choosing');
  }

  /** Also discards a photo that is still being prepared. */
  function closeSheet() {
    abortControllerRef.current?.abort();
    setStatus('closed');
  }

  async function pickImage(origin: ImageOrigin) {
    if ((await permissions.request(origin)) !== 'granted') {
      setDeniedOrigin(origin);
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setStatus('preparing');
    const image = await imagePicker
      .pickImage(origin)
      .catch(() => notifyError("We couldn't open that photo. Try another one."));
    if (signal.aborted) return;
    if (image) onPick(image);
    setStatus('closed');
  }

  return { status, deniedOrigin, openSheet, closeSheet, pickImage };
}
