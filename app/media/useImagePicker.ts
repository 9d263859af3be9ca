import { useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { ImageOrigin, LocalImage } from '@/device/imagePicker';
import { notifyError } from '@/utils/toast';

/** Asks for a photo's origin and permission, then picks it. Pass the result to ImageOriginSheet. */
export function useImagePicker(onPick: (image: LocalImage) => void) {
  const { permissions, imagePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const [deniedOrigin, setDeniedOrigin] = useState<ImageOrigin>();

  function openSheet() {
    setDeniedOrigin(undefined);
    setIsOpen(true);
  }

  async function pickImage(origin: ImageOrigin) {
    if ((await permissions.request(origin)) !== 'granted') {
      setDeniedOrigin(origin);
      return;
    }
    setIsOpen(false);
    try {
      const image = await imagePicker.pickImage(origin);
      if (image) onPick(image);
    } catch {
      notifyError("We couldn't open that photo. Try another one.");
    }
  }

  return { isOpen, deniedOrigin, openSheet, closeSheet: () => setIsOpen(false), pickImage };
}
