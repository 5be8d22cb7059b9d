import { randomUUID } from 'node:crypto';

import {
  ACCESS_TOKEN_LIFETIME_MINUTES,
  REFRESH_TOKEN_LIFETIME_DAYS,
  type SessionResponse,
} from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import { createAccountError, parseBearerToken } from '@tankside/domain/server';
import { and, eq, inArray, lte, ne } from 'drizzle-orm';

import type { Database, Executor } from '../../db/Database';
import { buildExpiry, isUnexpired } from '../../db/expiry';
import { sessions, sessionTokens, users } from '../../db/schema';
import { buildUserJoin, userSelection } from './accountRepository';
import { generateToken, hashToken } from './secrets';

const SESSION_LIFETIME_MINUTES = REFRESH_TOKEN_LIFETIME_DAYS * 24 * 60;

export interface Caller {
  user: User;
  sessionId: string;
}

/** Reads the user on every call, so that a role change or deactivation applies at once. */
export async function authenticateRequest(
  executor: Executor,
  authorization: string | undefined,
): Promise<Caller> {
  const caller = await findTokenHolder(executor, 'access', parseBearerToken(authorization));
  if (!caller) throw createAccountError('unauthorized');
  return caller;
}

export async function createSession(transaction: Executor, user: User): Promise<SessionResponse> {
  const sessionId = randomUUID();
  const expiresAt = buildExpiry(SESSION_LIFETIME_MINUTES);
  await transaction
    .insert(sessions)
    .values({ id: sessionId, labId: user.labId, userId: user.id, expiresAt });
  return issueTokens(transaction, { user, sessionId }, 0);
}

/** `refreshToken` stays valid until one of its successors is used, so a lost response can be retried. */
export function refreshSession(database: Database, refreshToken: string): Promise<SessionResponse> {
  return database.runTransaction(async (transaction) => {
    // The update also locks the session against a concurrent refresh or revocation.
    await transaction
      .update(sessions)
      .set({ expiresAt: buildExpiry(SESSION_LIFETIME_MINUTES) })
      .where(buildSessionCondition(transaction, refreshToken));
    const holder = await findTokenHolder(transaction, 'refresh', refreshToken);
    if (!holder) throw createAccountError('invalidRefreshToken');

    await transaction
      .delete(sessionTokens)
      .where(
        and(
          eq(sessionTokens.sessionId, holder.sessionId),
          eq(sessionTokens.kind, 'refresh'),
          lte(sessionTokens.generation, holder.generation),
          ne(sessionTokens.tokenHash, hashToken(refreshToken)),
        ),
      );
    return issueTokens(transaction, holder, holder.generation + 1);
  });
}

export async function revokeSession(executor: Executor, refreshToken: string): Promise<void> {
  await executor.delete(sessions).where(buildSessionCondition(executor, refreshToken));
}

export async function revokeUserSessions(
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

function buildSessionCondition(executor: Executor, token: string) {
  const sessionIds = executor
    .select({ id: sessionTokens.sessionId })
    .from(sessionTokens)
    .where(eq(sessionTokens.tokenHash, hashToken(token)));
  return inArray(sessions.id, sessionIds);
}

async function findTokenHolder(executor: Executor, kind: 'access' | 'refresh', token: string) {
  const [holder] = await executor
    .select({ user: userSelection, sessionId: sessions.id, generation: sessionTokens.generation })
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

async function issueTokens(
  transaction: Executor,
  { user, sessionId }: Caller,
  generation: number,
): Promise<SessionResponse> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await transaction.insert(sessionTokens).values([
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
  return { accessToken, refreshToken, user };
}
