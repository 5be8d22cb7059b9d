import { hash, verify } from '@node-rs/argon2';
import type {
  ChangePasswordRequest,
  ConfirmPasswordResetRequest,
  LoginRequest,
  SessionResponse,
} from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import { createAccountError } from '@tankside/domain/server';

import type { Executor } from '../../db/Database';
import { deliverMail } from '../../mail/Mailer';
import { composePasswordResetMail } from '../../mail/messages';
import type { ServerContext } from '../../ServerContext';
import {
  deletePasswordResets,
  findAccount,
  findPasswordResetUser,
  insertPasswordReset,
  lockPassword,
  upsertPassword,
  type Account,
} from './accountRepository';
import { countAttempt, limitFailures, type RateLimit } from './rateLimits';
import { generateCode, hashCode } from './secrets';
import { deleteUserSessions } from './sessionRepository';
import { createSession, type Caller } from './sessionService';

/** The library's defaults are Argon2id with 19 MiB and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export async function signIn(
  { database }: ServerContext,
  request: LoginRequest,
  ipAddress: string,
): Promise<SessionResponse> {
  const account = await verifyPassword(database.executor, request, ipAddress);
  if (!account) throw createAccountError('invalidCredentials');
  if (!account.user.active) throw createAccountError('accountDeactivated');
  return database.runTransaction(async (transaction) => {
    // A session must not outlive a password change that commits during the verification.
    if ((await lockPassword(transaction, account.user.id)) !== account.passwordHash)
      throw createAccountError('invalidCredentials');
    return createSession(transaction, account.user);
  });
}

export async function changePassword(
  { database }: ServerContext,
  { user, sessionId }: Caller,
  { currentPassword, newPassword }: ChangePasswordRequest,
  ipAddress: string,
): Promise<void> {
  const credentials = { email: user.email, password: currentPassword };
  if (!(await verifyPassword(database.executor, credentials, ipAddress)))
    throw createAccountError('wrongPassword');
  const passwordHash = await hashPassword(newPassword);
  await database.runTransaction((transaction) =>
    replacePassword(transaction, user, passwordHash, sessionId),
  );
}

export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { executor } = context.database;
  await countAttempt(executor, [
    ['resetRequestsPerAccount', email],
    ['resetRequestsPerAddress', ipAddress],
  ]);
  const account = await findAccount(executor, email);
  if (!account?.user.active) return;
  const { code, codeHash } = generateCode();
  await insertPasswordReset(executor, account.user, codeHash);
  // Not awaited: the SMTP server's delay would reveal that the account exists.
  void deliverMail(context, composePasswordResetMail(email, code));
}

export async function confirmPasswordReset(
  { database }: ServerContext,
  { code, password }: ConfirmPasswordResetRequest,
  ipAddress: string,
): Promise<SessionResponse> {
  const { executor } = database;
  const codeHash = hashCode(code);
  const user = await limitFailures(executor, [['wrongCodesPerAddress', ipAddress]], () =>
    findPasswordResetUser(executor, codeHash),
  );
  if (!user) throw createAccountError('invalidCode');
  const passwordHash = await hashPassword(password);

  return database.runTransaction(async (transaction) => {
    // Of two concurrent uses of the code, the second waits for the lock and then finds it deleted.
    await lockPassword(transaction, user.id);
    if (!(await findPasswordResetUser(transaction, codeHash)))
      throw createAccountError('invalidCode');
    await replacePassword(transaction, user, passwordHash);
    return createSession(transaction, user);
  });
}

/** Returns the account only if `password` is its password. */
function verifyPassword(
  executor: Executor,
  { email, password }: LoginRequest,
  ipAddress: string,
): Promise<Account | undefined> {
  const limits: RateLimit[] = [
    ['wrongPasswordsPerAccountAndAddress', `${email} ${ipAddress}`],
    ['wrongPasswordsPerAccount', email],
    ['wrongPasswordsPerAddress', ipAddress],
  ];
  return limitFailures(executor, limits, async () => {
    const account = await findAccount(executor, email);
    if (account)
      return (await verify(account.passwordHash, password.normalize())) ? account : undefined;
    // An unknown address takes as long as a wrong password.
    await hashPassword(password);
    return undefined;
  });
}

async function replacePassword(
  transaction: Executor,
  user: User,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await upsertPassword(transaction, user, passwordHash);
  await deletePasswordResets(transaction, user.id);
  await deleteUserSessions(transaction, user.id, keptSessionId);
}
