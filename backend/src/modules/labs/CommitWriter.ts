import type { Entry } from '@tankside/domain/model';
import type { LabCommit } from '@tankside/domain/server';
import type { LabState } from '@tankside/domain/state';

import type { Executor } from '../../db/Database';
import { advanceHead, insertCommitRows } from './commitRepository';
import { addEntries, countEvents, type LabVersion } from './LabVersion';

/** Writes one commit, in any number of parts, in a transaction that has locked the lab's head. */
export class CommitWriter {
  private writtenEntryCount = 0;
  private acceptedChangeSetCount = 0;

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
    const afterSequence = head.sequence + this.writtenEntryCount;
    this.version = { head, state, eventCount: eventCount + countEvents(part.writtenEntries) };
    this.writtenEntryCount += part.writtenEntries.length;
    this.acceptedChangeSetCount += part.acceptedChangeSets.length;
    return insertCommitRows(this.transaction, this.labId, afterSequence, part);
  }

  /** Advances the head, unless nothing was written. Returns the lab's version after the commit. */
  async finishCommit(): Promise<LabVersion> {
    if (this.writtenEntryCount === 0 && this.acceptedChangeSetCount === 0) return this.version;
    const sequence = this.version.head.sequence + this.writtenEntryCount;
    return { ...this.version, head: await advanceHead(this.transaction, this.labId, sequence) };
  }
}
