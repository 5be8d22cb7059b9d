import { sortByNumberKey } from '../collections';
import { listLiveStocks } from '../counts';
import { addCalendarDays, countDaysBetween, getTimeRange } from '../dates';
import type { Stock, Strain, Tank, TankAssignment } from '../model';
import { getLab, listUnvoidedEvents, type LabState, type TableIndex } from '../state';
import { getDensityLevel, isPastRetirementAge } from '../stocks';
import type { Warning } from './warnings';

export const REPEATED_DEATH_WINDOW_DAYS = 7;

type RenewalWarning = Extract<Warning, { kind: 'strainDueForRenewal' }>;

function sortOldestFirst<Item extends { ageDays: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => second.ageDays - first.ageDays);
}

export function findRenewalWarnings(state: LabState, today: string): RenewalWarning[] {
  const youngestStocksByStrainId = new Map<string, Stock>();
  for (const stock of listLiveStocks(state)) {
    const youngestStock = youngestStocksByStrainId.get(stock.strainId);
    if (!youngestStock || stock.birthDate > youngestStock.birthDate)
      youngestStocksByStrainId.set(stock.strainId, stock);
  }

  const { strainRenewalAgeDays } = getLab(state);
  const warnings: RenewalWarning[] = [];
  for (const stock of youngestStocksByStrainId.values()) {
    const ageDays = countDaysBetween(stock.birthDate, today);
    const strain = state.strain.get(stock.strainId);
    if (strain && ageDays >= strainRenewalAgeDays)
      warnings.push({
        key: `renewal/${strain.id}`,
        kind: 'strainDueForRenewal',
        strain,
        stock,
        ageDays,
      });
  }
  return sortOldestFirst(warnings);
}

/** Returns the strains whose youngest live stock has reached the lab's renewal age. */
export function listStrainsDueForRenewal(state: LabState, today: string): Strain[] {
  return findRenewalWarnings(state, today).map((warning) => warning.strain);
}

export function findRetirementWarnings(state: LabState, today: string): Warning[] {
  const lab = getLab(state);
  const warnings: Extract<Warning, { kind: 'stockPastRetirement' }>[] = [];
  for (const stock of listLiveStocks(state)) {
    const ageDays = countDaysBetween(stock.birthDate, today);
    if (isPastRetirementAge(lab, ageDays))
      warnings.push({ key: `retirement/${stock.id}`, kind: 'stockPastRetirement', stock, ageDays });
  }
  return sortOldestFirst(warnings);
}

const openAssignments: TableIndex<TankAssignment> = ({ to }) => (to === null ? 'open' : null);

/** The most crowded tank is first. */
export function findDensityWarnings(state: LabState, today: string): Warning[] {
  const lab = getLab(state);
  const warnings: Extract<Warning, { kind: 'overstockedTank' }>[] = [];
  for (const { tankId, stockId, count } of state.tankAssignment.findBy(openAssignments, 'open')) {
    const tank = state.tank.getOrThrow(tankId);
    const fishPerLitre = count / tank.volumeL;
    if (fishPerLitre <= lab.maxAdultsPerLitre) continue;
    const stock = state.stock.getOrThrow(stockId);
    const ageDays = countDaysBetween(stock.birthDate, today);
    if (getDensityLevel(lab, fishPerLitre, ageDays) === 'overstocked')
      warnings.push({
        key: `density/${tankId}`,
        kind: 'overstockedTank',
        tank,
        stock,
        fishCount: count,
      });
  }
  return sortByNumberKey(warnings, ({ tank, fishCount }) => fishCount / tank.volumeL, true);
}

/** Counts only the deaths of the stock that is still in the tank. */
export function findRepeatedDeathWarnings(state: LabState, today: string): Warning[] {
  const { timeZone, repeatedDeathDays } = getLab(state);
  const datesByTank = new Map<Tank, Set<string>>();
  for (let dayIndex = 0; dayIndex < REPEATED_DEATH_WINDOW_DAYS; dayIndex++) {
    const date = addCalendarDays(today, -dayIndex);
    for (const event of listUnvoidedEvents(
      state.healthEvent,
      getTimeRange({ from: date, to: date }, timeZone),
    )) {
      const tank = state.tank.get(event.tankId);
      if (event.cause === 'foundDead' && tank?.stockId === event.stockId)
        datesByTank.set(tank, (datesByTank.get(tank) ?? new Set<string>()).add(date));
    }
  }

  return [...datesByTank].flatMap(([tank, dates]): Warning[] => {
    const stock = state.stock.get(tank.stockId);
    if (!stock || dates.size < repeatedDeathDays) return [];
    return [
      { key: `deaths/${tank.id}`, kind: 'repeatedDeaths', tank, stock, dayCount: dates.size },
    ];
  });
}
