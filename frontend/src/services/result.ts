import type { RejectionCode } from '@tankside/domain/sync';

export type Result<ErrorCode extends string, Value = undefined> =
  { ok: true; value: Value } | { ok: false; errorCode: ErrorCode };

export type SaveErrorCode = RejectionCode | 'changeTooLarge' | 'storageFailed';

export type SaveResult<ErrorCode extends string, Value = undefined> = Result<
  ErrorCode | SaveErrorCode,
  Value
>;
