import { ApiError, hasPdfSignature } from '../api';
import { canManageFacility, canManageMembers, type Actor } from '../permissions';

export function assertManager(user: Actor): void {
  if (!canManageFacility(user))
    throw new ApiError('forbidden', `The role must be manager or admin, got ${user.role}`);
}

export function assertAdmin(user: Actor): void {
  if (!canManageMembers(user))
    throw new ApiError('forbidden', `The role must be admin, got ${user.role}`);
}

export function assertPdf(body: unknown): asserts body is Uint8Array {
  if (!ArrayBuffer.isView(body) || !hasPdfSignature(body as Uint8Array))
    throw new ApiError('notPdf', 'The body must be a PDF file, which starts with %PDF-');
}

export function createFileConflictError(id: string): ApiError {
  return new ApiError('fileConflict', `file ${id} already exists with other content`);
}

export function createFileNotFoundError(id: string): ApiError {
  return new ApiError('notFound', `file ${id} does not exist`);
}
