/** A read or a write failed, or a stored value is damaged. */
export class StorageError extends Error {}

/** A later version of the app wrote the stored data. */
export class NewerFormatError extends StorageError {}

/** A rejection handler for clean-up work whose failure loses nothing. */
export function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) throw error;
}

export async function wrapStorageErrors<Value>(operation: () => Promise<Value>): Promise<Value> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof StorageError) throw error;
    throw new StorageError(`Device storage failed: ${String(error)}`, { cause: error });
  }
}

/** Logs a programming error. A storage failure is reported to the user instead. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof StorageError)) console.error(error);
}
