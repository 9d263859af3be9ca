import { compressImage, type ImagePickerService } from '@/device/imagePicker';

import { getSetting, removeSetting } from './settings';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Both origins open the browser's file chooser. */
export const imagePicker: ImagePickerService = {
  async pickImage() {
    const file = await chooseFile();
    return file ? compressImage(URL.createObjectURL(file)) : null;
  },
  findRecoverableImage() {
    const uri = getSetting('recoverableImage');
    return uri ? { uri } : undefined;
  },
  recoverImage({ uri }) {
    removeSetting('recoverableImage');
    return compressImage(uri);
  },
};
