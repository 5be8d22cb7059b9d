import { MAX_PULL_TIMEOUT_SECONDS, pullResponseSchema } from '@tankside/domain/api';
import { isEventType, isRecordType, type Entry } from '@tankside/domain/model';
import { z } from 'zod';

import type { ApiClient } from '../api/ApiClient';
import { parseResponse } from '../api/requestErrors';

/** The server has validated each row, and parsing them again would dominate a first sync. */
const pullPageSchema = pullResponseSchema.extend({ records: z.custom<Entry[]>(Array.isArray) });

/** The pages of one pull. After a failed request it continues with the same page. */
export class PagedPull {
  readonly entries: Entry[] = [];
  cursor: string | null;
  hasMore = true;
  /** From 0 to 1. */
  progress = 0;

  constructor(readonly startCursor: string | null) {
    this.cursor = startCursor;
  }

  async fetchPage(
    api: ApiClient,
    accountId: string,
    { signal, shouldWait }: { signal: AbortSignal; shouldWait: boolean },
  ): Promise<void> {
    const params = {
      since: this.cursor ?? undefined,
      timeoutSeconds: shouldWait ? MAX_PULL_TIMEOUT_SECONDS : undefined,
    };
    const body = await api.sendAuthenticatedRequest(accountId, {
      url: '/sync/pull',
      params,
      signal,
    });
    const { records, cursor, hasMore, remainingCount } = parseResponse(pullPageSchema, body);

    for (const entry of records) {
      // A newer server can have types that this version of the app has no table for.
      if (isRecordType(entry.type) || isEventType(entry.type)) this.entries.push(entry);
    }
    this.cursor = cursor;
    this.hasMore = hasMore;
    this.progress = 1 - remainingCount / Math.max(1, this.entries.length + remainingCount);
  }
}
