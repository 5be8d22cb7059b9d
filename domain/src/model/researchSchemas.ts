import { z } from 'zod';

import {
  assignedIdSchema,
  calendarDateSchema,
  idListSchema,
  idSchema,
  nameSchema,
  notesSchema,
  optionalFishCountSchema,
  optionalTimestampSchema,
  recordFields,
  shortTextSchema,
} from './fields';

export const BIO_TOOL_KINDS = ['BAC', 'plasmid', 'antibody', 'other'] as const;

export const bioToolSchema = z.object({
  ...recordFields,
  kind: z.enum(BIO_TOOL_KINDS),
  name: nameSchema,
  location: shortTextSchema.default(''),
  notes: notesSchema.default(''),
  strainIds: idListSchema.default([]),
});
export type BioTool = z.infer<typeof bioToolSchema>;

export const experimentSchema = z.object({
  ...recordFields,
  title: nameSchema,
  stockIds: idListSchema.default([]),
  protocolId: idSchema,
  start: calendarDateSchema,
  notes: notesSchema.default(''),
  createdBy: assignedIdSchema,
});
export type Experiment = z.infer<typeof experimentSchema>;

export const crossSchema = z.object({
  ...recordFields,
  femaleStockId: idSchema,
  maleStockId: idSchema,
  femaleTankId: idSchema,
  maleTankId: idSchema,
  setupDate: calendarDateSchema,
  outcome: z.enum(['pending', 'eggs', 'noEggs']).default('pending'),
  fertilizationDate: calendarDateSchema.nullable().default(null),
  eggCount: optionalFishCountSchema,
  viableEmbryoCount: optionalFishCountSchema,
  parentsReturnedAt: optionalTimestampSchema,
  /** Allocated with the cross, so that two devices raise the clutch as the same stock. */
  offspringStockId: idSchema,
  notes: notesSchema.default(''),
  createdBy: assignedIdSchema,
});
export type Cross = z.infer<typeof crossSchema>;
