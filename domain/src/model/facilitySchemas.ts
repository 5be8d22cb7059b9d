import { z } from 'zod';

import {
  assignedIdSchema,
  codeSchema,
  idSchema,
  nameSchema,
  optionalIdSchema,
  recordFields,
  voidableEventFields,
} from './fields';

export const MAX_ROW_COUNT = 20;
export const MAX_COLUMN_COUNT = 30;
export const MAX_COLUMN_SPAN = 4;

const gridCoordinateSchema = z.int().min(0).max(10_000);
export const rowSchema = z.int().min(1).max(MAX_ROW_COUNT);
export const columnSchema = z.int().min(1).max(MAX_COLUMN_COUNT);
export const columnSpanSchema = z.int().min(1).max(MAX_COLUMN_SPAN);
export const volumeSchema = z.number().min(0.01).max(1_000);
export const labelCodeSchema = codeSchema.min(1);

export const roomSchema = z.object({
  ...recordFields,
  labId: assignedIdSchema,
  name: nameSchema,
  gridX: gridCoordinateSchema,
  gridY: gridCoordinateSchema,
});
export type Room = z.infer<typeof roomSchema>;

export const rackSchema = z.object({
  ...recordFields,
  roomId: idSchema,
  name: nameSchema,
  template: z.enum(['generic', 'makerPreset']),
  rows: rowSchema,
  cols: columnSchema,
  posX: gridCoordinateSchema,
  posY: gridCoordinateSchema,
  defaultVolumeL: volumeSchema.default(3.5),
  waterSystemId: optionalIdSchema,
});
export type Rack = z.infer<typeof rackSchema>;

export const tankSchema = z.object({
  ...recordFields,
  /** `rackId`, `row` and `col` are all null for a tank without a position. */
  rackId: idSchema.nullable(),
  row: rowSchema.nullable(),
  col: columnSchema.nullable(),
  columnSpan: columnSpanSchema.default(1),
  labelCode: labelCodeSchema.nullable(),
  volumeL: volumeSchema,
  /** Derived between `empty` and `active`. A retired tank keeps its position fields but no slot. */
  state: z.enum(['empty', 'active', 'quarantine', 'retired']).default('empty'),
  /** Derived. */
  stockId: optionalIdSchema,
});
export type Tank = z.infer<typeof tankSchema>;

/** The signature of one rack in a daily round. */
export const roundEventSchema = z.object({
  ...voidableEventFields,
  rackId: idSchema,
  isFed: z.boolean().default(true),
});
export type RoundEvent = z.infer<typeof roundEventSchema>;
