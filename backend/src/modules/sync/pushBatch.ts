import type { PushRequest, PushResponse } from '@tankside/domain/api';
import { splitIntoBatches } from '@tankside/domain/collections';
import type { User } from '@tankside/domain/model';
import { applyBatch, findEntries, formatCursor, listTouchedKeys } from '@tankside/domain/server';

import { createDomainContext } from '../../createDomainContext';
import { mapPipelined } from '../../db/mapPipelined';
import type { ServerContext } from '../../ServerContext';
import { loadBatchData } from './loadBatchData';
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
    const context = { ...createDomainContext(), userId };
    const writtenKeysById = await loadBatchData(writer, changeSets, context.now);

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
