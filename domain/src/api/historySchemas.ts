import { z } from 'zod';

import { idSchema, RECORD_TYPES, timestampSchema } from '../model';

/** `GET /history/:recordType/:recordId?before=CURSOR`. An unknown record has no revisions. */
export const historyParamsSchema = z.object({
  recordType: z.enum(RECORD_TYPES),
  recordId: idSchema,
});
export type HistoryParams = z.infer<typeof historyParamsSchema>;

export const historyQuerySchema = z.object({
  /** `nextCursor` of the previous page. */
  before: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const fieldChangeSchema = z.object({ field: z.string(), from: z.unknown(), to: z.unknown() });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const REVISION_ACTIONS = ['created', 'edited', 'deleted', 'restored'] as const;

/** What one change set did to one record. */
const revisionSchema = z.object({
  changeSetId: idSchema,
  userId: idSchema,
  /** When the author made the change; never after `receivedAt`. */
  at: timestampSchema,
  receivedAt: timestampSchema,
  action: z.enum(REVISION_ACTIONS),
  /** Empty for `created`. A stock's counts are left out, since its events explain them. */
  changes: z.array(fieldChangeSchema),
});
export type Revision = z.infer<typeof revisionSchema>;

export const historyResponseSchema = z.object({
  /** Newest first. */
  revisions: z.array(revisionSchema),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
});
export type HistoryResponse = z.infer<typeof historyResponseSchema>;
