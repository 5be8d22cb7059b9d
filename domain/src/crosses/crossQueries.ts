import { countDaysBetween } from '../dates';
import type { Cross } from '../model';
import { compareStrings } from '../search';
import { getLab, type LabState, type TableIndex } from '../state';

const UNRETURNED_KEY = 'unreturned';

const unreturnedCrosses: TableIndex<Cross> = (cross) =>
  cross.parentsReturnedAt === null ? UNRETURNED_KEY : null;
const crossesByStockId: TableIndex<Cross> = (cross) => [cross.femaleStockId, cross.maleStockId];

/** Returns `crosses` newest first, in an order that recording an outcome does not change. */
export function sortCrosses(crosses: readonly Cross[]): Cross[] {
  return [...crosses].sort(
    (first, second) =>
      compareStrings(second.setupDate, first.setupDate) || compareStrings(first.id, second.id),
  );
}

/** Returns the crosses that have the stock as a parent, newest first. */
export function listStockCrosses(state: Pick<LabState, 'cross'>, stockId: string): Cross[] {
  return sortCrosses(state.cross.findBy(crossesByStockId, stockId));
}

/** Returns the crosses whose parents are not back in their tanks, in no particular order. */
export function listUnreturnedCrosses(state: Pick<LabState, 'cross'>): readonly Cross[] {
  return state.cross.findBy(unreturnedCrosses, UNRETURNED_KEY);
}

export interface TankRest {
  daysSinceLastCross: number;
  /** Whether at least `lab.crossRestDays` have passed. */
  isRested: boolean;
}

/** Follows `sourceStockId`, since fish that move to a protocol become a new stock in the same tank. */
function findLastCross(state: LabState, tankId: string): Cross | undefined {
  let stock = state.stock.get(state.tank.get(tankId)?.stockId);
  while (stock) {
    const lastCross = listStockCrosses(state, stock.id).find(
      (cross) => cross.femaleTankId === tankId || cross.maleTankId === tankId,
    );
    if (lastCross) return lastCross;
    stock = state.stock.get(stock.sourceStockId);
  }
  return undefined;
}

/** Returns undefined if the fish that are now in the tank have never been crossed from it. */
export function getTankRest(state: LabState, tankId: string, today: string): TankRest | undefined {
  const lastCross = findLastCross(state, tankId);
  if (!lastCross) return undefined;
  const daysSinceLastCross = countDaysBetween(lastCross.setupDate, today);
  return { daysSinceLastCross, isRested: daysSinceLastCross >= getLab(state).crossRestDays };
}

interface SpawningSummary {
  /** Newest first. */
  crosses: Cross[];
  /** The crosses that have an outcome. */
  completedCount: number;
  successCount: number;
  /** Eggs per clutch, over the clutches whose eggs were counted. Null if there is none. */
  meanClutchSize: number | null;
}

export function getSpawningSummary(
  state: Pick<LabState, 'cross'>,
  stockId: string,
): SpawningSummary {
  const crosses = listStockCrosses(state, stockId);
  const eggCounts = crosses.map((cross) => cross.eggCount).filter((count) => count !== null);
  const eggTotal = eggCounts.reduce((sum, count) => sum + count, 0);
  return {
    crosses,
    completedCount: crosses.filter((cross) => cross.outcome !== 'pending').length,
    successCount: crosses.filter((cross) => cross.outcome === 'eggs').length,
    meanClutchSize: eggCounts.length === 0 ? null : eggTotal / eggCounts.length,
  };
}
