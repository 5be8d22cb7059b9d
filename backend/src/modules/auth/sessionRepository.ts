import { randomUUID } from 'node:crypto';

import { ACCESS_TOKEN_LIFETIME_MINUTES, REFRESH_TOKEN_LIFETIME_DAYS } from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import { and, eq, inArray, lte, ne } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { buildExpiry, isUnexpired } from '../../db/expiry';
import { sessions, sessionTokens, users } from '../../db/schema';
import { buildUserJoin, userColumns } from './accountRepository';
import { hashToken } from './secrets';

const SESSION_LIFETIME_MINUTES = REFRESH_TOKEN_LIFETIME_DAYS * 24 * 60;

/** Returns the session's ID. */
export async function insertSession(executor: Executor, user: User): Promise<string> {
  const id = randomUUID();
  const expiresAt = buildExpiry(SESSION_LIFETIME_MINUTES);
  await executor.insert(sessions).values({ id, labId: user.labId, userId: user.id, expiresAt });
  return id;
}

/** Also locks the session until `transaction` ends. */
export async function extendSession(transaction: Executor, token: string): Promise<void> {
  await transaction
    .update(sessions)
    .set({ expiresAt: buildExpiry(SESSION_LIFETIME_MINUTES) })
    .where(buildSessionCondition(transaction, token));
}

export async function deleteSession(executor: Executor, token: string): Promise<void> {
  await executor.delete(sessions).where(buildSessionCondition(executor, token));
}

export async function deleteUserSessions(
  executor: Executor,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    );
}

export async function insertTokens(
  executor: Executor,
  sessionId: string,
  generation: number,
  { accessToken, refreshToken }: { accessToken: string; refreshToken: string },
): Promise<void> {
  await executor.insert(sessionTokens).values([
    {
      sessionId,
      generation,
      kind: 'access',
      tokenHash: hashToken(accessToken),
      expiresAt: buildExpiry(ACCESS_TOKEN_LIFETIME_MINUTES),
    },
    {
      sessionId,
      generation,
      kind: 'refresh',
      tokenHash: hashToken(refreshToken),
      expiresAt: buildExpiry(SESSION_LIFETIME_MINUTES),
    },
  ]);
}

/** Deletes the session's refresh tokens up to `generation`, apart from `keptToken`. */
export async function deleteRefreshTokens(
  executor: Executor,
  sessionId: string,
  generation: number,
  keptToken: string,
): Promise<void> {
  await executor
    .delete(sessionTokens)
    .where(
      and(
        eq(sessionTokens.sessionId, sessionId),
        eq(sessionTokens.kind, 'refresh'),
        lte(sessionTokens.generation, generation),
        ne(sessionTokens.tokenHash, hashToken(keptToken)),
      ),
    );
}

export async function findTokenHolder(
  executor: Executor,
  kind: 'access' | 'refresh',
  token: string,
) {
  const [holder] = await executor
    .select({ user: userColumns, sessionId: sessions.id, generation: sessionTokens.generation })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .innerJoin(users, buildUserJoin(sessions))
    .where(
      and(
        eq(sessionTokens.tokenHash, hashToken(token)),
        eq(sessionTokens.kind, kind),
        isUnexpired(sessionTokens),
        eq(users.active, true),
      ),
    );
  return holder;
}

function buildSessionCondition(executor: Executor, token: string) {
  const sessionIds = executor
    .select({ id: sessionTokens.sessionId })
    .from(sessionTokens)
    .where(eq(sessionTokens.tokenHash, hashToken(token)));
  return inArray(sessions.id, sessionIds);
}
