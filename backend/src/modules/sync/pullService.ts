import type { PullQuery, PullResponse } from '@tankside/domain/api';
import type { Entry } from '@tankside/domain/model';
import { createPullResponse } from '@tankside/domain/server';

import type { ServerContext } from '../../ServerContext';
import { selectHead } from '../labs/commitRepository';
import { selectEntryRange } from '../labs/entryRepository';
import { resolveCursor } from './resolveCursor';

/** `closeSignal` must abort when the response has been sent or the client has disconnected. */
export async function pullChanges(
  context: ServerContext,
  labId: string,
  query: PullQuery,
  closeSignal: AbortSignal,
): Promise<PullResponse> {
  if (query.timeoutSeconds === 0) return readPage(context, labId, query);

  // The wait starts before the first read, so that a commit between the two is not missed.
  const nextCommit = context.commitListener.waitForCommit(
    labId,
    query.timeoutSeconds * 1000,
    closeSignal,
  );
  const page = await readPage(context, labId, query);
  if (page.records.length > 0) return page;
  await nextCommit;
  return closeSignal.aborted ? page : readPage(context, labId, query);
}

function readPage(
  { database }: ServerContext,
  labId: string,
  { since, pageSize }: PullQuery,
): Promise<PullResponse> {
  return database.readSnapshot(async (transaction) => {
    const head = await selectHead(transaction, labId);
    let sequence = await resolveCursor(transaction, labId, since, head);
    const records: Entry[] = [];
    // A rewritten row leaves a gap at its old sequence number, so a range can hold few rows.
    while (sequence < head.sequence && records.length < pageSize / 2) {
      const rangeEnd = Math.min(head.sequence, sequence + pageSize - records.length);
      records.push(...(await selectEntryRange(transaction, labId, sequence, rangeEnd)));
      sequence = rangeEnd;
    }
    return createPullResponse(records, sequence, head);
  });
}
