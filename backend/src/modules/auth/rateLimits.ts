import { ApiError } from '@tankside/domain/api';
import { and, eq, gte, or, sql } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { buildExpiry, isUnexpired } from '../../db/expiry';
import { rateLimitCounters as counters } from '../../db/schema';

const WINDOW_MINUTES = 15;

/** Per window. The limits per address are high, because a whole lab can share one address. */
export const MAX_ATTEMPT_COUNTS = {
  wrongPasswordsPerAccountAndAddress: 10,
  wrongPasswordsPerAccount: 100,
  wrongPasswordsPerAddress: 500,
  wrongCodesPerAddress: 100,
  resetRequestsPerAccount: 5,
  resetRequestsPerAddress: 100,
  invitationsPerLab: 200,
};

export type RateLimit = [name: keyof typeof MAX_ATTEMPT_COUNTS, subject: string];

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(windowEnd: string) {
    super('rateLimited', `Too many attempts: retry after ${windowEnd}`);
    this.retryAfterSeconds = Math.max(1, Math.ceil((Date.parse(windowEnd) - Date.now()) / 1000));
  }
}

/** Counts an attempt against each limit in turn, and throws at the first that it exceeds. */
export async function countAttempt(
  executor: Executor,
  limits: readonly RateLimit[],
): Promise<void> {
  const isWindowOpen = isUnexpired(counters);
  for (const limit of limits) {
    const [counter] = await executor
      .insert(counters)
      .values({
        key: getCounterKey(limit),
        attemptCount: 1,
        expiresAt: buildExpiry(WINDOW_MINUTES),
      })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          attemptCount: sql`CASE WHEN ${isWindowOpen} THEN ${counters.attemptCount} + 1 ELSE 1 END`,
          expiresAt: sql`CASE WHEN ${isWindowOpen} THEN ${counters.expiresAt} ELSE excluded.expires_at END`,
        },
      })
      .returning();
    if (counter && counter.attemptCount > getMaxAttemptCount(limit))
      throw new RateLimitError(counter.expiresAt);
  }
}

/** Runs `verifySecret`, and counts an attempt only if its result is falsy. */
export async function limitFailures<Result>(
  executor: Executor,
  limits: readonly RateLimit[],
  verifySecret: () => Promise<Result>,
): Promise<Result> {
  await assertBelowLimits(executor, limits);
  const result = await verifySecret();
  // Parallel guesses all pass the first check. The second hides a success among the excess ones.
  await (result ? assertBelowLimits(executor, limits) : countAttempt(executor, limits));
  return result;
}

async function assertBelowLimits(executor: Executor, limits: readonly RateLimit[]): Promise<void> {
  const conditions = limits.map((limit) =>
    and(
      eq(counters.key, getCounterKey(limit)),
      gte(counters.attemptCount, getMaxAttemptCount(limit)),
    ),
  );
  const [fullCounter] = await executor
    .select()
    .from(counters)
    .where(and(isUnexpired(counters), or(...conditions)));
  if (fullCounter) throw new RateLimitError(fullCounter.expiresAt);
}

function getCounterKey([name, subject]: RateLimit): string {
  return `${name} ${subject}`;
}

function getMaxAttemptCount([name]: RateLimit): number {
  return MAX_ATTEMPT_COUNTS[name];
}
