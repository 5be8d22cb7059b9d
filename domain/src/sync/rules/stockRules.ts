import { isOwnAncestor, isStockInUse, isStrainInUse } from '../../integrity';
import {
  derivedStockFieldsSchema,
  getDefaultStockCode,
  type Stock,
  type Strain,
} from '../../model';
import { canDeleteStock, canEditStock, canManageFacility } from '../../permissions';
import { assertEntryValid, RejectionError } from '../rejections';
import type { Transaction, Write } from '../Transaction';
import { assignCreator, permitManagers, type EntryRule } from './EntryRule';

export const strainRule: EntryRule<Strain> = {
  getAssignedFields: assignCreator,
  isPermitted: permitManagers,
  isInUse: isStrainInUse,
};

/** Returns the fields that a distributed stock always shares with `source`. */
export function getInheritedFields({ strainId, birthDate, femaleParentId, maleParentId }: Stock) {
  return { strainId, birthDate, femaleParentId, maleParentId };
}

function isStockWritePermitted(
  { stored, next }: Write<Stock>,
  { state, author }: Transaction,
): boolean {
  if (canManageFacility(author)) return true;
  if (stored) {
    if (next.deleted !== stored.deleted && !canDeleteStock(state, author, stored)) return false;
    const isProtocolReplaced = stored.protocolId !== null && next.protocolId !== stored.protocolId;
    return (
      canEditStock(author, stored) &&
      !isProtocolReplaced &&
      next.initialCount === stored.initialCount
    );
  }
  const source = state.stock.get(next.sourceStockId);
  if (source) return canEditStock(author, source) && next.protocolId === source.protocolId;
  return next.origin !== 'imported' && next.ownerId === author.id;
}

function validateDistribution({ stored, next }: Write<Stock>, transaction: Transaction): void {
  if (stored) {
    assertEntryValid(
      next.initialCount === stored.initialCount,
      'stock.initialCount of a distributed stock cannot change',
    );
    return;
  }
  assertEntryValid(
    transaction.listWrittenRows('countEvent').filter((event) => event.targetStockId === next.id)
      .length === 1,
    `distributed stock ${next.id} needs one distribute event in its change set`,
  );
}

export const stockRule: EntryRule<Stock> = {
  getAssignedFields({ stored, next }, { state }) {
    const source = state.stock.get(next.sourceStockId);
    return {
      ...derivedStockFieldsSchema.parse(stored ?? {}),
      ...(source && getInheritedFields(source)),
      code: next.code || stored?.code || getDefaultStockCode(next),
    };
  },
  immutableFields: ['origin', 'sourceStockId'],
  isPermitted: isStockWritePermitted,
  listReferences: (stock) => [
    ['strain', stock.strainId],
    ['user', stock.ownerId],
    ['protocol', stock.protocolId],
    ['stock', stock.femaleParentId],
    ['stock', stock.maleParentId],
    ['stock', stock.sourceStockId],
  ],
  isReferenceActive: (stock, type) => type !== 'strain' || stock.status === 'live',
  isInUse: isStockInUse,
  validate(write, transaction) {
    const { next } = write;
    assertEntryValid(
      (next.origin === 'distributed') === (next.sourceStockId !== null),
      'stock.sourceStockId must be set if and only if origin is distributed',
    );
    if (next.origin === 'distributed') validateDistribution(write, transaction);
    if (canCloseCycle(write, transaction) && isOwnAncestor(transaction.state, next)) {
      throw new RejectionError('ancestryCycle', `stock ${next.id} would be its own ancestor`);
    }
  },
};

/** Skips the walk for a new stock whose parents and source are stored and unchanged. */
function canCloseCycle({ stored, next }: Write<Stock>, transaction: Transaction): boolean {
  if (stored)
    return (
      next.femaleParentId !== stored.femaleParentId || next.maleParentId !== stored.maleParentId
    );
  return [next.femaleParentId, next.maleParentId, next.sourceStockId].some(
    (id) => id !== null && !transaction.getStoredRow('stock', id),
  );
}
