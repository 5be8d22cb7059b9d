import {
  MAX_WATER_VALUES,
  timestampSchema,
  WATER_PARAMS,
  type WaterParam,
} from '@tankside/domain/model';
import type { WaterMeasurement } from '@tankside/domain/water';
import { z } from 'zod';

import { createNumberTextSchema, createOptionalNumberTextSchema } from '@/components/form';

import { formatWaterRangeWithUnit } from './waterText';

export function mapWaterParams<Value>(
  getValue: (param: WaterParam) => Value,
): Record<WaterParam, Value> {
  const entries = WATER_PARAMS.map((param) => [param, getValue(param)]);
  return Object.fromEntries(entries) as Record<WaterParam, Value>;
}

/** The message names the unit, since an impossible value is often one in another unit. */
function createValueSchema(param: WaterParam) {
  const max = MAX_WATER_VALUES[param];
  const message = `Enter ${formatWaterRangeWithUnit(param, { min: 0, max })}`;
  return z.number().min(0, message).max(max, message);
}

export const readingSchema = z.object({
  ...mapWaterParams((param) => createOptionalNumberTextSchema(createValueSchema(param))),
  at: timestampSchema.nullable(),
});

export const rangesSchema = z.object(
  mapWaterParams((param) => {
    const boundSchema = createNumberTextSchema(createValueSchema(param));
    return z
      .object({ min: boundSchema, max: boundSchema })
      .refine(({ min, max }) => min <= max, { path: ['max'], error: 'Below the minimum' });
  }),
);

/** Returns the value that `text` would save, or null if it is empty or invalid. */
export function parseReadingText(param: WaterParam, text = ''): number | null {
  return readingSchema.shape[param].safeParse(text).data ?? null;
}

export function listMeasurements(values: Record<WaterParam, number | null>): WaterMeasurement[] {
  return WATER_PARAMS.flatMap((param) => {
    const value = values[param];
    return value === null ? [] : { param, value };
  });
}
