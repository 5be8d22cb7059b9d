import { hash } from 'node:crypto';

import type { User } from '@tankside/domain/model';
import { createFileConflictError, createFileNotFoundError } from '@tankside/domain/server';
import { and, eq, sql } from 'drizzle-orm';

import type { Executor } from '../../db/Database';
import { files } from '../../db/schema';

function buildFileCondition(labId: string, id: string) {
  return and(eq(files.labId, labId), eq(files.id, id));
}

/** Files are immutable: storing one again succeeds only with the same content. */
export async function storeFile(
  executor: Executor,
  user: User,
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  const { labId } = user;
  const content = Buffer.from(bytes);
  const contentHash = hash('sha256', content);
  await executor
    .insert(files)
    .values({ labId, id, content, contentHash, uploadedBy: user.id, uploadedAt: sql`now()` })
    .onConflictDoNothing();
  const [stored] = await executor
    .select({ contentHash: files.contentHash })
    .from(files)
    .where(buildFileCondition(labId, id));
  if (stored?.contentHash !== contentHash) throw createFileConflictError(id);
}

export async function readFile(executor: Executor, labId: string, id: string): Promise<Buffer> {
  const [stored] = await executor
    .select({ content: files.content })
    .from(files)
    .where(buildFileCondition(labId, id));
  if (!stored) throw createFileNotFoundError(id);
  return stored.content;
}

export async function listFileIds(executor: Executor, labId: string): Promise<string[]> {
  const rows = await executor.select({ id: files.id }).from(files).where(eq(files.labId, labId));
  return rows.map(({ id }) => id);
}
