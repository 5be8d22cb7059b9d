import type { Entry, EntryType } from '../model';
import type { LabState } from '../state';
import type { ChangeSet } from './changeSet';
import { deriveInheritedFields } from './derivation/deriveInheritedFields';
import { deriveStockCounts } from './derivation/deriveStockCounts';
import { deriveTransferStates } from './derivation/deriveTransferStates';
import { deriveVoids } from './derivation/deriveVoids';
import { resolveTankConflicts } from './derivation/resolveTankConflicts';
import { parseChangeSet } from './parseChangeSet';
import { assertReferencesExist, restoreReferencedRecords } from './references';
import { RejectionError, type Rejection } from './rejections';
import { entryRules } from './rules';
import { Transaction, type ApplyContext, type EntryWrite } from './Transaction';
import { writeEntries } from './writeEntries';

export interface Acceptance {
  status: 200;
  state: LabState;
  /** Every row that changed, derived ones included. */
  entries: Entry[];
  /** Returns `entries`, each with the row that it replaces. */
  listWrites(): EntryWrite[];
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
  return {
    status: 200,
    state: transaction.state,
    entries: transaction.listWrittenEntries(),
    listWrites: () => transaction.listWrites(),
  };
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
