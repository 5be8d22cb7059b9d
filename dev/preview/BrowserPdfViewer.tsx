import type { PdfViewerProps } from '@/device';

/** The browser's own viewer, which reports neither pages nor errors. */
export function BrowserPdfViewer({ uri }: PdfViewerProps) {
  return (
    <iframe
      title="PDF document"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
