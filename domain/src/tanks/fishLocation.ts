import { findOpenAssignment } from '../counts';
import type { Stock, TankAssignment } from '../model';
import type { LabState } from '../state';

/**
 * The fish in a tank. With `stockId`, the fish of that stock in `tankId`, or without a tank if it is
 * null. A form passes `stockId`, so that it cannot save against a stock that arrives while it is open.
 */
export interface FishLocation {
  tankId: string | null;
  stockId?: string;
}

interface LocatedFish {
  stock: Stock;
  count: number;
  /** Undefined unless the fish are in a tank. */
  assignment?: TankAssignment;
}

export function findLocatedFish(
  state: LabState,
  { tankId, stockId }: FishLocation,
): LocatedFish | undefined {
  const assignment = tankId === null ? undefined : findOpenAssignment(state, tankId);
  const stock = state.stock.getUndeleted(stockId ?? assignment?.stockId);
  if (!stock) return undefined;
  if (tankId === null) return { stock, count: Math.max(0, stock.unassignedCount) };
  if (assignment?.stockId !== stock.id) return { stock, count: 0 };
  return { stock, count: assignment.count, assignment };
}
