import { z } from 'zod';

import {
  assignedIdSchema,
  assignedTimestampSchema,
  nameSchema,
  optionalIdSchema,
  recordFields,
  voidableEventFields,
} from './fields';

export const WATER_PARAMS = [
  'temp',
  'pH',
  'conductivity',
  'ammonia',
  'nitrite',
  'nitrate',
  'DO',
] as const;
export type WaterParam = (typeof WATER_PARAMS)[number];

/** A value above these is a typing error, not a measurement. The minimum is always 0. */
export const MAX_WATER_VALUES: Record<WaterParam, number> = {
  temp: 45,
  pH: 14,
  conductivity: 60_000,
  ammonia: 100,
  nitrite: 100,
  nitrate: 1_000,
  DO: 50,
};

/** The same in every lab and on every device, so a lab has one range per parameter. */
export const PARAM_RANGE_IDS: Record<WaterParam, string> = {
  temp: '7a6e0000-0000-4000-8000-000000000001',
  pH: '7a6e0000-0000-4000-8000-000000000002',
  conductivity: '7a6e0000-0000-4000-8000-000000000003',
  ammonia: '7a6e0000-0000-4000-8000-000000000004',
  nitrite: '7a6e0000-0000-4000-8000-000000000005',
  nitrate: '7a6e0000-0000-4000-8000-000000000006',
  DO: '7a6e0000-0000-4000-8000-000000000007',
};

export const waterSystemSchema = z.object({ ...recordFields, name: nameSchema });
export type WaterSystem = z.infer<typeof waterSystemSchema>;

export const paramRangeSchema = z
  .object({
    ...recordFields,
    id: assignedIdSchema,
    labId: assignedIdSchema,
    param: z.enum(WATER_PARAMS),
    min: z.number().min(0),
    max: z.number().min(0),
  })
  .overwrite((range) => ({ ...range, id: PARAM_RANGE_IDS[range.param] }));
export type ParamRange = z.infer<typeof paramRangeSchema>;

export const waterReadingSchema = z.object({
  ...voidableEventFields,
  /** Exactly one of `rackId` and `waterSystemId` is set. */
  rackId: optionalIdSchema,
  waterSystemId: optionalIdSchema,
  param: z.enum(WATER_PARAMS),
  value: z.number().min(0),
  /** Derived: when the reading was entered. It orders readings with the same `at`. */
  enteredAt: assignedTimestampSchema,
});
export type WaterReading = z.infer<typeof waterReadingSchema>;
