export interface FilePartService {
  /** Returns the `FormData` value for the JPEG file at `uri`. */
  createImagePart: (uri: string) => Promise<Blob>;
}

export const fileParts: FilePartService = {
  // React Native streams a `{uri, name, type}` part from disk; the DOM's types know only Blob.
  createImagePart: async (uri) =>
    ({ uri, name: 'image.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
