import { hasPdfSignature, MAX_FILE_BYTES, PDF_MEDIA_TYPE } from '@tankside/domain/api';
import { createFailure } from '@tankside/domain/commands';

import type { FileExchange, PickedFile } from '@/device';
import type { Result } from '@/store';

export const MAX_PDF_SIZE_TEXT = `${MAX_FILE_BYTES / 1024 ** 2} MB`;

export const PICK_PDF_ERROR_MESSAGES = {
  fileTooLarge: `This file is larger than ${MAX_PDF_SIZE_TEXT}. Compress it, or split it into several documents.`,
  notPdf: 'This file is not a PDF. Save it as a PDF first.',
  fileUnreadable: 'This file could not be read. Try again, or choose another file.',
};

/** The value is null if the user cancels. An oversized file is refused without being read. */
export async function pickPdf(
  fileExchange: FileExchange,
): Promise<Result<keyof typeof PICK_PDF_ERROR_MESSAGES, PickedFile | null>> {
  try {
    const file = await fileExchange.pickFile([PDF_MEDIA_TYPE]);
    if (file && file.byteCount > MAX_FILE_BYTES) return createFailure('fileTooLarge');
    if (file && !hasPdfSignature(await file.readBytes())) return createFailure('notPdf');
    return { ok: true, value: file };
  } catch {
    return createFailure('fileUnreadable');
  }
}
