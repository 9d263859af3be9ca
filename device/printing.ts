import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getTemporaryDirectory } from './sharing';

/** In points, at 72 per inch. */
const paperDimensions = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

// 15 mm. iOS ignores the document's `@page` margins, and Android ignores these.
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

type PdfRequest = { html: string; paperSize: keyof typeof paperDimensions; fileName: string };

export interface PrintingService {
  /** Prints `html` to a temporary PDF, and returns the file's URI. */
  createPdf: (request: PdfRequest) => Promise<string>;
}

export const printing: PrintingService = {
  async createPdf({ html, paperSize, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      margins,
      // Android otherwise scales the document's text by the phone's font size setting.
      textZoom: 100,
      ...paperDimensions[paperSize],
    });
    const directory = getTemporaryDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
