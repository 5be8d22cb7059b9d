import { getISODay, parseISO } from 'date-fns';

import { sortByNumberKey, sortByStringKey } from '../collections';
import { compareStockEvents } from '../counts';
import {
  addCalendarDays,
  getDayStart,
  isInTimeRange,
  type DateRange,
  type TimeRange,
} from '../dates';
import { DEATH_CAUSES, type HealthEvent } from '../model';
import { byStockId, byTankId, byUtcDate, memoizeByObject, type LabState } from '../state';

export const HEALTH_CATEGORIES = [...DEATH_CAUSES, 'sickness'] as const;
export type HealthCategory = (typeof HEALTH_CATEGORIES)[number];

/** Numbers of fish, not of events. */
type HealthTotals = Record<HealthCategory, number>;

/** One category, or the deaths of every cause. */
export type HealthKindFilter = HealthCategory | 'death';

/** Covers any 12 months. */
const MAX_WEEK_COUNT = 54;

interface HealthWeek extends DateRange {
  totals: HealthTotals;
}

export function getHealthCategory({ kind, cause }: HealthEvent): HealthCategory {
  return kind === 'sickness' ? kind : (cause ?? 'foundDead');
}

export function isOfHealthKind(event: HealthEvent, kind: HealthKindFilter): boolean {
  return event.kind === kind || getHealthCategory(event) === kind;
}

type HealthEventTable = Pick<LabState, 'healthEvent'>;

/** A table replaces only the groups that a write changes, so a new event sorts one group again. */
const sortNewestFirst = memoizeByObject((events: readonly HealthEvent[]) =>
  [...events].sort((first, second) => compareStockEvents(second, first)),
);

/** Returns the loaded events, voided ones included, newest first. A null ID is no filter. */
export function listHealthEvents(
  state: HealthEventTable,
  timeRange: TimeRange,
  stockId: string | null = null,
  tankId: string | null = null,
): HealthEvent[] {
  return listCandidateGroups(state, timeRange, stockId, tankId)
    .flatMap(sortNewestFirst)
    .filter(
      (event) => (tankId === null || event.tankId === tankId) && isInTimeRange(event.at, timeRange),
    );
}

/** The groups do not overlap in time, and the newest is first. */
function listCandidateGroups(
  { healthEvent }: HealthEventTable,
  { start, end }: TimeRange,
  stockId: string | null,
  tankId: string | null,
) {
  if (stockId !== null) return [healthEvent.findBy(byStockId, stockId)];
  if (tankId !== null) return [healthEvent.findBy(byTankId, tankId)];
  const firstDate = byUtcDate({ at: start });
  const groups = healthEvent
    .listGroups(byUtcDate)
    .filter(([event]) => event && byUtcDate(event) >= firstDate && byUtcDate(event) < end);
  return sortByStringKey(groups, ([event]) => event?.at ?? '', true);
}

/** Voided events count for nothing, here and in the other sums. */
export function sumHealthEvents(events: readonly HealthEvent[]): HealthTotals {
  const totals = { foundDead: 0, euthanized: 0, missing: 0, sickness: 0 };
  for (const event of events) {
    if (event.voidedAt === null) totals[getHealthCategory(event)] += event.count;
  }
  return totals;
}

export function getDeathTotal(totals: HealthTotals): number {
  return DEATH_CAUSES.reduce((sum, cause) => sum + totals[cause], 0);
}

/**
 * Returns the last `MAX_WEEK_COUNT` weeks of `dateRange`, oldest first. A week starts on Monday and
 * is cut to the range. `events` must be within the range, newest first.
 */
export function sumHealthEventsByWeek(
  events: readonly HealthEvent[],
  dateRange: DateRange,
  timeZone: string,
): HealthWeek[] {
  const weeks: HealthWeek[] = [];
  let { to } = dateRange;
  let endIndex = 0;
  while (to >= dateRange.from && weeks.length < MAX_WEEK_COUNT) {
    const monday = addCalendarDays(to, 1 - getISODay(parseISO(to)));
    const from = monday < dateRange.from ? dateRange.from : monday;
    const weekStart = getDayStart(from, timeZone);
    const startIndex = endIndex;
    while ((events[endIndex]?.at ?? '') >= weekStart) endIndex++;
    weeks.unshift({ from, to, totals: sumHealthEvents(events.slice(startIndex, endIndex)) });
    to = addCalendarDays(monday, -1);
  }
  return weeks;
}

/** Returns the number of dead or sick fish per stock, highest first. */
export function sumHealthEventsByStock(
  events: readonly HealthEvent[],
): { stockId: string; fishCount: number }[] {
  const countsByStockId = new Map<string, number>();
  for (const { stockId, count, voidedAt } of events) {
    if (voidedAt === null)
      countsByStockId.set(stockId, (countsByStockId.get(stockId) ?? 0) + count);
  }
  const totals = Array.from(countsByStockId, ([stockId, fishCount]) => ({ stockId, fishCount }));
  return sortByNumberKey(totals, (total) => total.fishCount, true);
}
