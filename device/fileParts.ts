export interface FilePartService {
  /** Returns the `FormData` value for the JPEG or PNG file at `uri`. */
  createImagePart: (uri: string) => Promise<Blob>;
}

export const fileParts: FilePartService = {
  // React Native streams a `{uri, name, type}` part from disk; the DOM's types know only Blob.
  async createImagePart(uri) {
    const format = uri.endsWith('.png')
      ? { name: 'image.png', type: 'image/png' }
      : { name: 'image.jpg', type: 'image/jpeg' };
    return { uri, ...format } as unknown as Blob;
  },
};
