import type {
  HistoryParams,
  HistoryQuery,
  HistoryResponse,
  LookupRequest,
  LookupResponse,
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
} from '@tankside/domain/api';
import type { Entry } from '@tankside/domain/model';
import {
  applyBatch,
  createFileConflictError,
  createFileNotFoundError,
  createHistoryResponse,
  createPullResponse,
  createUnknownCursorError,
  findEntries,
  formatCursor,
  listTouchedKeys,
  parseCursor,
  type Cursor,
  type EntryKey,
  type LabCommit,
} from '@tankside/domain/server';
import { createLabState, putEntries, type LabState } from '@tankside/domain/state';
import type { ApplyContext } from '@tankside/domain/sync';
import { generateTestId } from '@tankside/domain/testing';

export interface LabSnapshot {
  commitsById: ReadonlyMap<string, LabCommit>;
  filesById: ReadonlyMap<string, Uint8Array>;
}

/** The in-memory counterpart of one lab's rows in PostgreSQL. */
export class MemoryLab {
  state: LabState = createLabState();
  private head: Cursor = { commitId: '', sequence: 0 };
  private readonly commitsById = new Map<string, LabCommit>();
  private readonly keysByChangeSetId = new Map<string, EntryKey[]>();
  private readonly filesById: Map<string, Uint8Array>;
  /** Every version of every row. A version's sequence number is its index plus one. */
  private readonly entryVersions: Entry[] = [];

  constructor(
    private readonly onCommit: () => void,
    snapshot?: LabSnapshot,
  ) {
    this.filesById = new Map(snapshot?.filesById);
    snapshot?.commitsById.forEach((commit, commitId) => this.storeCommit(commit, commitId));
  }

  createSnapshot(): LabSnapshot {
    return { commitsById: new Map(this.commitsById), filesById: new Map(this.filesById) };
  }

  storeCommit(commit: LabCommit, commitId = generateTestId()): void {
    this.commitsById.set(commitId, commit);
    this.state = putEntries(this.state, commit.writtenEntries);
    for (const entry of commit.writtenEntries) this.entryVersions.push(entry);
    for (const { changeSet, writtenKeys } of commit.acceptedChangeSets)
      this.keysByChangeSetId.set(changeSet.id, writtenKeys);
    this.head = { commitId, sequence: this.entryVersions.length };
    this.onCommit();
  }

  pushChangeSets(
    { changeSets, cursor, omitRecords }: PushRequest,
    context: ApplyContext,
  ): PushResponse {
    const sequence = this.resolveCursor(cursor);
    const outcome = applyBatch(this.state, changeSets, this.keysByChangeSetId, context);
    const { writtenEntries, acceptedChangeSets, revisions } = outcome;
    if (acceptedChangeSets.length > 0)
      this.storeCommit({ writtenEntries, acceptedChangeSets, revisions });
    const touchedKeys = omitRecords ? [] : listTouchedKeys(changeSets, this.keysByChangeSetId);
    return {
      results: outcome.results,
      records: findEntries(this.state, touchedKeys),
      cursor: cursor && formatCursor({ ...this.head, sequence }),
    };
  }

  lookUpChangeSets({ changeSetIds, cursor }: LookupRequest): LookupResponse {
    return {
      storedIds: changeSetIds.filter((id) => this.keysByChangeSetId.has(id)),
      cursor: formatCursor({ ...this.head, sequence: this.resolveCursor(cursor) }),
    };
  }

  readPage({ since, pageSize }: PullQuery): PullResponse {
    const records: Entry[] = [];
    let sequence = this.resolveCursor(since);
    for (const entry of this.entryVersions.slice(sequence)) {
      if (records.length === pageSize) break;
      if (this.state[entry.type].get(entry.data.id) === entry.data) records.push(entry);
      sequence += 1;
    }
    return createPullResponse(records, sequence, this.head);
  }

  readHistory({ recordType, recordId }: HistoryParams, { before }: HistoryQuery): HistoryResponse {
    const rows = [...this.commitsById.values()]
      .flatMap((commit) => commit.revisions)
      .map((revision, sequence) => ({ ...revision, sequence }))
      .filter((row) => row.recordType === recordType && row.recordId === recordId)
      .filter((row) => before === undefined || row.sequence < Number(before));
    return createHistoryResponse(rows.reverse());
  }

  listFileIds(): string[] {
    return [...this.filesById.keys()];
  }

  storeFile(id: string, bytes: Uint8Array): void {
    const stored = this.filesById.get(id) ?? bytes.slice();
    if (stored.length !== bytes.length || stored.some((byte, index) => byte !== bytes[index]))
      throw createFileConflictError(id);
    this.filesById.set(id, stored);
  }

  readFile(id: string): Uint8Array {
    const bytes = this.filesById.get(id);
    if (!bytes) throw createFileNotFoundError(id);
    return bytes;
  }

  private resolveCursor(cursor: string | undefined): number {
    if (cursor === undefined) return 0;
    const { commitId, sequence } = parseCursor(cursor);
    if (!this.commitsById.has(commitId) || sequence > this.head.sequence)
      throw createUnknownCursorError();
    return sequence;
  }
}
