import { z } from 'zod';

import { idSchema } from '../model';

export const MAX_CHANGE_SET_ENTRY_COUNT = 1_000;

const unparsedEntrySchema = z.object({
  type: z.string(),
  data: z.unknown(),
  /** For an edit: the fields to write. Without it, every field is written. */
  changedFields: z.array(z.string()).optional(),
});
export type UnparsedEntry = z.infer<typeof unparsedEntrySchema>;

/**
 * The records and events of one user action. This schema checks only the envelope, so that an
 * invalid entry rejects its own change set and not the batch; `parseChangeSet` checks the rest.
 */
export const changeSetSchema = z.object({
  id: idSchema,
  createdAt: z.string(),
  records: z.array(unparsedEntrySchema).default([]),
  events: z.array(unparsedEntrySchema).default([]),
});
export type ChangeSet = z.infer<typeof changeSetSchema>;
