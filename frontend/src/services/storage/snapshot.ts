import type { SyncData } from './journal';
import type { JsonStorage } from './JsonStorage';
import { listChunkValueNames, type ChunkGenerations } from './writeChunks';

const MANIFEST_NAME = 'manifest';
const JOURNAL_PREFIX = 'journal:';

/** What a lab's storage held at its last compaction. */
export interface Snapshot {
  generation: number;
  chunkGenerations: ChunkGenerations;
  /** The confirmed changes, oldest first. */
  logSegments: { name: string; writtenAt: string }[];
  syncData: SyncData;
  /** The sequence number of the first journal item that the snapshot does not include. */
  journalStart: number;
}

const EMPTY_SNAPSHOT: Snapshot = {
  generation: 0,
  chunkGenerations: {},
  logSegments: [],
  syncData: { cursor: null, lastSyncedAt: null, outbox: [] },
  journalStart: 0,
};

export function getJournalItemName(sequenceNumber: number): string {
  return `${JOURNAL_PREFIX}${sequenceNumber}`;
}

/** Whether `name` is a journal item that `snapshot` does not include. */
export function isLiveJournalItemName(snapshot: Snapshot, name: string): boolean {
  return (
    name.startsWith(JOURNAL_PREFIX) &&
    Number(name.slice(JOURNAL_PREFIX.length)) >= snapshot.journalStart
  );
}

export async function readSnapshot(storage: JsonStorage): Promise<Snapshot> {
  const manifest = await storage.readRoot<{ snapshotName: string }>(MANIFEST_NAME);
  const [snapshot] = await storage.readValues<Snapshot>(manifest ? [manifest.snapshotName] : []);
  return snapshot ?? EMPTY_SNAPSHOT;
}

/** The write of the manifest is the commit point of a compaction. */
export async function commitSnapshot(storage: JsonStorage, snapshot: Snapshot): Promise<void> {
  const snapshotName = getSnapshotName(snapshot);
  await storage.writeValue(snapshotName, snapshot);
  await storage.writeRoot(MANIFEST_NAME, { snapshotName });
}

export function removeUnreferencedValues(storage: JsonStorage, snapshot: Snapshot): Promise<void> {
  const referencedNames = new Set([
    MANIFEST_NAME,
    getSnapshotName(snapshot),
    ...listChunkValueNames(snapshot.chunkGenerations, Object.keys(snapshot.chunkGenerations)),
    ...snapshot.logSegments.map((segment) => segment.name),
  ]);
  return storage.removeValues(
    (name) => !referencedNames.has(name) && !isLiveJournalItemName(snapshot, name),
  );
}

function getSnapshotName({ generation }: Snapshot): string {
  return `snapshot:${generation}`;
}
