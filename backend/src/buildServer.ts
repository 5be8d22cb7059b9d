import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { ApiError, MAX_JSON_BODY_BYTES } from '@tankside/domain/api';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { Database } from './db/Database';
import type { App } from './http/App';
import { registerAuthentication } from './http/authentication';
import { sendErrorResponse, serializeError } from './http/errorHandling';
import { registerLifecycle } from './http/lifecycle';
import { registerRequestLimits, type RequestLimits } from './http/requestLimits';
import { registerHealthRoute, registerOpenApi } from './http/systemRoutes';
import type { Mailer } from './mail/Mailer';
import { registerAuthRoutes } from './modules/auth/authRoutes';
import { registerFileRoutes } from './modules/files/fileRoutes';
import { registerHistoryRoutes } from './modules/history/historyRoutes';
import { LabStore } from './modules/labs/LabStore';
import { registerInvitationRoutes } from './modules/members/invitationRoutes';
import { registerStatsRoutes } from './modules/stats/statsRoutes';
import { CommitListener } from './modules/sync/CommitListener';
import { registerSyncRoutes } from './modules/sync/syncRoutes';
import type { ServerContext } from './ServerContext';

/** How long a client may take to send a request; enough for the largest file at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;

export interface ServerOptions {
  /** The database must have been migrated. */
  databaseUrl: string;
  mailer?: Mailer;
  /** The address that invitation mails tell new members to enter. */
  publicUrl?: string;
  /** The addresses or subnets, separated by commas, whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
  /** The browser origins that may call the API. The app needs none. */
  corsOrigins?: (string | RegExp)[];
  requestLimits?: RequestLimits;
  logLevel: string;
  /** The default is standard output. */
  logStream?: { write(line: string): void };
}

export async function buildServer(options: ServerOptions): Promise<App> {
  const app = fastify({
    logger: {
      level: options.logLevel,
      stream: options.logStream,
      serializers: { err: serializeError },
    },
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    frameworkErrors: sendErrorResponse,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. Stored rows are not validated again.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError('notFound', `No route matches ${method} ${url}`);
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  if (options.corsOrigins) {
    await app.register(cors, {
      origin: options.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }
  await registerOpenApi(app);

  const database = new Database(options.databaseUrl);
  const context: ServerContext = {
    database,
    labStore: new LabStore(database),
    commitListener: new CommitListener(options.databaseUrl, app.log),
    logger: app.log,
    mailer: options.mailer,
    publicUrl: options.publicUrl,
  };
  registerLifecycle(app, context);
  registerAuthentication(app, context);
  await registerRequestLimits(app, options.requestLimits);
  registerHealthRoute(app, context);
  registerAuthRoutes(app, context);
  registerInvitationRoutes(app, context);
  registerSyncRoutes(app, context);
  registerStatsRoutes(app, context);
  registerHistoryRoutes(app, context);
  registerFileRoutes(app, context);
  return app;
}
