import type { Stock, Tank, User } from '../model';
import type { LabState } from '../state';

export type Actor = Pick<User, 'id' | 'role'>;

/** Rooms, racks, water systems, ranges, strains, protocols, transfers, import and lab settings. */
export function canManageFacility(user: Actor): boolean {
  return user.role === 'manager' || user.role === 'admin';
}

export function canManageMembers(user: Actor): boolean {
  return user.role === 'admin';
}

function isUserOrManager(user: Actor, userId: string): boolean {
  return user.id === userId || canManageFacility(user);
}

/** Editing, splitting, moving, distributing and handing over. */
export function canEditStock(user: Actor, stock: Pick<Stock, 'ownerId'>): boolean {
  return isUserOrManager(user, stock.ownerId);
}

/** Deleting or restoring a distributed stock moves its fish, so across protocols it needs a manager. */
export function canDeleteStock(state: Pick<LabState, 'stock'>, user: Actor, stock: Stock): boolean {
  const source = state.stock.get(stock.sourceStockId);
  if (source && source.protocolId !== stock.protocolId) return canManageFacility(user);
  return canEditStock(user, stock);
}

/** Moving, resizing, retiring and ending a quarantine. Anyone labels a tank or starts a quarantine. */
export function canEditTank(state: Pick<LabState, 'stock'>, user: Actor, tank: Tank): boolean {
  const stock = state.stock.get(tank.stockId);
  return stock === undefined || canEditStock(user, stock);
}

/** For experiments and crosses. */
export function canEditCreatedRecord(user: Actor, record: { createdBy: string }): boolean {
  return isUserOrManager(user, record.createdBy);
}

export function canVoidEvent(user: Actor, event: { userId: string }): boolean {
  return isUserOrManager(user, event.userId);
}
