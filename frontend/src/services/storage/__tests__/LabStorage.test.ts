import { MemoryStorage } from '@tankside/dev/testAdapters';
import { generateTestId } from '@tankside/domain/testing';

import { LabStorage } from '../LabStorage';

function openLab(storage, { now = '2027-01-01T00:00:00.000Z', logRetentionDays = null } = {}) {
  return LabStorage.open({ storage, storageId: 'test', getTimestamp: () => now, logRetentionDays });
}

/** Appends a stock named `name`, with a change whose ID is also `name`. */
function appendStock(labStorage, name, status = 'confirmed') {
  return labStorage.append({
    entries: [{ type: 'stock', data: { id: generateTestId(), name } }],
    appendedChanges: [{ changeSet: { id: name }, status }],
    position: { cursor: name },
  });
}

async function readContents(storage) {
  const labStorage = await openLab(storage);
  const chunks = await labStorage.readChunks(labStorage.listChunkNames());
  const journalRows = labStorage.listJournalEntries().map((entry) => entry.data);
  const rows = [...chunks.flatMap((chunk) => chunk.rows), ...journalRows];
  return {
    rows: rows.map((row) => row.name).sort(),
    log: (await labStorage.readLog()).map((change) => change.changeSet.id),
    outbox: labStorage.syncData.outbox.map((change) => change.changeSet.id),
    cursor: labStorage.syncData.cursor,
  };
}

/** Returns the storage that each possible interruption of a compaction leaves behind. */
async function interruptCompactionAtEachWrite() {
  const initialStorage = new MemoryStorage();
  const labStorage = await openLab(initialStorage);
  await appendStock(labStorage, 'a');
  await labStorage.compact();
  await appendStock(labStorage, 'b');
  await appendStock(labStorage, 'c', 'pending');

  const storages = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const storage = new MemoryStorage(initialStorage.items);
    storage.failAfterWrites(writeCount);
    await Promise.allSettled([(await openLab(storage)).compact()]);
    if (storage.writeCount < writeCount) return storages;
    storage.clearFailures();
    storages.push(storage);
  }
}

it('has every save exactly once after an interruption at each write of a compaction', async () => {
  const storages = await interruptCompactionAtEachWrite();

  expect(storages.length).toBeGreaterThan(6);
  for (const storage of storages) {
    expect(await readContents(storage)).toEqual({
      rows: ['a', 'b', 'c'],
      log: ['a', 'b'],
      outbox: ['c'],
      cursor: 'c',
    });
  }
});

it('saves and compacts again after each such interruption', async () => {
  for (const storage of await interruptCompactionAtEachWrite()) {
    const labStorage = await openLab(storage);

    await appendStock(labStorage, 'd');
    await labStorage.compact();

    expect((await readContents(storage)).rows).toEqual(['a', 'b', 'c', 'd']);
  }
});

it('frees the space of a compaction that fills the disk', async () => {
  const storage = new MemoryStorage();
  const labStorage = await openLab(storage);
  await appendStock(labStorage, 'a');
  const initialKeys = [...storage.items.keys()];
  const setItem = storage.setItem.bind(storage);
  storage.setItem = jest.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error('Full'));

  await expect(labStorage.compact()).rejects.toThrow('Full');

  expect([...storage.items.keys()]).toEqual(initialKeys);
});

it('keeps the saves that are made during a compaction', async () => {
  const storage = new MemoryStorage();
  const labStorage = await openLab(storage);
  const [firstName, ...laterNames] = 'abcdefghijklmnopqrstuvwxyz';
  await appendStock(labStorage, firstName);

  const compaction = labStorage.compact();
  for (const name of laterNames) await appendStock(labStorage, name);
  await compaction;

  const names = [firstName, ...laterNames];
  expect(await readContents(storage)).toMatchObject({ rows: names, log: names });
});

it('replaces the journal with chunks after 200 saves', async () => {
  const storage = new MemoryStorage();
  const labStorage = await openLab(storage);

  for (let index = 0; index < 200; index += 1) await appendStock(labStorage, `stock ${index}`);
  await labStorage.waitForCompaction();

  expect([...storage.items.keys()].filter((key) => key.includes(':journal:'))).toEqual([]);
  expect((await readContents(storage)).rows).toHaveLength(200);
});

it.each([
  [30, '2027-01-30T00:00:00.000Z', ['a']],
  [30, '2027-02-01T00:00:00.000Z', []],
  [null, '2037-01-01T00:00:00.000Z', ['a']],
])('with logRetentionDays %s, has at %s the log %j', async (logRetentionDays, now, expected) => {
  const storage = new MemoryStorage();
  const labStorage = await openLab(storage);
  await appendStock(labStorage, 'a');
  await labStorage.compact();

  await (await openLab(storage, { now, logRetentionDays })).compact();

  expect((await readContents(storage)).log).toEqual(expected);
});
