import {
  EVENT_TYPES,
  type Entry,
  type EntryType,
  type EventType,
  type RecordType,
  type RowByType,
} from '../model';
import type { ParsedChangeSet, RecordEdit } from './parseChangeSet';
import { assertEntryValid, RejectionError } from './rejections';
import { entryRules } from './rules';
import type { Transaction, Write } from './Transaction';

/** Far above any run of offline edits. It keeps one push from exhausting a record's versions. */
const MAX_VERSION_INCREASE = 1_000_000;

export function writeEntries(transaction: Transaction, { records, events }: ParsedChangeSet): void {
  for (const edit of records) {
    if (edit.type === 'tankAssignment') continue;
    // A second creation of one stock is a duplicate, whether or not its author may edit the first.
    if (events.length > 0) assertVersionNewer(transaction, edit);
    writeRecord(transaction, edit);
    assertEntryValid(
      events.length === 0 || !transaction.getStoredRow(edit.type, edit.data.id),
      `A change set with events cannot edit the existing ${edit.type} ${edit.data.id}`,
    );
  }
  for (const event of events) appendEvent(transaction, event);
}

function assertVersionNewer<Type extends RecordType>(
  transaction: Transaction,
  { type, data }: RecordEdit<Type>,
): void {
  const stored = transaction.getStoredRow(type, data.id);
  if (stored && data.version <= stored.version) {
    throw new RejectionError(
      'staleVersion',
      `${type} ${data.id} is at version ${stored.version}, got ${data.version}`,
    );
  }
}

/** Merges `edit` into the stored record by last-writer-wins. */
function writeRecord<Type extends RecordType>(
  transaction: Transaction,
  edit: RecordEdit<Type>,
): void {
  const { type, data, changedFields } = edit;
  const stored = transaction.getStoredRow(type, data.id);
  if (!stored && changedFields && data.version > 1) {
    throw new RejectionError('missingReference', `The edited ${type} ${data.id} does not exist`);
  }

  const merged = { ...(stored && changedFields ? stored : data) };
  changedFields?.forEach((field) => {
    merged[field] = data[field];
  });
  const next = authorizeWrite(transaction, type, {
    stored,
    next: { ...merged, ...transaction.getUpdateFields(), version: data.version },
  });

  assertVersionNewer(transaction, edit);
  assertEntryValid(
    next.version - (stored?.version ?? 0) <= MAX_VERSION_INCREASE,
    `${type}.version can increase by at most ${MAX_VERSION_INCREASE}, got ${next.version}`,
  );
  for (const field of entryRules[type].immutableFields ?? []) {
    assertEntryValid(
      !stored || next[field] === stored[field],
      `${type}.${String(field)} cannot change`,
    );
  }
  transaction.put(type, next);
}

export function capEventTime(at: string, maxEventTime = at): string {
  return at > maxEventTime ? maxEventTime : at;
}

function appendEvent<Type extends EventType>(
  transaction: Transaction,
  { type, data }: Entry<Type>,
): void {
  const at = capEventTime(data.at, transaction.context.maxEventTime);
  const next = authorizeWrite(transaction, type, {
    stored: undefined,
    next: { ...data, at, userId: transaction.author.id },
  });

  // An assignment takes the ID of its event, so event IDs are unique across types.
  if (
    EVENT_TYPES.some((eventType) => transaction.getStoredRow(eventType, data.id)) ||
    transaction.getStoredRow('tankAssignment', data.id)
  ) {
    throw new RejectionError('duplicateEvent', `event ${data.id} already exists`);
  }
  transaction.put(type, next);
}

/** Returns `write.next` with its assigned fields, if the author may write it. */
function authorizeWrite<Type extends EntryType>(
  transaction: Transaction,
  type: Type,
  write: Write<RowByType[Type]>,
): RowByType[Type] {
  const rule = entryRules[type];
  const next = { ...write.next, ...rule.getAssignedFields?.(write, transaction) };
  if (!rule.isPermitted({ stored: write.stored, next }, transaction)) {
    throw new RejectionError(
      'forbidden',
      `A ${transaction.author.role} may not make this change to ${type} ${next.id}`,
    );
  }
  return next;
}
