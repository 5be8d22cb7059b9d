import { ApiError, type PushRequest, type PushResponse } from '@tankside/domain/api';
import type { Entry, User } from '@tankside/domain/model';

import { isDatabaseFailure, isDataError } from '../../db/databaseErrors';
import type { ServerContext } from '../../ServerContext';
import { pushBatch } from './pushBatch';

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
