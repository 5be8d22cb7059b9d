import { ApiError, type PushRequest, type PushResponse } from '@tankside/domain/api';
import { EVENT_TYPES, isEventType, type Entry, type User } from '@tankside/domain/model';
import { applyBatch, formatCursor, listEntryKeys, type EntryKey } from '@tankside/domain/server';
import { listRequiredEvents, type ChangeSet, type RequiredEvents } from '@tankside/domain/sync';

import { buildIdCondition } from '../../db/bulkSql';
import type { Executor } from '../../db/Database';
import { isDatabaseFailure, isDataError } from '../../db/databaseErrors';
import { createDomainContext, type ServerContext } from '../../ServerContext';
import { selectWrittenKeys } from '../labs/commitRepository';
import { selectEntries } from '../labs/entryRepository';
import { addEntries } from '../labs/LabStore';
import { resolveCursor } from './resolveCursor';

export async function pushChangeSets(
  context: ServerContext,
  user: User,
  request: PushRequest,
): Promise<PushResponse> {
  try {
    return await pushBatch(context, user, request);
  } catch (error) {
    if (!isCausedByContent(error)) throw error;
    return pushIndividually(context, user, request);
  }
}

/** Whether repeating the same change sets would fail again, and so block the device's queue. */
function isCausedByContent(error: unknown): boolean {
  return isDatabaseFailure(error) ? isDataError(error) : !(error instanceof ApiError);
}

async function pushIndividually(
  context: ServerContext,
  user: User,
  request: PushRequest,
): Promise<PushResponse> {
  const results: PushResponse['results'] = [];
  const entriesByKey = new Map<string, Entry>();
  let { cursor } = request;
  for (const changeSet of request.changeSets) {
    try {
      const response = await pushBatch(context, user, {
        ...request,
        changeSets: [changeSet],
        cursor,
      });
      results.push(...response.results);
      for (const entry of response.records)
        entriesByKey.set(`${entry.type}/${entry.data.id}`, entry);
      cursor = response.cursor;
    } catch (error) {
      if (!isCausedByContent(error)) throw error;
      const message = `change set ${changeSet.id} cannot be stored`;
      context.logger.error({ err: error }, message);
      results.push({ id: changeSet.id, status: 422, code: 'invalidEntry', message });
    }
  }
  return { results, records: [...entriesByKey.values()], cursor };
}

async function pushBatch(
  { labStore }: ServerContext,
  { id: userId, labId }: User,
  { changeSets, cursor, omitRecords }: PushRequest,
): Promise<PushResponse> {
  const { commit, head } = await labStore.writeLab(labId, async (transaction, lockedVersion) => {
    const pulledSequence = await resolveCursor(transaction, labId, cursor, lockedVersion.head);
    const changeSetIds = changeSets.map(({ id }) => id);
    const storedKeys = await selectWrittenKeys(transaction, labId, changeSetIds);
    const context = { ...createDomainContext(), userId };
    const required = listRequiredEvents(lockedVersion.state, changeSets, context.now);
    const events = await selectRequiredEvents(transaction, labId, required, changeSets, storedKeys);
    const version = addEntries(lockedVersion, events);
    const outcome = applyBatch(version.state, changeSets, storedKeys, context);
    return { ...outcome, version, pulledSequence };
  });
  return {
    results: commit.results,
    records: omitRecords ? [] : commit.touchedEntries,
    cursor: cursor && formatCursor({ commitId: head.commitId, sequence: commit.pulledSequence }),
  };
}

/** Reads the `required` events, and the stored events whose IDs `changeSets` repeat. */
async function selectRequiredEvents(
  transaction: Executor,
  labId: string,
  required: RequiredEvents,
  changeSets: readonly ChangeSet[],
  storedKeys: ReadonlyMap<string, EntryKey[]>,
): Promise<Entry[]> {
  const stockEvents = await selectEntries(
    transaction,
    labId,
    ['healthEvent', 'countEvent'],
    ({ stockId }) => buildIdCondition(stockId, required.stockIds),
  );

  const pushedKeys = changeSets.flatMap(
    (changeSet) => storedKeys.get(changeSet.id) ?? listEntryKeys(changeSet),
  );
  const eventIds = [...pushedKeys, ...required.events]
    .filter(({ type }) => isEventType(type))
    .map(({ id }) => id);
  const namedEvents = await selectEntries(transaction, labId, EVENT_TYPES, ({ id }) =>
    buildIdCondition(id, eventIds),
  );
  return [...stockEvents, ...namedEvents];
}
