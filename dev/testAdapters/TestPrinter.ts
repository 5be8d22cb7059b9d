import type { PrintDocument, Printer } from '@/device';

export class TestPrinter implements Printer {
  readonly printedDocuments: PrintDocument[] = [];
  readonly renderedDocuments: PrintDocument[] = [];

  async printDocument(document: PrintDocument): Promise<void> {
    this.printedDocuments.push(document);
  }

  /** Returns a PDF signature followed by the HTML, so that a test can read what a file holds. */
  async renderPdf(document: PrintDocument): Promise<Uint8Array> {
    this.renderedDocuments.push(document);
    return new TextEncoder().encode(`%PDF-1.7\n${document.html}`);
  }
}
