/** Returns the URL of the 400 px copy of the uploaded image at `url`. */
export function getThumbnailUrl(url: string): string {
  return `${url}/thumbnail`;
}

/** Returns the URL that the server reports for the stored image `mediaId`. */
export function getImageUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}
