import type { FilePartService } from '@/device/fileParts';

export const fileParts: FilePartService = {
  createImagePart: async (uri) => (await fetch(uri)).blob(),
};
