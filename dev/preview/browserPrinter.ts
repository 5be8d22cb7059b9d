import type { Printer } from '@/device';

import { PRINT_FRAME_ID } from './previewControls';

export const browserPrinter: Printer = {
  /** Prints from a hidden frame, which stays in the page until the next call. */
  async printDocument({ html }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },

  /** A page cannot render a PDF itself, so this calls dev/pdfRenderer. */
  async renderPdf({ html }) {
    const rendererUrl = process.env.EXPO_PUBLIC_PDF_RENDERER_URL;
    if (!rendererUrl) throw new Error('EXPO_PUBLIC_PDF_RENDERER_URL is not set');
    const response = await fetch(rendererUrl, { method: 'POST', body: html });
    if (!response.ok) throw new Error(`The PDF renderer failed: ${await response.text()}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
