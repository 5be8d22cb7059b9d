import {
  historyParamsSchema,
  historyQuerySchema,
  historyResponseSchema,
} from '@tankside/domain/api';
import { createHistoryResponse } from '@tankside/domain/server';

import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { selectRevisions } from './historyRepository';

export function registerHistoryRoutes(app: App, { database }: ServerContext): void {
  app.get('/history/:recordType/:recordId', {
    schema: {
      summary: "Read a record's revisions, newest first",
      params: historyParamsSchema,
      querystring: historyQuerySchema,
      response: { 200: historyResponseSchema },
    },
    handler: async ({ caller, params, query }) =>
      createHistoryResponse(
        await selectRevisions(database.executor, caller.user.labId, params, query),
      ),
  });
}
