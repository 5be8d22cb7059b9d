import { authenticateRequest, type Caller } from '../modules/auth/sessionService';
import type { ServerContext } from '../ServerContext';
import type { App } from './App';

declare module 'fastify' {
  interface FastifyRequest {
    /** Not set on a route with `PUBLIC_ACCESS`. */
    caller: Caller;
  }
}

/** The OpenAPI `security` of a route that needs no access token. */
export const PUBLIC_ACCESS = [];

/** Requires an access token on every other route, before its body is read. */
export function registerAuthentication(app: App, { database }: ServerContext): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.schema?.security?.length === 0) return;
    request.caller = await authenticateRequest(database.executor, request.headers.authorization);
  });
}
