import {
  fileListResponseSchema,
  fileParamsSchema,
  MAX_FILE_BYTES,
  PDF_MEDIA_TYPE,
} from '@tankside/domain/api';
import { assertManager, assertPdf } from '@tankside/domain/server';

import { NO_CONTENT_RESPONSE, type App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { listFileIds, readFile, storeFile } from './fileRepository';

export function registerFileRoutes(app: App, { database }: ServerContext): void {
  app.addContentTypeParser(PDF_MEDIA_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.get('/files', {
    schema: { summary: "List the lab's files", response: { 200: fileListResponseSchema } },
    handler: async ({ caller }) => ({
      fileIds: await listFileIds(database.executor, caller.user.labId),
    }),
  });

  app.put('/files/:id', {
    bodyLimit: MAX_FILE_BYTES,
    schema: {
      summary: `Upload a file as ${PDF_MEDIA_TYPE} (managers)`,
      params: fileParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    onRequest: async ({ caller }) => assertManager(caller.user),
    handler: async ({ caller, params, body }, reply) => {
      assertPdf(body);
      await storeFile(database.executor, caller.user, params.id, body);
      return reply.code(204).send(null);
    },
  });

  app.get('/files/:id', {
    compress: false,
    schema: { summary: `Download a file as ${PDF_MEDIA_TYPE}`, params: fileParamsSchema },
    handler: async ({ caller, params }, reply) => {
      const content = await readFile(database.executor, caller.user.labId, params.id);
      return reply.type(PDF_MEDIA_TYPE).send(content);
    },
  });
}
