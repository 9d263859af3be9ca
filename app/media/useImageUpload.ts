import { useRef, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { getErrorMessage, getFieldErrors } from '@/api/problem';
import { uploadImage, type ImagePurpose } from '@/api/uploadImage';
import type { FormImage } from '@/app/media/formImage';
import type { LocalImage } from '@/device/imagePicker';
import { getFormLifecycle } from '@/hooks/formLifecycle';
import { useAppDispatch } from '@/store/hooks';

const messagesByCode = {
  image_too_large: 'This photo is too large. Choose a smaller one.',
  body_too_large: 'This photo is too large. Choose a smaller one.',
  unsupported_image: "This file isn't a photo that we can read. Choose another.",
};

export type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string; retry: () => void };

/**
 * Uploads one image at a time. `onChange` receives it at once, then again with its media id. The
 * upload aborts when the form of `control` unmounts, which also stops a save that waits for it.
 */
export function useImageUpload<Values extends FieldValues>(
  control: Control<Values, unknown, FieldValues>,
  purpose: ImagePurpose,
  onChange: (image: FormImage | null) => void,
) {
  const dispatch = useAppDispatch();
  const [uploadState, setUploadState] = useState<UploadState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  function startUpload(image: LocalImage) {
    const { unmountSignal } = getFormLifecycle(control);
    // Compression can end after the form has unmounted.
    if (unmountSignal?.aborted) return;

    abortControllerRef.current?.abort();
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    unmountSignal?.addEventListener('abort', () => abortController.abort());
    const { signal } = abortController;
    let pendingId: Promise<string> | undefined;

    function reportState(state: UploadState) {
      if (!signal.aborted) setUploadState(state);
    }

    async function sendImage(): Promise<string> {
      const onProgress = (progress: number) => reportState({ status: 'uploading', progress });
      onProgress(0);
      try {
        const uploadedImage = await dispatch(uploadImage({ image, purpose, onProgress, signal }));
        if (!signal.aborted) onChange(uploadedImage);
        reportState({ status: 'idle' });
        return uploadedImage.id;
      } catch (error) {
        pendingId = undefined;
        const message = getErrorMessage(getFieldErrors(error)[0] ?? error, messagesByCode);
        reportState({ status: 'failed', message, retry: uploadInBackground });
        throw error;
      }
    }

    const waitForUpload = () => (pendingId ??= sendImage());

    function uploadInBackground() {
      // `uploadState` already reports the failure.
      waitForUpload().catch(() => undefined);
    }

    onChange({ url: image.uri, waitForUpload });
    uploadInBackground();
  }

  function removeImage() {
    abortControllerRef.current?.abort();
    setUploadState({ status: 'idle' });
    onChange(null);
  }

  return { uploadState, startUpload, removeImage };
}
