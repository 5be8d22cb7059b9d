import { readFileSync } from 'node:fs';

import { MemoryServer } from '@tankside/dev/memoryServer';
import { MemoryStorage } from '@tankside/dev/testAdapters';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { ENTRY_TYPES } from '@tankside/domain/model';
import { parseChangeSet } from '@tankside/domain/sync';
import { TestLab } from '@tankside/domain/testing';

import { parseSoloLabArchive } from '@/services/session/soloLabArchive';

import { selectSyncSummary } from '..';
import { readArchive, restoreFile } from './backupFixtures';

// The fixtures are what earlier releases wrote. Never regenerate one; add one per format version.
function readFixture(name) {
  return readFileSync(`${__dirname}/formatFixtures/${name}`);
}

function openDeviceStorage() {
  const items = Object.entries(JSON.parse(readFixture('deviceStorageVersion1.json').toString()));
  const server = new MemoryServer(new TestLab());
  server.setFailure('serverError');
  return createTestDevice({ server, adapters: { storage: new MemoryStorage(items) } });
}

async function openBackupFile() {
  const device = await createTestDevice();
  await restoreFile(device, new Uint8Array(readFixture('backupVersion1.zip')));
  return device;
}

describe.each([
  ['device storage', openDeviceStorage],
  ['a backup file', openBackupFile],
])('the solo lab in %s of format version 1', (_format, openFixture) => {
  it('has rows of every record and event type', async () => {
    const { entries } = await readArchive(await openFixture());

    expect(new Set(entries.map((entry) => entry.type))).toEqual(new Set(ENTRY_TYPES));
  });

  it('matches the current schemas', async () => {
    const archive = await readArchive(await openFixture());

    expect(await parseSoloLabArchive(archive)).toEqual(archive);
  });

  it('has its whole log', async () => {
    const { changeSets } = await readArchive(await openFixture());

    expect(changeSets.filter((changeSet) => parseChangeSet(changeSet).ok)).toHaveLength(15);
  });
});

it('opens a server lab and its pending death in device storage of format version 1', async () => {
  const device = await openDeviceStorage();

  expect(device.select(selectSyncSummary).pendingCount).toBe(1);
  expect(device.state.stock.getAll()).toMatchObject([{ initialCount: 10, currentCount: 7 }]);
});

it('restores the PDF in a backup file of format version 1', async () => {
  const { state, adapters } = await openBackupFile();

  const [{ fileRef }] = state.protocol.getAll();
  const bytes = await adapters.fileStorage.readFile(`documents/${fileRef}.pdf`);
  expect(Buffer.from(bytes).toString()).toBe('%PDF-1.7 Colony');
});
