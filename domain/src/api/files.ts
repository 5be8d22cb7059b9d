import { z } from 'zod';

import { idSchema } from '../model';

export const PDF_MEDIA_TYPE = 'application/pdf';

const PDF_SIGNATURE = '%PDF-';

/**
 * `PUT /files/:id`, for managers, takes the bytes as `application/pdf` and answers 204, also when
 * it is repeated. Errors: `notPdf`, `payloadTooLarge`, `fileConflict`.
 *
 * `GET /files/:id` returns the bytes. Error: `notFound`, also while the upload is still pending.
 */
export const fileParamsSchema = z.object({ id: idSchema });

/** `GET /files`. */
export const fileListResponseSchema = z.object({ fileIds: z.array(idSchema) });

export function hasPdfSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE;
}
