import type { TimeRange } from '@tankside/domain/dates';
import type { Entry } from '@tankside/domain/model';
import { and, gt, gte, inArray, lt } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { selectEntries } from '../labs/entryRepository';

/** Reads the deaths and recounts of a time range that were written or changed after `afterSequence`. */
export function selectPeriodEvents(
  executor: Executor,
  labId: string,
  { start, end }: TimeRange,
  afterSequence: number,
): Promise<Entry[]> {
  return selectEntries(executor, labId, ['healthEvent', 'countEvent'], ({ sequence, kind, at }) =>
    and(
      gt(sequence, afterSequence),
      inArray(kind, ['death', 'recount']),
      gte(at, start),
      lt(at, end),
    ),
  );
}
