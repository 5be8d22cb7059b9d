import { createFailure } from '@tankside/domain/commands';

import { getRequestErrorCode, type RequestErrorCode } from '@/services/api/requestErrors';
import type { Result } from '@/services/result';
import { reportUnexpectedError } from '@/services/storage/errors';

export type StorageResult<Value = void> = Result<'storageFailed', Value>;
export type RequestResult<Value = void> = Result<RequestErrorCode, Value>;

export function createStorageFailure(error: unknown) {
  reportUnexpectedError(error);
  return createFailure('storageFailed');
}

export function getStorageResult<Value>(operation: Promise<Value>): Promise<StorageResult<Value>> {
  return operation.then((value) => ({ ok: true, value }), createStorageFailure);
}

export async function getRequestResult<Value>(
  operation: () => Promise<Value>,
): Promise<RequestResult<Value>> {
  try {
    return { ok: true, value: await operation() };
  } catch (error) {
    return createFailure(getRequestErrorCode(error));
  }
}
