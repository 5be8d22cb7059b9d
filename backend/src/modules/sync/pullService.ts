import type { PullQuery, PullResponse } from '@tankside/domain/api';
import { createPullResponse } from '@tankside/domain/server';

import type { ServerContext } from '../../ServerContext';
import { selectHead } from '../labs/commitRepository';
import { findPageEnd, selectEntryRange } from '../labs/entryRepository';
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
    const afterSequence = await resolveCursor(transaction, labId, since, head);
    if (afterSequence === head.sequence) return createPullResponse([], afterSequence, head);

    const canExceedPage = head.sequence - afterSequence > pageSize;
    const pageEnd = canExceedPage
      ? await findPageEnd(transaction, labId, afterSequence, pageSize)
      : undefined;
    const lastSequence = pageEnd ?? head.sequence;
    const records = await selectEntryRange(transaction, labId, afterSequence, lastSequence);
    return createPullResponse(records, lastSequence, head);
  });
}
