import type { Invitation } from '@tankside/domain/api';
import { and, desc, eq } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { isUnexpired } from '../../db/expiry';
import { invitations } from '../../db/schema';

export function selectInvitations(executor: Executor, labId: string): Promise<Invitation[]> {
  const { id, email, role, createdAt, expiresAt } = invitations;
  return executor
    .select({ id, email, role, createdAt, expiresAt })
    .from(invitations)
    .where(eq(invitations.labId, labId))
    .orderBy(desc(createdAt));
}

export async function findValidInvitation(executor: Executor, codeHash: string) {
  const [invitation] = await executor
    .select()
    .from(invitations)
    .where(and(eq(invitations.codeHash, codeHash), isUnexpired(invitations)));
  return invitation;
}

/** Replaces the lab's earlier invitation to the same address. */
export async function upsertInvitation(
  executor: Executor,
  row: typeof invitations.$inferInsert,
): Promise<void> {
  await executor
    .insert(invitations)
    .values(row)
    .onConflictDoUpdate({ target: [invitations.labId, invitations.email], set: row });
}

/** Returns whether the invitation existed. */
export async function deleteInvitation(
  executor: Executor,
  labId: string,
  id: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(invitations)
    .where(and(eq(invitations.labId, labId), eq(invitations.id, id)));
  return rowCount === 1;
}
