import type { HistoryParams, HistoryQuery, HistoryResponse } from '@tankside/domain/api';
import { applyBatch, createHistoryResponse, type RecordRevision } from '@tankside/domain/server';
import { createLabState, type LabState } from '@tankside/domain/state';
import type { ChangeSet } from '@tankside/domain/sync';
import { Mutex } from 'async-mutex';

import type { LabReplica } from '../replica/LabReplica';
import { createYieldingCheckpoint } from '../timeSlicing';

/** Derives the revisions that a server would have stored, by replaying a solo lab's log. */
export class SoloHistory {
  private state: LabState;
  private replayedChangeCount = 0;
  /** Oldest first. */
  private readonly revisions: RecordRevision[] = [];
  private readonly mutex = new Mutex();

  constructor(
    private readonly replica: LabReplica,
    private readonly generateId: () => string,
  ) {
    // No change set creates the lab or its user.
    const { lab, user } = replica.visibleState;
    this.state = { ...createLabState(), lab, user };
  }

  /** Answers as `GET /history` does. */
  async readPage(params: HistoryParams, { before }: HistoryQuery): Promise<HistoryResponse> {
    await this.mutex.runExclusive(() => this.replayNewChanges());
    const rows = this.revisions
      .filter((row) => row.recordId === params.recordId && row.recordType === params.recordType)
      .map((row, sequence) => ({ ...row, sequence }))
      .filter((row) => before === undefined || row.sequence < Number(before));
    return createHistoryResponse(rows.reverse());
  }

  private async replayNewChanges(): Promise<void> {
    const checkpoint = createYieldingCheckpoint();
    const log = await this.replica.readLog(checkpoint);
    for (const { changeSet, userId } of log.slice(this.replayedChangeCount)) {
      this.replayedChangeCount += 1;
      if (!canChangeRecords(changeSet)) continue;
      const context = { userId, now: changeSet.createdAt, generateId: this.generateId };
      const { state, revisions } = applyBatch(this.state, [changeSet], new Map(), context);
      this.state = state;
      this.revisions.push(...revisions);
      await checkpoint();
    }
  }
}

function canChangeRecords({ records, events }: ChangeSet): boolean {
  return (
    records.length > 0 ||
    events.some(({ type }) => type !== 'waterReading' && type !== 'roundEvent')
  );
}
