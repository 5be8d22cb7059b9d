import type { FileStorage } from '@/device';

import { wrapStorageErrors } from '../storage/errors';

const DOCUMENT_DIRECTORY = 'documents';
const RECEIPT_DIRECTORY = 'documentReceipts';

export function getDocumentPath(fileRef: string): string {
  return `${DOCUMENT_DIRECTORY}/${fileRef}.pdf`;
}

/**
 * The PDF files on the device. A receipt is a marker file which records that a lab's server has a
 * PDF, so a PDF without one still needs uploading. Every failure is a `StorageError`.
 */
export class DocumentFiles {
  constructor(private readonly storage: FileStorage) {}

  readPdf(fileRef: string): Promise<Uint8Array | null> {
    return wrapStorageErrors(() => this.storage.readFile(getDocumentPath(fileRef)));
  }

  writePdf(fileRef: string, bytes: Uint8Array): Promise<void> {
    return wrapStorageErrors(() => this.storage.writeFile(getDocumentPath(fileRef), bytes));
  }

  deletePdf(fileRef: string): Promise<void> {
    return wrapStorageErrors(() => this.storage.deleteFile(getDocumentPath(fileRef)));
  }

  /** Resolves to null if the device does not have the file. */
  getPdfUri(fileRef: string): Promise<string | null> {
    return wrapStorageErrors(() => this.storage.getFileUri(getDocumentPath(fileRef)));
  }

  /** Resolves to the `fileRef` of each receipt. */
  listReceipts(labId: string): Promise<string[]> {
    return wrapStorageErrors(() => this.storage.listFiles(`${RECEIPT_DIRECTORY}/${labId}`));
  }

  writeReceipt(labId: string, fileRef: string): Promise<void> {
    return wrapStorageErrors(() =>
      this.storage.writeFile(getReceiptPath(labId, fileRef), Uint8Array.of(1)),
    );
  }

  deleteReceipt(labId: string, fileRef: string): Promise<void> {
    return wrapStorageErrors(() => this.storage.deleteFile(getReceiptPath(labId, fileRef)));
  }
}

function getReceiptPath(labId: string, fileRef: string): string {
  return `${RECEIPT_DIRECTORY}/${labId}/${fileRef}`;
}
