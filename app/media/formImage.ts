import { z } from 'zod';

/** An image in a form: stored on the server, or still on the phone while it uploads. */
export type FormImage =
  | { url: string; id: string }
  | { url: string; id?: undefined; waitForUpload: () => Promise<string> };

export const formImageSchema = z.custom<FormImage>().nullable();

/** Returns the initial value of an ImageField for a stored image, whose `url` is `/media/<id>`. */
export function createFormImage(url: string | undefined): FormImage | null {
  const id = url?.split('/')[2];
  return url && id ? { url, id } : null;
}

/**
 * Returns the media id of `image`. It waits for a running upload, repeats a failed one, and rejects
 * if the user leaves the form meanwhile.
 */
export async function resolveMediaId(image: FormImage | null): Promise<string | undefined> {
  if (!image) return undefined;
  return image.id === undefined ? image.waitForUpload() : image.id;
}
