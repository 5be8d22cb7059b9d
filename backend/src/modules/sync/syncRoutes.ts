import {
  lookupRequestSchema,
  lookupResponseSchema,
  MAX_PUSH_BODY_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@tankside/domain/api';

import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { lookUpChangeSets } from './lookupService';
import { pullChanges } from './pullService';
import { pushChangeSets } from './pushService';

export function registerSyncRoutes(app: App, context: ServerContext): void {
  app.post('/sync/push', {
    bodyLimit: MAX_PUSH_BODY_BYTES,
    schema: {
      summary: 'Apply change sets',
      body: pushRequestSchema,
      response: { 200: pushResponseSchema },
    },
    handler: ({ caller, body }) => pushChangeSets(context, caller.user, body),
  });

  app.post('/sync/lookup', {
    schema: {
      summary: 'Tell which change sets have been accepted',
      body: lookupRequestSchema,
      response: { 200: lookupResponseSchema },
    },
    handler: ({ caller, body }) => lookUpChangeSets(context, caller.user.labId, body),
  });

  app.get('/sync/pull', {
    schema: {
      summary: 'Read the rows that changed after a cursor',
      querystring: pullQuerySchema,
      response: { 200: pullResponseSchema },
    },
    handler: ({ caller, query }, reply) => {
      const closeController = new AbortController();
      reply.raw.once('close', () => closeController.abort());
      return pullChanges(context, caller.user.labId, query, closeController.signal);
    },
  });
}
