import type { SessionResponse } from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import { createAccountError, parseBearerToken } from '@tankside/domain/server';

import type { Database, Executor } from '../../db/Database';
import { generateToken } from './secrets';
import {
  deleteRefreshTokens,
  extendSession,
  findTokenHolder,
  insertSession,
  insertTokens,
} from './sessionRepository';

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
  const sessionId = await insertSession(transaction, user);
  return issueTokens(transaction, { user, sessionId }, 0);
}

/** `refreshToken` stays valid until one of its successors is used, so a lost response can be retried. */
export function refreshSession(database: Database, refreshToken: string): Promise<SessionResponse> {
  return database.runTransaction(async (transaction) => {
    // First, so that its lock excludes a concurrent refresh or revocation.
    await extendSession(transaction, refreshToken);
    const holder = await findTokenHolder(transaction, 'refresh', refreshToken);
    if (!holder) throw createAccountError('invalidRefreshToken');
    await deleteRefreshTokens(transaction, holder.sessionId, holder.generation, refreshToken);
    return issueTokens(transaction, holder, holder.generation + 1);
  });
}

async function issueTokens(
  transaction: Executor,
  { user, sessionId }: Caller,
  generation: number,
): Promise<SessionResponse> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await insertTokens(transaction, sessionId, generation, tokens);
  return { ...tokens, user };
}
