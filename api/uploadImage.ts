import type { LocalImage } from '@/device/imagePicker';
import type { AppThunk } from '@/store/types';

import { sendRequest } from './baseQuery';
import type { UploadedMedia, UploadMediaApiArg } from './generated';

const uploadTimeoutMs = 120_000;

export type ImagePurpose = UploadMediaApiArg['body']['purpose'];

interface UploadOptions {
  image: LocalImage;
  purpose: ImagePurpose;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Uploads `image` to `POST /media`. The dispatched thunk rejects with a `Problem`. */
export function uploadImage({
  image,
  purpose,
  onProgress,
  signal,
}: UploadOptions): AppThunk<Promise<UploadedMedia>> {
  return async (dispatch, getState, device) => {
    const body = new FormData();
    body.append('purpose', purpose);
    body.append('file', await device.fileParts.createImagePart(image.uri));

    const result = await sendRequest<UploadedMedia>(
      {
        url: '/media',
        method: 'POST',
        body,
        // Without this, axios labels the body as URL-encoded, which Android refuses for FormData.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: uploadTimeoutMs,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
      { dispatch, getState, signal },
    );
    if (result.error) throw result.error;
    return result.data;
  };
}
