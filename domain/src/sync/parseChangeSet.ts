import type { z } from 'zod';

import {
  eventSchemas,
  isEventType,
  isRecordType,
  recordSchemas,
  timestampSchema,
  type Entry,
  type EventType,
  type RecordType,
  type RowByType,
} from '../model';
import { memoizeByObject } from '../state';
import { MAX_CHANGE_SET_ENTRY_COUNT, type ChangeSet, type UnparsedEntry } from './changeSet';
import { assertEntryValid, RejectionError, type Rejection } from './rejections';

export type RecordEdit<Types extends RecordType = RecordType> = {
  [Type in Types]: { type: Type; data: RowByType[Type]; changedFields?: (keyof RowByType[Type])[] };
}[Types];

export interface ParsedChangeSet {
  id: string;
  createdAt: string;
  records: RecordEdit[];
  events: Entry<EventType>[];
}

type ParseResult = { ok: true; changeSet: ParsedChangeSet } | { ok: false; rejection: Rejection };

/**
 * Validates each entry against its schema and fills in the defaults. It is memoized because a change
 * set is parsed to load its events, to apply it, and at each replay while it is pending.
 */
export const parseChangeSet = memoizeByObject((changeSet: ChangeSet): ParseResult => {
  try {
    return { ok: true, changeSet: parseEntries(changeSet) };
  } catch (error) {
    if (error instanceof RejectionError) return { ok: false, rejection: error.rejection };
    throw error;
  }
});

function parseEntries(changeSet: ChangeSet): ParsedChangeSet {
  const entryCount = changeSet.records.length + changeSet.events.length;
  assertEntryValid(
    entryCount <= MAX_CHANGE_SET_ENTRY_COUNT,
    `A change set has at most ${MAX_CHANGE_SET_ENTRY_COUNT} entries, got ${entryCount}`,
  );

  const records = changeSet.records.map(parseRecordEdit);
  const events = changeSet.events.map(parseEvent);
  const distinctIds = new Set([...records, ...events].map((entry) => entry.data.id));
  assertEntryValid(distinctIds.size === entryCount, 'Each entry must have a distinct id');

  return {
    id: changeSet.id,
    createdAt: parseValue(timestampSchema, changeSet.createdAt, 'createdAt'),
    records,
    events,
  };
}

function parseRecordEdit({ type, data, changedFields }: UnparsedEntry, index: number): RecordEdit {
  assertEntryValid(isRecordType(type), `records[${index}].type is not a record type`);
  const row = parseValue<object>(recordSchemas[type], data, type);
  assertEntryValid(
    changedFields?.every((field) => Object.hasOwn(row, field)) ?? true,
    `records[${index}].changedFields names a field that ${type} does not have`,
  );
  return { type, data: row, changedFields } as RecordEdit;
}

function parseEvent({ type, data }: UnparsedEntry, index: number): Entry<EventType> {
  assertEntryValid(isEventType(type), `events[${index}].type is not an event type`);
  return { type, data: parseValue<object>(eventSchemas[type], data, type) } as Entry<EventType>;
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, name: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RejectionError(
    'invalidEntry',
    `${[name, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`,
  );
}
