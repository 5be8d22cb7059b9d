import { setImmediate } from 'node:timers/promises';

import { EVENT_TYPES, idSchema, isEventType, type Entry } from '@tankside/domain/model';
import type { EntryKey } from '@tankside/domain/server';
import {
  listRequiredEvents,
  MAX_CHANGE_SET_ENTRY_COUNT,
  type ChangeSet,
} from '@tankside/domain/sync';
import { z } from 'zod';

import { selectWrittenKeys } from '../labs/commitRepository';
import type { CommitWriter } from '../labs/CommitWriter';
import { selectEntriesByIds } from '../labs/entryRepository';

const rowIdSchema = z.object({ id: idSchema });

/**
 * Adds the stored events that `changeSets` need or repeat to the state of `writer`. Returns the
 * written keys of the change sets that an earlier push stored, by change set ID.
 */
export async function loadBatchData(
  writer: CommitWriter,
  changeSets: readonly ChangeSet[],
  now: string,
): Promise<Map<string, EntryKey[]>> {
  const changeSetIds = changeSets.map(({ id }) => id);
  const [writtenKeysById, repeatedEvents, required] = await Promise.all([
    selectWrittenKeys(writer.transaction, writer.labId, changeSetIds),
    selectEvents(writer, changeSets.flatMap(listEventIds)),
    // This parses every change set, while PostgreSQL runs the two statements above.
    setImmediate().then(() => listRequiredEvents(writer.version.state, changeSets, now)),
  ]);

  const namedEventIds = [...required.events, ...[...writtenKeysById.values()].flat()]
    .filter(({ type }) => isEventType(type))
    .map(({ id }) => id);
  const [namedEvents, stockEvents] = await Promise.all([
    selectEvents(writer, namedEventIds),
    selectStockEvents(writer, required.stockIds),
  ]);
  writer.addStoredEvents([...repeatedEvents, ...namedEvents, ...stockEvents]);
  return writtenKeysById;
}

/** Returns the valid IDs of the events, without parsing their other fields. */
function listEventIds({ events }: ChangeSet): string[] {
  if (events.length > MAX_CHANGE_SET_ENTRY_COUNT) return [];
  return events.flatMap(({ data }) => (z.validate(rowIdSchema, data) ? data.id : []));
}

function selectEvents({ transaction, labId }: CommitWriter, eventIds: string[]): Promise<Entry[]> {
  return selectEntriesByIds(transaction, labId, EVENT_TYPES, (table) => table.id, eventIds);
}

function selectStockEvents(
  { transaction, labId }: CommitWriter,
  stockIds: string[],
): Promise<Entry[]> {
  const types = ['healthEvent', 'countEvent'] as const;
  return selectEntriesByIds(transaction, labId, types, (table) => table.stockId, stockIds);
}
