import { useRef, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { ImageOrigin, LocalImage, OriginalImage } from '@/device/imagePicker';
import { notifyError } from '@/utils/toast';

/**
 * Asks for a photo's origin and permission, then picks it. Pass the result to ImageOriginSheet.
 * The sheet stays open until the photo is compressed, so that a form cannot be saved without it.
 */
export function useImagePicker(onPick: (image: LocalImage) => void) {
  const { permissions, imagePicker } = useDevice();
  const [status, setStatus] = useState<'closed' | 'choosing' | 'preparing'>('closed');
  const [deniedOrigin, setDeniedOrigin] = useState<ImageOrigin>();
  const [recoverableImage, setRecoverableImage] = useState<OriginalImage>();
  const abortControllerRef = useRef<AbortController>(null);

  function openSheet() {
    setDeniedOrigin(undefined);
    setRecoverableImage(imagePicker.findRecoverableImage());
    setStatus('choosing');
  }

  /** Also discards a photo that is still being prepared. */
  function closeSheet() {
    abortControllerRef.current?.abort();
    setStatus('closed');
  }

  async function waitForImage(pendingImage: Promise<LocalImage | null>) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setStatus('preparing');
    const image = await pendingImage.catch(() =>
      notifyError("We couldn't open that photo. Try another one."),
    );
    if (signal.aborted) return;
    if (image) onPick(image);
    setStatus('closed');
  }

  async function pickImage(origin: ImageOrigin) {
    if ((await permissions.request(origin)) !== 'granted') {
      setDeniedOrigin(origin);
      return;
    }
    await waitForImage(imagePicker.pickImage(origin));
  }

  function recoverImage(image: OriginalImage) {
    return waitForImage(imagePicker.recoverImage(image));
  }

  return { status, deniedOrigin, recoverableImage, openSheet, closeSheet, pickImage, recoverImage };
}
