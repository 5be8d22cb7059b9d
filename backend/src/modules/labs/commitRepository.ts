import { randomUUID } from 'node:crypto';

import type { Cursor, EntryKey, LabCommit } from '@tankside/domain/server';
import { and, eq, gte, sql } from 'drizzle-orm';

import { buildBulkInsert, buildIdCondition, buildIdSelect } from '../../db/bulkSql';
import type { Executor } from '../../db/Database';
import { changeSets, commits, labHeads, revisions } from '../../db/schema';
import { buildEntryWrites } from './buildEntryWrites';

/** The NOTIFY channel. The payload is the lab's ID. */
export const COMMIT_CHANNEL = 'lab_commits';

export async function insertEmptyHead(transaction: Executor, labId: string): Promise<void> {
  await transaction.insert(labHeads).values({ labId, commitId: randomUUID(), sequence: 0 });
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
    .where(
      and(
        eq(changeSets.labId, labId),
        buildIdCondition(changeSets.id, buildIdSelect(changeSetIds)),
      ),
    );
  return new Map(rows.map(({ id, writtenKeys }) => [id, writtenKeys]));
}

/** Writes the rows of `commit`, with the sequence numbers that follow `afterSequence`. */
export async function insertCommitRows(
  transaction: Executor,
  labId: string,
  afterSequence: number,
  commit: LabCommit,
): Promise<void> {
  const changeSetRows = commit.acceptedChangeSets.map(
    ({ changeSet, userId, receivedAt, writtenKeys }) => ({
      userId,
      receivedAt,
      writtenKeys,
      ...changeSet,
    }),
  );
  const statements = buildEntryWrites(labId, commit.writtenEntries, afterSequence);
  if (changeSetRows.length > 0) statements.push(buildBulkInsert(changeSets, labId, changeSetRows));
  if (commit.revisions.length > 0)
    statements.push(buildBulkInsert(revisions, labId, commit.revisions));
  await Promise.all(statements.map((statement) => transaction.execute(statement)));
}

/** Records a commit that ends at `sequence` as the head, which `transaction` must have locked. */
export async function advanceHead(
  transaction: Executor,
  labId: string,
  sequence: number,
): Promise<Cursor> {
  const commitId = randomUUID();
  await Promise.all([
    transaction.insert(commits).values({ labId, id: commitId, sequence }),
    transaction.update(labHeads).set({ commitId, sequence }).where(eq(labHeads.labId, labId)),
    transaction.execute(sql`SELECT pg_notify(${COMMIT_CHANNEL}, ${labId})`),
  ]);
  return { commitId, sequence };
}
