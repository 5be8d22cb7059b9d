import {
  sumPeriodEvents,
  type DividedPeriod,
  type EventAmount,
  type PeriodSums,
} from '@tankside/domain/animalCare';
import { sql } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { countEvents, healthEvents, stocks } from '../../db/schema';

type SumRow = EventAmount & { protocolId: string | null; intervalIndex: number };

/** Sums the unvoided deaths and recounts of a period. */
export async function selectPeriodSums(
  executor: Executor,
  labId: string,
  { start, end, intervalStarts }: DividedPeriod,
): Promise<PeriodSums> {
  const isCounted = sql`lab_id = ${labId} AND voided_at IS NULL AND at >= ${start} AND at < ${end}`;
  const { rows } = await executor.execute<SumRow>(sql`
    SELECT
      protocol_id AS "protocolId",
      width_bucket(at, ${sql.param(intervalStarts)}::timestamptz[]) - 1 AS "intervalIndex",
      kind,
      cause,
      sum(count)::float8 AS count,
      sum(recount_difference)::float8 AS "recountDifference"
    FROM (
      SELECT stock_id, at, kind, cause, count, 0 AS recount_difference
      FROM ${healthEvents} WHERE kind = 'death' AND ${isCounted}
      UNION ALL
      SELECT stock_id, at, kind, NULL, 0, recount_difference
      FROM ${countEvents} WHERE kind = 'recount' AND ${isCounted}
    ) AS event
    JOIN ${stocks} ON ${stocks.labId} = ${labId} AND ${stocks.id} = event.stock_id
    GROUP BY "protocolId", "intervalIndex", kind, cause`);
  return {
    byProtocolId: rows.map((row) => [row.protocolId, sumPeriodEvents([row])]),
    byIntervalIndex: rows.map((row) => [row.intervalIndex, sumPeriodEvents([row])]),
  };
}
