import { sumPeriodEvents, type EventAmount } from '@tankside/domain/animalCare';
import type { PeriodTotals } from '@tankside/domain/api';
import { groupBy } from '@tankside/domain/collections';
import type { TimeRange } from '@tankside/domain/dates';
import { sql } from 'drizzle-orm';

import { formatIsoTimestamp } from '../../db/bulkSql';
import type { Executor } from '../../db/Database';
import { countEvents, healthEvents } from '../../db/schema';

/** The unvoided deaths and recounts of one interval. */
export interface IntervalSums {
  total: PeriodTotals;
  byStockId: Map<string, PeriodTotals>;
}

export async function selectIntervalSums(
  executor: Executor,
  labId: string,
  { start, end }: TimeRange,
): Promise<IntervalSums> {
  const isCounted = sql`lab_id = ${labId} AND voided_at IS NULL AND at >= ${start} AND at < ${end}`;
  const { rows } = await executor.execute<EventAmount & { stockId: string }>(sql`
    SELECT
      stock_id AS "stockId",
      kind,
      cause,
      sum(count)::float8 AS count,
      sum(recount_difference)::float8 AS "recountDifference"
    FROM (
      SELECT stock_id, kind, cause, count, 0 AS recount_difference
      FROM ${healthEvents} WHERE kind = 'death' AND ${isCounted}
      UNION ALL
      SELECT stock_id, kind, NULL, 0, recount_difference
      FROM ${countEvents} WHERE kind = 'recount' AND ${isCounted}
    ) AS event
    GROUP BY stock_id, kind, cause`);
  const byStockId = new Map<string, PeriodTotals>();
  for (const [stockId, stockRows] of groupBy(rows, (row) => row.stockId))
    byStockId.set(stockId, sumPeriodEvents(stockRows));
  return { total: sumPeriodEvents(rows), byStockId };
}

/** Returns the earliest `at` of the health and count events written after `afterSequence`, if any. */
export async function selectEarliestEventTime(
  executor: Executor,
  labId: string,
  afterSequence: number,
): Promise<string | undefined> {
  const isWrittenLater = sql`lab_id = ${labId} AND sequence > ${afterSequence}`;
  // Without MATERIALIZED, the planner can walk the whole index of `at` for the minimum.
  const { rows } = await executor.execute<{ at: string | null }>(sql`
    WITH written AS MATERIALIZED (
      SELECT at FROM ${healthEvents} WHERE ${isWrittenLater}
      UNION ALL
      SELECT at FROM ${countEvents} WHERE ${isWrittenLater}
    )
    SELECT ${sql.raw(formatIsoTimestamp('min(at)'))} AS at FROM written`);
  return rows[0]?.at ?? undefined;
}
