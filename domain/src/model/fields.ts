import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4_000;
export const MAX_CODE_LENGTH = 40;
export const MAX_FISH_COUNT = 100_000;
const MAX_LIST_LENGTH = 500;
const MAX_VERSION = 2_000_000_000;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
      error: 'Contains a character that cannot be stored',
    });
}

function isYearSupported(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

const YEAR_RANGE_ERROR = { error: 'The year must be between 1970 and 2199' };

export const idSchema = z.guid().toLowerCase();
export const optionalIdSchema = idSchema.nullable().default(null);
export const idListSchema = z.array(idSchema).max(MAX_LIST_LENGTH);

/** A lab or author ID. `applyChangeSet` sets it, so a pushed entry can omit it. */
export const assignedIdSchema = idSchema.default('00000000-0000-0000-0000-000000000000');

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const codeSchema = createTextSchema(MAX_CODE_LENGTH);

export const fishCountSchema = z.int().min(0).max(MAX_FISH_COUNT);
export const positiveFishCountSchema = z.int().min(1).max(MAX_FISH_COUNT);
export const optionalFishCountSchema = fishCountSchema.nullable().default(null);

/** A calendar date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso
  .date({ abort: true })
  .refine(isYearSupported, YEAR_RANGE_ERROR);

/** A timestamp, normalized to `Date.toISOString()` so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine(isYearSupported, YEAR_RANGE_ERROR);

export const optionalTimestampSchema = timestampSchema.nullable().default(null);

/** A timestamp that `applyChangeSet` sets, so a pushed entry can omit it. */
export const assignedTimestampSchema = timestampSchema.default('1970-01-01T00:00:00.000Z');

export const recordFields = {
  id: idSchema,
  version: z.int().min(0).max(MAX_VERSION).default(1),
  deleted: z.boolean().default(false),
  updatedAt: assignedTimestampSchema,
  updatedBy: assignedIdSchema,
};

export const eventFields = {
  id: idSchema,
  at: timestampSchema,
  userId: assignedIdSchema,
};

/** `voidedAt` and `voidedBy` are derived from the `voidEvent` that names the event. */
export const voidableEventFields = {
  ...eventFields,
  voidedAt: optionalTimestampSchema,
  voidedBy: optionalIdSchema,
};
