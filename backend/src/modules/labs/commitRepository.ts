import { randomUUID } from 'node:crypto';

import type { Cursor, EntryKey, LabCommit } from '@tankside/domain/server';
import { and, eq, gte, sql } from 'drizzle-orm';

import { buildBulkInsert, buildIdCondition } from '../../db/bulkSql';
import type { Executor } from '../../db/Database';
import { changeSets, commits, labHeads, revisions } from '../../db/schema';
import { upsertEntries } from './entryRepository';

/** The NOTIFY channel. The payload is the lab's ID. */
export const COMMIT_CHANNEL = 'lab_commits';

export async function insertEmptyHead(transaction: Executor, labId: string): Promise<Cursor> {
  const head = { commitId: randomUUID(), sequence: 0 };
  await transaction.insert(labHeads).values({ labId, ...head });
  return head;
}

export async function selectHead(
  transaction: Executor,
  labId: string,
  { shouldLock = false } = {},
): Promise<Cursor> {
  const query = transaction
    .select({ commitId: labHeads.commitId, sequence: labHeads.sequence })
    .from(labHeads)
    .where(eq(labHeads.labId, labId));
  const [head] = await (shouldLock ? query.for('no key update') : query);
  if (!head) throw new Error(`lab ${labId} does not exist`);
  return head;
}

/** Whether `cursor` lies in the history that leads to `head`. */
export async function isCursorKnown(
  transaction: Executor,
  labId: string,
  cursor: Cursor,
  head: Cursor,
): Promise<boolean> {
  if (cursor.commitId === head.commitId) return cursor.sequence <= head.sequence;
  const commitCount = await transaction.$count(
    commits,
    and(
      eq(commits.labId, labId),
      eq(commits.id, cursor.commitId),
      gte(commits.sequence, cursor.sequence),
    ),
  );
  return commitCount > 0;
}

/** Returns the written keys of those of `changeSetIds` that are stored. */
export async function selectWrittenKeys(
  transaction: Executor,
  labId: string,
  changeSetIds: readonly string[],
): Promise<Map<string, EntryKey[]>> {
  const rows = await transaction
    .select({ id: changeSets.id, writtenKeys: changeSets.writtenKeys })
    .from(changeSets)
    .where(and(eq(changeSets.labId, labId), buildIdCondition(changeSets.id, changeSetIds)));
  return new Map(rows.map(({ id, writtenKeys }) => [id, writtenKeys]));
}

/** Appends `commit` to `head`, which `transaction` must have locked. Returns the new head. */
export async function insertCommit(
  transaction: Executor,
  labId: string,
  head: Cursor,
  commit: LabCommit,
): Promise<Cursor> {
  if (commit.writtenEntries.length === 0 && commit.acceptedChangeSets.length === 0) return head;

  await upsertEntries(transaction, labId, commit.writtenEntries, head.sequence);
  const changeSetRows = commit.acceptedChangeSets.map(({ changeSet, ...receipt }) => ({
    ...changeSet,
    ...receipt,
  }));
  await transaction.execute(buildBulkInsert(changeSets, labId, changeSetRows));
  await transaction.execute(buildBulkInsert(revisions, labId, commit.revisions));

  const commitId = randomUUID();
  const sequence = head.sequence + commit.writtenEntries.length;
  await transaction.insert(commits).values({ labId, id: commitId, sequence });
  await transaction.update(labHeads).set({ commitId, sequence }).where(eq(labHeads.labId, labId));
  await transaction.execute(sql`SELECT pg_notify(${COMMIT_CHANNEL}, ${labId})`);
  return { commitId, sequence };
}
