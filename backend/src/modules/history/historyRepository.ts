import { HISTORY_PAGE_SIZE, type HistoryParams, type HistoryQuery } from '@tankside/domain/api';
import { and, desc, eq, lt } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { revisions } from '../../db/schema';

/** Reads one row more than a page, newest first. */
export function selectRevisions(
  executor: Executor,
  labId: string,
  { recordType, recordId }: HistoryParams,
  { before }: HistoryQuery,
) {
  return executor
    .select()
    .from(revisions)
    .where(
      and(
        eq(revisions.labId, labId),
        eq(revisions.recordId, recordId),
        eq(revisions.recordType, recordType),
        before === undefined ? undefined : lt(revisions.sequence, Number(before)),
      ),
    )
    .orderBy(desc(revisions.sequence))
    .limit(HISTORY_PAGE_SIZE + 1);
}
