import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@tankside/domain/api';
import { sql } from 'drizzle-orm';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../package.json';
import type { ServerContext } from '../ServerContext';
import type { App } from './App';
import { PUBLIC_ACCESS } from './authentication';

/** The document describes the routes that are registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tankside lab server', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: (route) => {
      const response = Object.assign({ default: errorResponseSchema }, route.schema?.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true, security: PUBLIC_ACCESS } }, () =>
    app.swagger(),
  );
}

export function registerHealthRoute(app: App, { database }: ServerContext): void {
  app.get('/health', {
    logLevel: 'silent',
    schema: { summary: 'Check that the database answers', security: PUBLIC_ACCESS },
    handler: async () => {
      await database.executor.execute(sql`SELECT 1`);
      return { status: 'ok' };
    },
  });
}
