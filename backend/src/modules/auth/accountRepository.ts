import { PASSWORD_RESET_LIFETIME_MINUTES } from '@tankside/domain/api';
import type { User } from '@tankside/domain/model';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Executor } from '../../db/Database';
import { buildExpiry, isUnexpired } from '../../db/expiry';
import { passwordResets, passwords, users } from '../../db/schema';

export interface Account {
  user: User;
  passwordHash: string;
}

/** The columns of a `User`. */
const { sequence: _sequence, ...userColumns } = getTableColumns(users);
export { userColumns };

export function buildUserJoin(table: { labId: AnyPgColumn; userId: AnyPgColumn }) {
  return and(eq(users.labId, table.labId), eq(users.id, table.userId));
}

export async function findAccount(executor: Executor, email: string): Promise<Account | undefined> {
  const [account] = await executor
    .select({ user: userColumns, passwordHash: passwords.passwordHash })
    .from(passwords)
    .innerJoin(users, buildUserJoin(passwords))
    .where(eq(users.email, email));
  return account;
}

/** Locks the user's password until `transaction` ends, and returns its hash. */
export async function lockPassword(
  transaction: Executor,
  userId: string,
): Promise<string | undefined> {
  const [row] = await transaction
    .select()
    .from(passwords)
    .where(eq(passwords.userId, userId))
    .for('update');
  return row?.passwordHash;
}

export async function upsertPassword(
  executor: Executor,
  user: User,
  passwordHash: string,
): Promise<void> {
  await executor
    .insert(passwords)
    .values({ labId: user.labId, userId: user.id, passwordHash })
    .onConflictDoUpdate({ target: passwords.userId, set: { passwordHash } });
}

export async function insertPasswordReset(
  executor: Executor,
  user: User,
  codeHash: string,
): Promise<void> {
  const expiresAt = buildExpiry(PASSWORD_RESET_LIFETIME_MINUTES);
  await executor
    .insert(passwordResets)
    .values({ labId: user.labId, userId: user.id, codeHash, expiresAt });
}

export async function findPasswordResetUser(
  executor: Executor,
  codeHash: string,
): Promise<User | undefined> {
  const [user] = await executor
    .select(userColumns)
    .from(passwordResets)
    .innerJoin(users, buildUserJoin(passwordResets))
    .where(
      and(
        eq(passwordResets.codeHash, codeHash),
        isUnexpired(passwordResets),
        eq(users.active, true),
      ),
    );
  return user;
}

export async function deletePasswordResets(executor: Executor, userId: string): Promise<void> {
  await executor.delete(passwordResets).where(eq(passwordResets.userId, userId));
}
