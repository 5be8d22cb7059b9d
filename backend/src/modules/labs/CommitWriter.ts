import type { Entry } from '@tankside/domain/model';
import { mergeWrites, type LabCommit } from '@tankside/domain/server';
import type { LabState } from '@tankside/domain/state';
import type { EntryWrite } from '@tankside/domain/sync';

import type { Executor } from '../../db/Database';
import { advanceHead, insertCommitRows } from './commitRepository';
import { addEntries, countEvents, type LabVersion } from './LabVersion';

/** Writes one commit, in any number of parts, in a transaction that has locked the lab's head. */
export class CommitWriter {
  private writtenRowCount = 0;
  private isEmpty = true;
  /** Changes of stored rows wait for the last part, so that each row is updated only once. */
  private pendingUpdates: EntryWrite[] = [];

  constructor(
    readonly transaction: Executor,
    readonly labId: string,
    /** Its `state` includes the parts written so far. Its `head` is the locked one. */
    public version: LabVersion,
  ) {}

  addStoredEvents(events: readonly Entry[]): void {
    this.version = addEntries(this.version, events);
  }

  /** `state` is the result of `part`. The next call need not wait for the returned promise. */
  writePart(part: LabCommit, state: LabState): Promise<void> {
    const { head, eventCount } = this.version;
    const { writtenEntries, acceptedChangeSets } = part;
    this.version = { head, state, eventCount: eventCount + countEvents(writtenEntries) };
    this.isEmpty &&= writtenEntries.length === 0 && acceptedChangeSets.length === 0;
    this.pendingUpdates = this.pendingUpdates.concat(writtenEntries.filter(({ stored }) => stored));
    const newEntries = writtenEntries.filter(({ stored }) => !stored);
    return this.writeRows({ ...part, writtenEntries: newEntries });
  }

  /** Advances the head, unless nothing was written. Returns the lab's version after the commit. */
  async finishCommit(): Promise<LabVersion> {
    if (this.isEmpty) return this.version;
    const writtenEntries = mergeWrites(this.pendingUpdates);
    await this.writeRows({ writtenEntries, acceptedChangeSets: [], revisions: [] });
    const head = await advanceHead(this.transaction, this.labId, this.getLastSequence());
    return { ...this.version, head };
  }

  private writeRows(rows: LabCommit): Promise<void> {
    const afterSequence = this.getLastSequence();
    this.writtenRowCount += rows.writtenEntries.length;
    return insertCommitRows(this.transaction, this.labId, afterSequence, rows);
  }

  private getLastSequence(): number {
    return this.version.head.sequence + this.writtenRowCount;
  }
}
