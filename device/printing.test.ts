import { printToFileAsync } from 'expo-print';

import { printing } from './printing';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (...segments) {
    return { create: jest.fn(), toString: () => segments.join('/') };
  },
  File: function (...segments) {
    const uri = segments.join('/');
    return { uri, move: (destination, options) => mockMove(uri, destination.uri, options) };
  },
}));

const request = { html: '<h1>CV</h1>', paperSize: 'a4', fileName: 'CV.pdf' } as const;

it('prints on the requested paper', async () => {
  await printing.createPdf(request);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<h1>CV</h1>', width: 595, height: 842 }),
  );
});

it('replaces an earlier file of the same name', async () => {
  const uri = await printing.createPdf(request);

  expect(uri).toBe('file:///cache/shared/CV.pdf');
  expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/random.pdf', uri, { overwrite: true });
});

it("ignores the phone's font size setting", async () => {
  await printing.createPdf(request);

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});
