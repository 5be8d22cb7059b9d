import { z } from 'zod';

import { calendarDateSchema, DEATH_CAUSES, idSchema } from '../model';
import { USAGE_LEVELS } from '../protocols';

/** `GET /stats/protocols`. Both dates are included, and are in the lab's time zone. */
export const protocolStatsQuerySchema = z.object({
  /** The default makes the period 30 days long. */
  from: calendarDateSchema.optional(),
  /** The default is today. */
  to: calendarDateSchema.optional(),
});
export type ProtocolStatsQuery = z.infer<typeof protocolStatsQuerySchema>;

const periodTotalsSchema = z.object({
  deathCount: z.int(),
  deathCountsByCause: z.record(z.enum(DEATH_CAUSES), z.int()),
  /** The net change by recounts; negative if they found fewer fish than were recorded. */
  recountDifference: z.int(),
});
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;

/** `liveCount` is the current number of fish, whatever the period. */
const stockGroupTotalsSchema = periodTotalsSchema.extend({ liveCount: z.int() });

const protocolTotalsSchema = stockGroupTotalsSchema.extend({
  protocolId: idSchema,
  /** Over the protocol's whole life, whatever the period. */
  usedCount: z.int(),
  approvedFishLimit: z.int().nullable(),
  usedPercentage: z.int().nullable(),
  level: z.enum(USAGE_LEVELS),
});

const dateRangeFields = { from: calendarDateSchema, to: calendarDateSchema };

export const protocolStatsSchema = z.object({
  ...dateRangeFields,
  protocols: z.array(protocolTotalsSchema),
  withoutProtocol: stockGroupTotalsSchema,
  total: periodTotalsSchema,
  intervalUnit: z.enum(['week', 'month', 'year']),
  /** `total`, divided by calendar interval. The first and the last can be partial. */
  intervals: z.array(periodTotalsSchema.extend(dateRangeFields)),
});
export type ProtocolStats = z.infer<typeof protocolStatsSchema>;
