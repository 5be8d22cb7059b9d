import {
  MAX_IMPORT_BYTES,
  type ImportTable,
  type ReadResult,
} from '@tankside/domain/spreadsheetImport';
import type * as SpreadsheetReader from '@tankside/domain/spreadsheetReader';

import type { PickedFile } from '@/device';

/** Android's file providers report a CSV file under any of these types. */
export const IMPORT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function loadReader(): typeof SpreadsheetReader {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate the file format libraries at start-up.
  return require('@tankside/domain/spreadsheetReader');
}

export async function readImportFile(
  file: PickedFile,
): Promise<ReadResult<[ImportTable, ...ImportTable[]]>> {
  if (file.byteCount > MAX_IMPORT_BYTES) return { ok: false, errorCode: 'fileTooLarge' };
  return loadReader().readSpreadsheet(await file.readBytes());
}
