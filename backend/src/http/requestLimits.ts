import rateLimit from '@fastify/rate-limit';

import { RateLimitError } from '../modules/auth/rateLimits';
import type { App } from './App';

const WINDOW_MS = 60_000;

/** Requests a minute. A device has one session, and sends one sync request at a time. */
const DEFAULT_REQUEST_LIMITS = { perSession: 6_000, perAccount: 30_000 };

export type RequestLimits = typeof DEFAULT_REQUEST_LIMITS;

/**
 * Limits authenticated requests before their body is read. The counters are in this process's
 * memory, so that they cost no query. Call it after `registerAuthentication`.
 */
export async function registerRequestLimits(
  app: App,
  { perSession, perAccount } = DEFAULT_REQUEST_LIMITS,
): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS });
  // A request that its session's limit refuses is not counted against the account's other devices.
  const limiters = [
    app.createRateLimit({ max: perSession, keyGenerator: ({ caller }) => caller.sessionId }),
    app.createRateLimit({ max: perAccount, keyGenerator: ({ caller }) => caller.user.id }),
  ];
  app.addHook('onRequest', async (request) => {
    if (!request.caller) return;
    for (const countRequest of limiters) {
      const result = await countRequest(request);
      if (!result.isAllowed && result.isExceeded)
        throw new RateLimitError(new Date(Date.now() + result.ttl).toISOString());
    }
  });
}
