import type { PushRequest, PushResponse } from '@tankside/domain/api';
import { splitIntoBatches } from '@tankside/domain/collections';
import { EVENT_TYPES, isEventType, type User } from '@tankside/domain/model';
import {
  applyBatch,
  findEntries,
  formatCursor,
  listTouchedKeys,
  type EntryKey,
} from '@tankside/domain/server';
import { listRequiredEvents, type RequiredEvents } from '@tankside/domain/sync';

import { createDomainContext } from '../../createDomainContext';
import { mapPipelined } from '../../db/mapPipelined';
import type { ServerContext } from '../../ServerContext';
import { selectWrittenKeys } from '../labs/commitRepository';
import type { CommitWriter } from '../labs/CommitWriter';
import { selectEntriesByIds } from '../labs/entryRepository';
import { resolveCursor } from './resolveCursor';

/** PostgreSQL writes one part of a batch while this process applies the next. */
export const PART_CHANGE_SET_COUNT = 125;

/** Applies and stores `changeSets` in one transaction. */
export async function pushBatch(
  { labStore }: ServerContext,
  { id: userId, labId }: User,
  { changeSets, cursor, omitRecords }: PushRequest,
): Promise<PushResponse> {
  const { result, head } = await labStore.writeLab(labId, async (writer) => {
    const { transaction, version } = writer;
    const pulledSequence = await resolveCursor(transaction, labId, cursor, version.head);
    const changeSetIds = changeSets.map(({ id }) => id);
    const writtenKeysById = await selectWrittenKeys(transaction, labId, changeSetIds);
    const context = { ...createDomainContext(), userId };
    await loadEvents(
      writer,
      listRequiredEvents(version.state, changeSets, context.now),
      listTouchedKeys(changeSets, writtenKeysById),
    );

    const parts = splitIntoBatches(changeSets, PART_CHANGE_SET_COUNT);
    const partResults = await mapPipelined(parts, async (part) => {
      const outcome = applyBatch(writer.version.state, part, writtenKeysById, context);
      for (const { changeSet, writtenKeys } of outcome.acceptedChangeSets)
        writtenKeysById.set(changeSet.id, writtenKeys);
      await writer.writePart(outcome, outcome.state);
      return outcome.results;
    });

    const touchedKeys = omitRecords ? [] : listTouchedKeys(changeSets, writtenKeysById);
    const records = findEntries(writer.version.state, touchedKeys);
    return { results: partResults.flat(), records, pulledSequence };
  });
  return {
    results: result.results,
    records: result.records,
    cursor: cursor && formatCursor({ commitId: head.commitId, sequence: result.pulledSequence }),
  };
}

/** Loads the `required` events, and the stored events that have the ID of an event in `touchedKeys`. */
async function loadEvents(
  writer: CommitWriter,
  required: RequiredEvents,
  touchedKeys: readonly EntryKey[],
): Promise<void> {
  const { transaction, labId } = writer;
  const eventIds = [...touchedKeys, ...required.events]
    .filter(({ type }) => isEventType(type))
    .map(({ id }) => id);
  const eventLists = await Promise.all([
    selectEntriesByIds(
      transaction,
      labId,
      ['healthEvent', 'countEvent'],
      (table) => table.stockId,
      required.stockIds,
    ),
    selectEntriesByIds(transaction, labId, EVENT_TYPES, (table) => table.id, eventIds),
  ]);
  writer.addStoredEvents(eventLists.flat());
}
