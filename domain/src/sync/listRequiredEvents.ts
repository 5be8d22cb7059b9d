import { groupBy } from '../collections';
import { areStockEventsLoaded, canResumeFold } from '../counts';
import type { Entry, VoidableEventType } from '../model';
import type { LabState } from '../state';
import type { ChangeSet } from './changeSet';
import { parseChangeSet } from './parseChangeSet';
import { listReferences } from './references';
import { capEventTime } from './writeEntries';

export interface RequiredEvents {
  /** The stocks whose health and count events must all be loaded. */
  stockIds: string[];
  /** The events without a stock that are being voided. */
  events: { type: VoidableEventType; id: string; at: string }[];
}

/**
 * Returns the events that `state` lacks for applying `changeSets` in order. `maxEventTime` must be
 * that of the `ApplyContext`.
 */
export function listRequiredEvents(
  state: LabState,
  changeSets: readonly ChangeSet[],
  maxEventTime?: string,
): RequiredEvents {
  const entries = changeSets.flatMap((changeSet): Entry[] => {
    const result = parseChangeSet(changeSet);
    return result.ok ? [...result.changeSet.records, ...result.changeSet.events] : [];
  });

  const stockIds = new Set<string | null | undefined>(
    listRefoldedStockIds(state, entries, maxEventTime),
  );
  const events: RequiredEvents['events'] = [];
  for (const { type, data } of [...entries, ...listRestorableEntries(state, entries)]) {
    if (type === 'stock') stockIds.add(data.id).add(state.stock.get(data.id)?.sourceStockId);
    if (type === 'countEvent' || type === 'voidEvent') stockIds.add(data.stockId);
    if (type === 'voidEvent' && data.stockId === null && !state[data.eventType].get(data.eventId)) {
      events.push({ type: data.eventType, id: data.eventId, at: data.eventAt });
    }
  }

  const stocks = [...stockIds].flatMap((stockId) => state.stock.get(stockId) ?? []);
  return {
    stockIds: stocks
      .filter((stock) => !areStockEventsLoaded(state, stock))
      .map((stock) => stock.id),
    events,
  };
}

/** Returns the stocks whose health events in `entries` cannot resume the stored fold. */
function listRefoldedStockIds(
  state: LabState,
  entries: readonly Entry[],
  maxEventTime?: string,
): string[] {
  const healthEvents = entries
    .filter((entry) => entry.type === 'healthEvent')
    .map(({ data }) => ({ ...data, at: capEventTime(data.at, maxEventTime) }));
  return [...groupBy(healthEvents, (event) => event.stockId)]
    .filter(([stockId, events]) => {
      const stock = state.stock.get(stockId);
      return stock && !canResumeFold(state, stock, events);
    })
    .map(([stockId]) => stockId);
}

/** Returns the deleted records that `entries` reference, directly or through one another. */
function listRestorableEntries(state: LabState, entries: readonly Entry[]): Entry[] {
  const deletedEntries = new Map<string, Entry>();
  const visitEntry = (entry: Entry) => {
    for (const { type, id } of listReferences(entry)) {
      const data = state[type].get(id);
      if (!data?.deleted || deletedEntries.has(id)) continue;
      const deletedEntry = { type, data } as Entry;
      deletedEntries.set(id, deletedEntry);
      visitEntry(deletedEntry);
    }
  };
  for (const entry of entries) {
    visitEntry(entry);
    // An edit with `changedFields` keeps the stored references, whatever its `data` names.
    const stored = state[entry.type].get(entry.data.id);
    if (stored) visitEntry({ type: entry.type, data: stored } as Entry);
  }
  return [...deletedEntries.values()];
}
