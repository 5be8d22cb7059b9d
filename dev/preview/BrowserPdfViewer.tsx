import { useEffect } from 'react';

import type { PdfViewerProps } from '@/device';

import { PDF_ERROR_EVENT_TYPE } from './previewControls';

/** The browser's own viewer, which reports neither pages nor errors: a test raises the error. */
export function BrowserPdfViewer({ uri, onError }: PdfViewerProps) {
  useEffect(() => {
    addEventListener(PDF_ERROR_EVENT_TYPE, onError);
    return () => removeEventListener(PDF_ERROR_EVENT_TYPE, onError);
  }, [onError]);

  return (
    <iframe
      title="PDF document"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
