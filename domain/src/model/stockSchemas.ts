import { z } from 'zod';

import {
  assignedIdSchema,
  calendarDateSchema,
  codeSchema,
  fishCountSchema,
  idSchema,
  nameSchema,
  notesSchema,
  optionalFishCountSchema,
  optionalIdSchema,
  optionalTimestampSchema,
  recordFields,
  shortTextSchema,
  timestampSchema,
} from './fields';

export const MAX_STRAIN_TERM_COUNT = 50;

export const strainTermsSchema = z.array(nameSchema).max(MAX_STRAIN_TERM_COUNT);

export const strainSchema = z.object({
  ...recordFields,
  name: nameSchema,
  alleles: strainTermsSchema.default([]),
  aliases: strainTermsSchema.default([]),
  genotype: notesSchema.default(''),
  description: notesSchema.default(''),
  createdBy: assignedIdSchema,
});
export type Strain = z.infer<typeof strainSchema>;

/** The fields of a stock that are computed from its events. */
export const derivedStockFieldsSchema = z.object({
  /** Negative when concurrent events removed more fish than there were. */
  currentCount: z.int().default(0),
  /** The part of `currentCount` that has no tank. */
  unassignedCount: z.int().default(0),
  status: z.enum(['live', 'archived']).default('live'),
  /** These three cover the stock's health and count events, voided ones included. */
  eventCount: z.int().default(0),
  firstEventAt: optionalTimestampSchema,
  lastEventAt: optionalTimestampSchema,
});

export const stockSchema = z.object({
  ...recordFields,
  /** `applyChangeSet` replaces an empty code with the default code. */
  code: codeSchema.default(''),
  strainId: idSchema,
  ownerId: idSchema,
  birthDate: calendarDateSchema,
  femaleParentId: optionalIdSchema,
  maleParentId: optionalIdSchema,
  origin: z.enum(['existing', 'spawned', 'distributed', 'imported']),
  sourceStockId: optionalIdSchema,
  protocolId: optionalIdSchema,
  initialCount: fishCountSchema,
  genotype: shortTextSchema.default(''),
  notes: notesSchema.default(''),
  ...derivedStockFieldsSchema.shape,
});
export type Stock = z.infer<typeof stockSchema>;

/** The period that a stock occupied a tank. Derived; `id` is that of the event that opened it. */
export const tankAssignmentSchema = z.object({
  ...recordFields,
  stockId: idSchema,
  tankId: idSchema,
  /** Positive while `to` is null. Afterwards 0, or negative if too many fish were removed. */
  count: z.int(),
  femaleCount: optionalFishCountSchema,
  maleCount: optionalFishCountSchema,
  from: timestampSchema,
  to: optionalTimestampSchema,
});
export type TankAssignment = z.infer<typeof tankAssignmentSchema>;
