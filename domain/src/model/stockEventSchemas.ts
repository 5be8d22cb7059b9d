import { z } from 'zod';

import {
  idSchema,
  optionalFishCountSchema,
  optionalIdSchema,
  positiveFishCountSchema,
  shortTextSchema,
  voidableEventFields,
} from './fields';

export const DEATH_CAUSES = ['foundDead', 'euthanized', 'missing'] as const;
export type DeathCause = (typeof DEATH_CAUSES)[number];

const stockEventFields = {
  ...voidableEventFields,
  stockId: idSchema,
  /** The tank that the event takes fish from or counts; null for the fish without a tank. */
  tankId: optionalIdSchema,
  /** Derived: the order of arrival among the stock's events. */
  arrivalIndex: z.int().default(0),
};

export const healthEventSchema = z.object({
  ...stockEventFields,
  kind: z.enum(['death', 'sickness']),
  count: positiveFishCountSchema,
  sign: shortTextSchema.default(''),
  /** Null for a sickness. A death without a cause is stored as `foundDead`. */
  cause: z.enum(DEATH_CAUSES).nullable().default(null),
  /** Derived: the rack that the tank was on when the event was stored. */
  rackId: optionalIdSchema,
});
export type HealthEvent = z.infer<typeof healthEventSchema>;

export const countEventSchema = z.object({
  ...stockEventFields,
  /** Only `applyChangeSet` creates `displace`: another stock occupies `tankId`. */
  kind: z.enum(['assign', 'move', 'distribute', 'export', 'recount', 'displace']),
  /** Null takes all the fish of an `assign` or a `move`. */
  count: optionalFishCountSchema,
  femaleCount: optionalFishCountSchema,
  maleCount: optionalFishCountSchema,
  /** The destination of an `assign` or a `move`. */
  targetTankId: optionalIdSchema,
  /** The stock that a `distribute` creates. */
  targetStockId: optionalIdSchema,
  /** The transfer of an `export`. */
  transferId: optionalIdSchema,
  /** Derived: how much a `recount` changed the stock's count. */
  recountDifference: z.int().default(0),
});
export type CountEvent = z.infer<typeof countEventSchema>;

export type StockEvent = HealthEvent | CountEvent;

export function isHealthEvent(event: StockEvent): event is HealthEvent {
  return event.kind === 'death' || event.kind === 'sickness';
}
