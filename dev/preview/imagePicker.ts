import { compressImage, type ImagePickerService } from '@/device/imagePicker';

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
};
