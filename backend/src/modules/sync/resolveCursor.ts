import { createUnknownCursorError, parseCursor, type Cursor } from '@tankside/domain/server';

import type { Executor } from '../../db/Database';
import { isCursorKnown } from '../labs/commitRepository';

/** Returns the sequence number of a device's cursor, or 0 if it has none. */
export async function resolveCursor(
  transaction: Executor,
  labId: string,
  cursorText: string | undefined,
  head: Cursor,
): Promise<number> {
  if (cursorText === undefined) return 0;
  const cursor = parseCursor(cursorText);
  if (!(await isCursorKnown(transaction, labId, cursor, head))) throw createUnknownCursorError();
  return cursor.sequence;
}
