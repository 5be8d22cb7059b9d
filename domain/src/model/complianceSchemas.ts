import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  eventFields,
  idListSchema,
  idSchema,
  nameSchema,
  notesSchema,
  optionalIdSchema,
  optionalTimestampSchema,
  positiveFishCountSchema,
  recordFields,
  shortTextSchema,
} from './fields';

export const MAX_PROTOCOL_BODY_LENGTH = 50_000;
export const MAX_TRANSFER_LINE_COUNT = 100;

export const approvedFishLimitSchema = z.int().min(1).max(100_000_000);
export const protocolBodySchema = createTextSchema(MAX_PROTOCOL_BODY_LENGTH);

export const protocolSchema = z.object({
  ...recordFields,
  title: nameSchema,
  kind: z.enum(['animalProtocol', 'procedure', 'SOP']),
  approvedFishLimit: approvedFishLimitSchema.nullable().default(null),
  validUntil: calendarDateSchema.nullable().default(null),
  /** Markdown. */
  body: protocolBodySchema.nullable().default(null),
  /** The ID of the PDF file. */
  fileRef: optionalIdSchema,
  fileName: shortTextSchema.default(''),
});
export type Protocol = z.infer<typeof protocolSchema>;

/** One stock of a transfer. For an import it describes the stock that completion creates. */
export const transferLineSchema = z.object({
  /** For an import, allocated with the line, so that two devices create the same stock. */
  stockId: idSchema,
  count: positiveFishCountSchema,
  strainId: optionalIdSchema,
  ownerId: optionalIdSchema,
  protocolId: optionalIdSchema,
  birthDate: calendarDateSchema.nullable().default(null),
  genotype: shortTextSchema.default(''),
});
export type TransferLine = z.infer<typeof transferLineSchema>;

export const transferSchema = z.object({
  ...recordFields,
  direction: z.enum(['import', 'export']),
  institution: nameSchema,
  permitNo: shortTextSchema,
  stockIds: idListSchema,
  fishCount: z.int().min(0).max(100_000_000),
  date: calendarDateSchema,
  lines: z.array(transferLineSchema).max(MAX_TRANSFER_LINE_COUNT).default([]),
  notes: notesSchema.default(''),
  /** `state`, `closedAt` and `closedBy` are derived from the transfer's event. */
  state: z.enum(['pending', 'completed', 'cancelled']).default('pending'),
  closedAt: optionalTimestampSchema,
  closedBy: optionalIdSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

export const transferEventSchema = z.object({
  ...eventFields,
  transferId: idSchema,
  kind: z.enum(['complete', 'cancel']),
});
export type TransferEvent = z.infer<typeof transferEventSchema>;
