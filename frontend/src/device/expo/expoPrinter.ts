import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PrintDocument, Printer } from '../fileAdapters';

/** iOS applies the `margins` option. This stops a WebKit that reads `@page` from adding its own. */
const IOS_MARGIN_RESET = '<style>@page { margin: 0; }</style>';

async function renderPdfFile(document: PrintDocument): Promise<File> {
  const { html, pageWidth, pageHeight, pageMargin } = document;
  const { uri } = await printToFileAsync({
    html: Platform.OS === 'ios' ? html + IOS_MARGIN_RESET : html,
    // Android takes whole points.
    width: Math.round(pageWidth),
    height: Math.round(pageHeight),
    margins: { top: pageMargin, right: pageMargin, bottom: pageMargin, left: pageMargin },
    // Android would otherwise scale the text by the system's font size.
    textZoom: 100,
  });
  return new File(uri);
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoPrinter: Printer = {
  async printDocument(document) {
    // Given HTML, Android would lay it out again for the printer's paper. The file stays in the
    // cache, since Android reads it after `printAsync` resolves.
    const { uri } = await renderPdfFile(document);
    const isLandscape = document.pageWidth > document.pageHeight;
    const orientation = isLandscape ? Orientation.landscape : Orientation.portrait;
    try {
      await printAsync({ uri, orientation });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async renderPdf(document) {
    const file = await renderPdfFile(document);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
