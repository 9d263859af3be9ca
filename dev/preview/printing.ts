import type { PrintingService } from '@/device/printing';

import { setSetting } from './settings';

/** A page cannot write a PDF, so this records the request and returns the HTML as a blob URL. */
export const printing: PrintingService = {
  async createPdf(request) {
    setSetting('printed', JSON.stringify(request));
    return URL.createObjectURL(new Blob([request.html], { type: 'text/html' }));
  },
};
