import { z } from 'zod';

import { ApiError, type PullResponse } from '../api';
import { idSchema, type Entry } from '../model';

/** A position in a lab's history. Each written row takes the lab's next sequence number. */
export interface Cursor {
  /**
   * The newest commit (stored batch) that the holder has seen. The server generates it at random: a
   * change set's own ID would become valid again when another device repeats it after a restore.
   */
  commitId: string;
  /** The holder has every row up to this sequence number. */
  sequence: number;
}

const cursorPartsSchema = z.tuple([idSchema, z.coerce.number().int().min(0)]);

export function formatCursor({ commitId, sequence }: Cursor): string {
  return `${commitId}.${sequence}`;
}

export function createUnknownCursorError(): ApiError {
  return new ApiError(
    'unknownCursor',
    'The cursor is unknown: pull from the start, and push the retained change sets again',
  );
}

export function parseCursor(text: string): Cursor {
  const result = cursorPartsSchema.safeParse(text.split('.'));
  if (!result.success) throw createUnknownCursorError();
  const [commitId, sequence] = result.data;
  return { commitId, sequence };
}

/** `records` are the rows up to `lastSequence`, read while the lab was at `head`. */
export function createPullResponse(
  records: Entry[],
  lastSequence: number,
  head: Cursor,
): PullResponse {
  return {
    records,
    cursor: formatCursor({ commitId: head.commitId, sequence: lastSequence }),
    hasMore: lastSequence < head.sequence,
    remainingCount: head.sequence - lastSequence,
  };
}
