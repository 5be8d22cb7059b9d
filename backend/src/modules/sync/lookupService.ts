import type { LookupRequest, LookupResponse } from '@tankside/domain/api';
import { formatCursor } from '@tankside/domain/server';

import type { ServerContext } from '../../ServerContext';
import { selectHead, selectWrittenKeys } from '../labs/commitRepository';
import { resolveCursor } from './resolveCursor';

export function lookUpChangeSets(
  { database }: ServerContext,
  labId: string,
  { changeSetIds, cursor }: LookupRequest,
): Promise<LookupResponse> {
  return database.readSnapshot(async (transaction) => {
    const head = await selectHead(transaction, labId);
    const sequence = await resolveCursor(transaction, labId, cursor, head);
    const storedKeys = await selectWrittenKeys(transaction, labId, changeSetIds);
    return {
      storedIds: changeSetIds.filter((id) => storedKeys.has(id)),
      cursor: formatCursor({ ...head, sequence }),
    };
  });
}
