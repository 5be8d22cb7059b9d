import type { PrintDocument } from '@tankside/domain/exports';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  /** Characters that a file name cannot contain are replaced. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** Files that enter or leave the app through the system's dialogs. */
export interface FileExchange {
  /** Resolves to null if the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves also if the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}

/** The app's own durable files. `path` is relative, with `/` between directories. */
export interface FileStorage {
  /** Resolves to null if the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates the directories. An interrupted write never leaves a partial file at `path`. */
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the names of the files in `directoryPath`; none if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Returns a URI for `PdfViewer`, or null if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
}

export type { PrintDocument };

export interface Printer {
  /** Opens the print dialog. Resolves also if the user cancels. */
  printDocument(document: PrintDocument): Promise<void>;
  renderPdf(document: PrintDocument): Promise<Uint8Array>;
}

export interface PdfViewerProps {
  uri: string;
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}
