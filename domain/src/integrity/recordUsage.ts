import { listStockEvents } from '../counts';
import {
  racksByRoomId,
  stocksByParentId,
  stocksByProtocolId,
  stocksByStrainId,
  type LabState,
} from '../state';

export function isRoomInUse(state: LabState, roomId: string): boolean {
  return state.rack.findBy(racksByRoomId, roomId).length > 0;
}

export function isStrainInUse(state: LabState, strainId: string): boolean {
  return state.stock.findBy(stocksByStrainId, strainId).some((stock) => stock.status === 'live');
}

/** Archived stocks count, since they are part of the protocol's usage. */
export function isProtocolInUse(state: LabState, protocolId: string): boolean {
  return (
    state.stock.findBy(stocksByProtocolId, protocolId).length > 0 ||
    state.experiment.getAll().some((experiment) => experiment.protocolId === protocolId)
  );
}

/**
 * Whether the stock has offspring, a cross, an experiment, a pending export, or an unvoided event
 * other than its assignment to tanks. The stock's events must be loaded.
 */
export function isStockInUse(state: LabState, stockId: string): boolean {
  return (
    listStockEvents(state, stockId).some(
      (event) => event.voidedAt === null && event.kind !== 'assign' && event.kind !== 'displace',
    ) ||
    state.stock.findBy(stocksByParentId, stockId).length > 0 ||
    state.cross
      .getAll()
      .some((cross) => cross.femaleStockId === stockId || cross.maleStockId === stockId) ||
    state.experiment.getAll().some((experiment) => experiment.stockIds.includes(stockId)) ||
    state.transfer
      .getAll()
      .some((transfer) => transfer.state === 'pending' && transfer.stockIds.includes(stockId))
  );
}

export function hasActiveAdmin(state: Pick<LabState, 'user'>, ignoredUserId?: string): boolean {
  return state.user
    .getAll()
    .some((user) => user.role === 'admin' && user.active && user.id !== ignoredUserId);
}
