import type { DeviceAdapters, PrintDocument } from '@/device';

/** Renders `document` and opens the share sheet. `baseName` has no extension. */
export async function sharePdf(
  { printer, fileExchange }: DeviceAdapters,
  baseName: string,
  document: PrintDocument,
): Promise<void> {
  const content = await printer.renderPdf(document);
  await fileExchange.shareFile({ name: `${baseName}.pdf`, mimeType: 'application/pdf', content });
}
