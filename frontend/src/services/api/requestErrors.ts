import { errorResponseSchema, type ApiErrorCode } from '@tankside/domain/api';
import { isAxiosError } from 'axios';
import type { z } from 'zod';

import { NewerFormatError, StorageError } from '../storage/errors';

export type RequestErrorCode =
  | ApiErrorCode
  /** No response within the timeout, or a gateway could not reach the server. */
  | 'serverUnreachable'
  /** Something answered that is not a lab server, such as a captive portal. */
  | 'unexpectedResponse'
  | 'storageFailed'
  | 'newerFormat';

const GATEWAY_STATUSES = [502, 503, 504];

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Classifies the failure of a request or of storing its result. Logs any other error. */
export function getRequestErrorCode(error: unknown): RequestErrorCode {
  if (error instanceof RequestError) return error.code;
  if (error instanceof NewerFormatError) return 'newerFormat';
  if (error instanceof StorageError) return 'storageFailed';
  if (!isAxiosError(error)) {
    console.error(error);
    return 'unexpectedResponse';
  }
  if (!error.response) return 'serverUnreachable';

  const { data, status } = error.response;
  const body = errorResponseSchema.safeParse(data);
  if (body.success) return body.data.code;
  if (status === 413) return 'payloadTooLarge';
  if (status === 429) return 'rateLimited';
  // The error body of a file download arrives as bytes.
  if (status === 404 && error.config?.responseType === 'arraybuffer') return 'notFound';
  return GATEWAY_STATUSES.includes(status) ? 'serverUnreachable' : 'unexpectedResponse';
}

export function hasResponseStatus(error: unknown, status: number): boolean {
  return isAxiosError(error) && error.response?.status === status;
}

export function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new RequestError('unexpectedResponse', result.error.message);
  return result.data;
}
