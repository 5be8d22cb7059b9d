import { countDaysBetween } from '../dates';
import { findTankByLabel } from '../integrity';
import type { Cross } from '../model';
import { createSearch } from '../search';
import { memoizeByObject, type LabState, type Table } from '../state';
import { findMatchingStrainIds } from '../strains';
import { listStockCrosses, sortCrosses } from './crossQueries';

/** Larvae go to the nursery at about 5 days. An older clutch is no longer listed as one to raise. */
const MAX_INCUBATION_DAYS = 7;

/** `due` lacks an outcome from an earlier day, or has one while its parents are still out. */
export type CrossStage = 'due' | 'setUpToday' | 'incubating' | 'finished';

/** A clutch is raised once: its stock keeps `offspringStockId` even after it is deleted. */
export function canRaiseClutch(state: Pick<LabState, 'stock'>, cross: Cross): boolean {
  return (
    cross.outcome === 'eggs' &&
    cross.viableEmbryoCount !== 0 &&
    !state.stock.get(cross.offspringStockId)
  );
}

export function getCrossStage(
  state: Pick<LabState, 'stock'>,
  cross: Cross,
  today: string,
): CrossStage {
  if (cross.outcome === 'pending') return cross.setupDate < today ? 'due' : 'setUpToday';
  if (cross.parentsReturnedAt === null) return 'due';
  const isIncubating =
    cross.fertilizationDate !== null &&
    countDaysBetween(cross.fertilizationDate, today) <= MAX_INCUBATION_DAYS &&
    canRaiseClutch(state, cross);
  return isIncubating ? 'incubating' : 'finished';
}

const sortAllCrosses = memoizeByObject((crosses: Table<Cross>) => sortCrosses(crosses.getAll()));

/** Returns the crosses by stage, those that are due first, and newest first within a stage. */
export function listCrosses(
  state: LabState,
  today: string,
  { stockId, createdBy }: { stockId?: string; createdBy?: string } = {},
): { crosses: Cross[]; dueCount: number } {
  const stages: Record<CrossStage, Cross[]> = {
    due: [],
    setUpToday: [],
    incubating: [],
    finished: [],
  };
  const crosses = stockId ? listStockCrosses(state, stockId) : sortAllCrosses(state.cross);
  crosses.forEach((cross) => {
    if (!createdBy || cross.createdBy === createdBy)
      stages[getCrossStage(state, cross, today)].push(cross);
  });
  return {
    crosses: stages.due.concat(stages.setUpToday, stages.incubating, stages.finished),
    dueCount: stages.due.length,
  };
}

/**
 * Returns a search that keeps, in order, the `crosses` whose notes, or a parent's strain, code or
 * tank label, match.
 */
export function createCrossSearch(
  state: LabState,
  crosses: readonly Cross[],
): (query: string) => readonly Cross[] {
  const getStock = (stockId: string) => state.stock.getOrThrow(stockId);
  // The terms come from the stock table too, so they are cached per state, not at module level.
  const search = createSearch<Cross>(({ notes, femaleStockId, maleStockId }) => [
    notes,
    getStock(femaleStockId).code,
    getStock(maleStockId).code,
  ]);

  return (query) => {
    if (query.trim() === '') return crosses;
    const matches = new Set(search(crosses, query));
    const strainIds = findMatchingStrainIds(state, query);
    const tankId = findTankByLabel(state, query)?.id;
    return crosses.filter(
      (cross) =>
        matches.has(cross) ||
        cross.femaleTankId === tankId ||
        cross.maleTankId === tankId ||
        strainIds.has(getStock(cross.femaleStockId).strainId) ||
        strainIds.has(getStock(cross.maleStockId).strainId),
    );
  };
}
