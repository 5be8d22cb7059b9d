import { z } from 'zod';

import { eventSchemas, idSchema, recordSchemas, type Entry } from '../model';
import { changeSetSchema, REJECTION_STATUSES, type RejectionCode } from '../sync';
import { MAX_PULL_PAGE_SIZE, MAX_PULL_TIMEOUT_SECONDS, MAX_PUSH_CHANGE_SET_COUNT } from './limits';

const cursorSchema = z.string().min(1).max(200);

const typedEntrySchemas: z.ZodObject[] = Object.entries({ ...recordSchemas, ...eventSchemas }).map(
  ([type, data]) => z.object({ type: z.literal(type), data }),
);
const entrySchema = z.discriminatedUnion(
  'type',
  typedEntrySchemas as [z.ZodObject, ...z.ZodObject[]],
) as z.ZodType as z.ZodType<Entry>;

/** Parsing reports every fault, which is slow for millions of them. `z.validate` stops at the first. */
const pushedChangeSetSchema = z.preprocess((input, context) => {
  if (!z.validate(changeSetSchema, input))
    context.addIssue(
      'Expected { id, createdAt, records, events }, with a UUID id and { type, data } entries',
    );
  return input;
}, changeSetSchema);

/** `POST /sync/push`. Errors: `payloadTooLarge`, `unknownCursor`. */
export const pushRequestSchema = z.object({
  changeSets: z.array(pushedChangeSetSchema).max(MAX_PUSH_CHANGE_SET_COUNT),
  /** The device's pull cursor. If the server does not know it, nothing is applied. */
  cursor: cursorSchema.optional(),
  /** Leaves the response's `records` empty, for a client that pulls next. */
  omitRecords: z.boolean().optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const pushResultSchema = z.union([
  z.object({ id: idSchema, status: z.literal(200) }),
  z.object({
    id: idSchema,
    status: z.literal([403, 409, 422]),
    code: z.enum(Object.keys(REJECTION_STATUSES) as RejectionCode[]),
    message: z.string(),
  }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  /** In the order of the request. A change set that was accepted earlier gets 200 again. */
  results: z.array(pushResultSchema),
  /** The current version of every row that the batch wrote, or that a rejected change set names. */
  records: z.array(entrySchema),
  /**
   * Present if the request had a cursor, which it replaces. It has the same pull position but also
   * names this push, so the device gets 410 if a restore loses the push before the next pull.
   */
  cursor: cursorSchema.optional(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** `POST /sync/lookup`. It writes nothing. Error: `unknownCursor`. */
export const lookupRequestSchema = z.object({
  changeSetIds: z.array(idSchema).max(MAX_PUSH_CHANGE_SET_COUNT),
  cursor: cursorSchema,
});
export type LookupRequest = z.infer<typeof lookupRequestSchema>;

export const lookupResponseSchema = z.object({
  /** Those of `changeSetIds` that the server has accepted. */
  storedIds: z.array(idSchema),
  /** Replaces the request's cursor, as that of a push does. */
  cursor: cursorSchema,
});
export type LookupResponse = z.infer<typeof lookupResponseSchema>;

/** `GET /sync/pull`. Error: `unknownCursor`. */
export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  /** How long an empty pull waits for a change. */
  timeoutSeconds: z.coerce.number().min(0).max(MAX_PULL_TIMEOUT_SECONDS).default(0),
  pageSize: z.coerce.number().int().min(1).max(MAX_PULL_PAGE_SIZE).default(MAX_PULL_PAGE_SIZE),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

/** It describes the response; parsing a full page with it is slow. */
export const pullResponseSchema = z.object({
  /** Records and events. A row that changes between pages appears again on a later page. */
  records: z.array(entrySchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /**
   * An upper bound of the rows on later pages; 0 on the last. Progress is one minus its ratio to
   * the first page's value.
   */
  remainingCount: z.int().min(0),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
