/** Returns the URL of the 400 px copy of the uploaded image at `url`. */
export function getThumbnailUrl(url: string): string {
  return `${url}/thumbnail`;
}
