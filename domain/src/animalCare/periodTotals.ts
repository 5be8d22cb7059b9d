import type { PeriodTotals } from '../api';
import { DEATH_CAUSES, type CountEvent, type HealthEvent } from '../model';

/** An event, or the sum of events of one kind and cause. */
export type EventAmount =
  Pick<HealthEvent, 'kind' | 'cause' | 'count'> | Pick<CountEvent, 'kind' | 'recountDifference'>;

export function createPeriodTotals(): PeriodTotals {
  return {
    deathCount: 0,
    deathCountsByCause: { foundDead: 0, euthanized: 0, missing: 0 },
    recountDifference: 0,
  };
}

export function addEventToTotals(totals: PeriodTotals, event: EventAmount): void {
  if (event.kind === 'recount') totals.recountDifference += event.recountDifference;
  if (event.kind === 'death') {
    totals.deathCount += event.count;
    totals.deathCountsByCause[event.cause ?? 'foundDead'] += event.count;
  }
}

export function addTotals(target: PeriodTotals, added: PeriodTotals): void {
  target.deathCount += added.deathCount;
  target.recountDifference += added.recountDifference;
  for (const cause of DEATH_CAUSES)
    target.deathCountsByCause[cause] += added.deathCountsByCause[cause];
}

export function sumPeriodEvents(events: readonly EventAmount[]): PeriodTotals {
  const totals = createPeriodTotals();
  events.forEach((event) => addEventToTotals(totals, event));
  return totals;
}

export function sumTotals(parts: readonly PeriodTotals[]): PeriodTotals {
  const totals = createPeriodTotals();
  parts.forEach((part) => addTotals(totals, part));
  return totals;
}
