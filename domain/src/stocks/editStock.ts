import {
  createChangeSet,
  createFailure,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { computeStockCounts, listStockEvents } from '../counts';
import { isOwnAncestor } from '../integrity';
import { getDefaultStockCode, type Stock } from '../model';
import { canEditStock } from '../permissions';
import { stocksByParentId, stocksBySourceStockId, type LabState } from '../state';
import { getInheritedFields, listChangedFields } from '../sync';
import { findBirthDateError, isStockCodeTaken, type StockFieldErrorCode } from './stockValidation';

type EditableField =
  | 'code'
  | 'strainId'
  | 'birthDate'
  | 'femaleParentId'
  | 'maleParentId'
  | 'ownerId'
  | 'protocolId'
  | 'initialCount'
  | 'genotype'
  | 'notes';

type EditStockInput = { stockId: string } & Partial<Pick<Stock, EditableField>>;

export type EditStockErrorCode =
  | StockFieldErrorCode
  | 'stockNotFound'
  | 'fieldInherited'
  | 'ancestryCycle'
  | 'offspringNotYounger'
  | 'initialCountTooLow';

/** Changes the fields given. To lower `initialCount`, the stock's events must be loaded. */
export function editStock(
  state: LabState,
  { stockId, ...changes }: EditStockInput,
  context: CommandContext,
): CommandResult<EditStockErrorCode> {
  const stored = state.stock.getUndeleted(stockId);
  if (!stored) return createFailure('stockNotFound');
  const edited = { ...stored, ...changes };
  if (edited.code.trim() === '') edited.code = getDefaultStockCode(edited);

  const errorCode = findEditError(state, stored, edited, context);
  if (errorCode) return createFailure(errorCode);
  const { protocolId } = edited;
  const user = state.user.get(context.userId);
  const protocolEdits = listDistributedStocksOnProtocol(state, stored)
    .filter((stock) => user && canEditStock(user, stock))
    .map((stock) => editRecord('stock', stock, { protocolId }));
  return createSuccess([
    createChangeSet(context, { records: [editRecord('stock', stored, edited), ...protocolEdits] }),
  ]);
}

/**
 * Returns the stocks that took their `protocolId` from `source`. A correction applies to them too:
 * left on the wrong protocol, their fish would count on both.
 */
function listDistributedStocksOnProtocol(state: LabState, source: Stock): Stock[] {
  return state.stock
    .findBy(stocksBySourceStockId, source.id)
    .filter((stock) => stock.protocolId === source.protocolId)
    .flatMap((stock) => [stock, ...listDistributedStocksOnProtocol(state, stock)]);
}

/** Checks only what changed, so that a duplicate code from offline work blocks no other edit. */
function findEditError(
  state: LabState,
  stored: Stock,
  edited: Stock,
  context: CommandContext,
): EditStockErrorCode | undefined {
  const changedFields = listChangedFields(stored, edited);
  const hasChanged = (field: EditableField) => changedFields.includes(field);
  const haveParentsChanged = hasChanged('femaleParentId') || hasChanged('maleParentId');

  const inheritedFields = stored.origin === 'distributed' ? getInheritedFields(stored) : {};
  if (changedFields.some((field) => field in inheritedFields)) return 'fieldInherited';
  if (haveParentsChanged && isOwnAncestor(state, edited)) return 'ancestryCycle';
  if (haveParentsChanged || hasChanged('birthDate')) {
    const birthDateError = findBirthDateError(state, edited, context);
    if (birthDateError) return birthDateError;
  }
  if (hasChanged('birthDate') && !isOlderThanOffspring(state, edited)) return 'offspringNotYounger';
  if (hasChanged('code') && isStockCodeTaken(state, edited)) return 'stockCodeTaken';
  if (edited.initialCount < stored.initialCount && hasNegativeCount(state, edited))
    return 'initialCountTooLow';
  return undefined;
}

/** Includes the offspring of the stocks distributed from `stock`, which share its birth date. */
function isOlderThanOffspring(state: LabState, stock: Pick<Stock, 'id' | 'birthDate'>): boolean {
  const { id, birthDate } = stock;
  return (
    state.stock.findBy(stocksByParentId, id).every((child) => child.birthDate > birthDate) &&
    state.stock
      .findBy(stocksBySourceStockId, id)
      .every((sibling) => isOlderThanOffspring(state, { id: sibling.id, birthDate }))
  );
}

function hasNegativeCount(state: LabState, stock: Stock): boolean {
  const { ledger } = computeStockCounts(stock, listStockEvents(state, stock.id));
  return ledger.some((line) => line.countAfter < 0);
}
