import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoPrinter } from '../expoPrinter';

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const A4_DOCUMENT = {
  html: '<p>Report</p>',
  pageWidth: 595.28,
  pageHeight: 841.89,
  pageMargin: 36,
};
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const renderedFile = new File(Paths.cache, 'rendered.pdf');

function rejectPrint(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  renderedFile.write(PDF_BYTES);
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
});

it('returns the bytes of the rendered PDF', async () => {
  expect(await expoPrinter.renderPdf(A4_DOCUMENT)).toEqual(PDF_BYTES);
});

it('deletes the rendered file after reading it', async () => {
  await expoPrinter.renderPdf(A4_DOCUMENT);

  expect(renderedFile.exists).toBe(false);
});

it('passes the page size in whole points, with its margins', async () => {
  await expoPrinter.renderPdf(A4_DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('resets the CSS page margin only on iOS', async () => {
  const expectedHtml = {
    ios: '<p>Report</p><style>@page { margin: 0; }</style>',
    android: '<p>Report</p>',
  };

  await expoPrinter.renderPdf(A4_DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0].html).toBe(expectedHtml[Platform.OS]);
});

it.each([
  { pageWidth: 595, pageHeight: 842, orientation: 'portrait' },
  { pageWidth: 842, pageHeight: 595, orientation: 'landscape' },
])('prints the rendered PDF in $orientation', async ({ orientation, ...pageSize }) => {
  await expoPrinter.printDocument({ ...A4_DOCUMENT, ...pageSize });

  expect(printAsync).toHaveBeenLastCalledWith({ uri: renderedFile.uri, orientation });
});

it('resolves when the user closes the print dialog', async () => {
  rejectPrint('ERR_PRINT_INCOMPLETE');

  await expect(expoPrinter.printDocument(A4_DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrint('ERR_PRINTING_JOB_FAILED');

  await expect(expoPrinter.printDocument(A4_DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
