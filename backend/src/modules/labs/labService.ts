import { randomUUID } from 'node:crypto';

import { labSchema } from '@tankside/domain/model';
import { createServerCommit, type LabCommit } from '@tankside/domain/server';

import type { Database, Executor } from '../../db/Database';
import { issueInvitation } from '../members/invitationService';
import { advanceHead, insertCommitRows, insertEmptyHead } from './commitRepository';

export interface CreateLabInput {
  name: string;
  timeZone: string;
  /** The address of the first admin. */
  email: string;
}

/** `firstCommit` must contain the record of the lab `labId`. */
export async function insertLab(
  transaction: Executor,
  labId: string,
  firstCommit: LabCommit,
): Promise<void> {
  await insertEmptyHead(transaction, labId);
  await insertCommitRows(transaction, labId, 0, firstCommit);
  await advanceHead(transaction, labId, firstCommit.writtenEntries.length);
}

/** Creates a lab without members, and returns the invitation code of its first admin. */
export function createLab(
  database: Database,
  { email, ...fields }: CreateLabInput,
): Promise<string> {
  const now = new Date().toISOString();
  const lab = labSchema.parse({
    ...fields,
    id: randomUUID(),
    mode: 'server',
    createdAt: now,
    updatedAt: now,
  });
  return database.runTransaction(async (transaction) => {
    await insertLab(transaction, lab.id, createServerCommit([{ type: 'lab', data: lab }]));
    const { code } = await issueInvitation(transaction, lab.id, { email, role: 'admin' });
    return code;
  });
}
