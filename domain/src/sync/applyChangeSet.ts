import type { Entry, EntryType } from '../model';
import type { LabState } from '../state';
import type { ChangeSet } from './changeSet';
import { deriveInheritedFields } from './derivation/deriveInheritedFields';
import { deriveStockCounts } from './derivation/deriveStockCounts';
import { deriveTransferStates } from './derivation/deriveTransferStates';
import { deriveVoids } from './derivation/deriveVoids';
import { resolveTankConflicts } from './derivation/resolveTankConflicts';
import { parseChangeSet, type ParsedChangeSet } from './parseChangeSet';
import { assertReferencesExist, restoreReferencedRecords } from './references';
import { assertEntryValid, RejectionError, type Rejection } from './rejections';
import { entryRules } from './rules';
import { Transaction, type ApplyContext } from './Transaction';
import { appendEvent, assertVersionNewer, writeRecord } from './writeEntries';

export interface Acceptance {
  status: 200;
  state: LabState;
  /** Every row that changed, derived ones included. */
  entries: Entry[];
}

/**
 * Applies all of `changeSet` or none of it. `state` must contain every record of the lab, and the
 * events that `listRequiredEvents` names. It needs closed assignments only of the stocks named there.
 */
export function applyChangeSet(
  state: LabState,
  changeSet: ChangeSet,
  context: ApplyContext,
): Acceptance | Rejection {
  const author = state.user.get(context.userId);
  if (!author?.active) {
    return {
      status: 403,
      code: 'forbidden',
      message: `user ${context.userId} is not an active member`,
    };
  }
  const parseResult = parseChangeSet(changeSet);
  if (!parseResult.ok) return parseResult.rejection;

  const transaction = new Transaction(state, author, context, parseResult.changeSet.createdAt);
  try {
    writeEntries(transaction, parseResult.changeSet);
    assertReferencesExist(transaction);
    transaction.listWrittenEntries().forEach((entry) => validateEntry(transaction, entry));
    deriveFields(transaction);
  } catch (error) {
    if (error instanceof RejectionError) return error.rejection;
    throw error;
  }
  return { status: 200, state: transaction.state, entries: transaction.listWrittenEntries() };
}

function writeEntries(transaction: Transaction, { records, events }: ParsedChangeSet): void {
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

function validateEntry<Type extends EntryType>(
  transaction: Transaction,
  { type, data }: Entry<Type>,
): void {
  const rule = entryRules[type];
  if ('deleted' in data && data.deleted && rule.isInUse?.(transaction.state, data.id)) {
    throw new RejectionError('recordInUse', `${type} ${data.id} is in use and cannot be deleted`);
  }
  rule.validate?.({ stored: transaction.getStoredRow(type, data.id), next: data }, transaction);
}

function deriveFields(transaction: Transaction): void {
  restoreReferencedRecords(transaction);
  deriveTransferStates(transaction);
  deriveVoids(transaction);
  deriveInheritedFields(transaction);
  deriveStockCounts(transaction);
  // The counts can return an archived stock or a retired tank to use, and so its strain or rack.
  restoreReferencedRecords(transaction);
  resolveTankConflicts(transaction);
}
