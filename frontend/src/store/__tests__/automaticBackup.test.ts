import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';

import { AUTOMATIC_BACKUP_DELAY_MS } from '@/services/backup/AutomaticBackups';

import {
  createBackupFile,
  flushAutomaticBackup,
  previewAutomaticBackup,
  selectAutomaticBackupStatus,
  startSoloMode,
} from '..';
import { restoreFile } from './backupFixtures';
import {
  createHistoryFixture,
  createLabFixture,
  createLargeStrains,
  createSoloFixture,
  updateRecord,
} from './fixtures';

afterEach(() => jest.useRealTimers());

function getStatus(device) {
  return device.select(selectAutomaticBackupStatus);
}

function listFilePaths(device) {
  return [...device.adapters.fileStorage.files.keys()];
}

async function readBackupState(device, file = getStatus(device).currentFile) {
  const { value } = await device.dispatch(previewAutomaticBackup(file));
  return { state: value.backupState };
}

async function createBackedUpFixture(server) {
  const fixture = createLabFixture({ mode: 'solo' });
  const device = await createTestDevice({ soloLab: fixture.lab, server });
  await device.dispatch(flushAutomaticBackup());
  return { ...fixture, device };
}

async function createOtherLabFile() {
  const { device } = await createSoloFixture();
  return (await device.dispatch(createBackupFile())).value;
}

it('is written once no save has happened for the whole delay', async () => {
  jest.useFakeTimers();
  const { device, death, getFishCount } = await createSoloFixture();

  await jest.advanceTimersByTimeAsync(AUTOMATIC_BACKUP_DELAY_MS - 1);
  await device.runCommand(logDeath, death);
  await jest.advanceTimersByTimeAsync(AUTOMATIC_BACKUP_DELAY_MS - 1);
  expect(listFilePaths(device)).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(getFishCount(await readBackupState(device))).toBe(9);
});

it('replaces its previous file', async () => {
  const { device, death, getFishCount } = await createBackedUpFixture();

  await device.runCommand(logDeath, death);
  await device.dispatch(flushAutomaticBackup());

  expect(listFilePaths(device)).toHaveLength(1);
  expect(getFishCount(await readBackupState(device))).toBe(9);
});

it('keeps its previous file when the new one cannot be written', async () => {
  const { device, death, getFishCount } = await createBackedUpFixture();
  device.adapters.fileStorage.failWrites();

  await device.runCommand(logDeath, death);
  await device.dispatch(flushAutomaticBackup());

  expect(getStatus(device).hasFailed).toBe(true);
  expect(getFishCount(await readBackupState(device))).toBe(10);
});

it('is not due after a restart without changes', async () => {
  const { device } = await createBackedUpFixture();

  await device.restart();

  expect(getStatus(device).isUpdateDue).toBe(false);
});

it('is due after a restart that came before its update', async () => {
  const { device, death } = await createBackedUpFixture();

  await device.runCommand(logDeath, death);
  await device.restart();

  expect(getStatus(device).isUpdateDue).toBe(true);
});

it('is aborted by a save, which does not wait for it', async () => {
  const { lab, death } = createHistoryFixture();
  const device = await createTestDevice({ soloLab: lab });
  const { storage } = device.adapters;
  jest.spyOn(storage, 'getItems').mockImplementationOnce(async (keys) => {
    await device.runCommand(updateRecord, { type: 'tank', id: death.tankId, volumeL: 8 });
    return storage.getItems(keys);
  });

  await device.dispatch(flushAutomaticBackup());

  expect(listFilePaths(device)).toEqual([]);
  expect(getStatus(device)).toMatchObject({ isUpdateDue: true, hasFailed: false });
});

it('is not replaced when the lab becomes empty', async () => {
  const soloLab = new TestLab({ mode: 'solo' });
  const strain = soloLab.addStrain('casper');
  const device = await createTestDevice({ soloLab });
  await device.dispatch(flushAutomaticBackup());

  await device.runCommand(updateRecord, { type: 'strain', id: strain.id, deleted: true });
  await device.dispatch(flushAutomaticBackup());

  expect((await readBackupState(device)).state.strain.getAll()).toEqual([strain]);
});

it('is not replaced by a lab that was started after a loss of storage', async () => {
  const { device, getFishCount } = await createBackedUpFixture();
  device.adapters.storage.items.clear();
  await device.restart();

  await device.dispatch(startSoloMode());
  await device.runCommand(createLargeStrains, { count: 1 });
  await device.dispatch(flushAutomaticBackup());

  const [earlierFile] = getStatus(device).earlierFiles;
  expect(getFishCount(await readBackupState(device, earlierFile))).toBe(10);
});

it('holds the last change of a lab that a restore replaced', async () => {
  const { device, death, getFishCount } = await createBackedUpFixture();
  await device.runCommand(logDeath, death);

  await restoreFile(device, await createOtherLabFile());

  const [earlierFile] = getStatus(device).earlierFiles;
  expect(getFishCount(await readBackupState(device, earlierFile))).toBe(9);
});

it('stops only the first attempt at a restore when it cannot be written', async () => {
  const { device } = await createSoloFixture();
  const bytes = await createOtherLabFile();
  device.adapters.fileStorage.failWrites();

  expect((await restoreFile(device, bytes)).ok).toBe(false);
  expect((await restoreFile(device, bytes)).ok).toBe(true);
});

it('is deleted, with the earlier copies of its lab, once the lab is uploaded', async () => {
  const serverLab = new TestLab();
  const { device } = await createBackedUpFixture(new MemoryServer(serverLab));
  await restoreFile(device, (await device.dispatch(createBackupFile())).value);
  await device.dispatch(flushAutomaticBackup());

  await device.signIn(serverLab.manager);

  expect(listFilePaths(device)).toEqual([]);
});

it('is kept when the server does not take the lab', async () => {
  const serverLab = new TestLab();
  const { device } = await createBackedUpFixture(new MemoryServer(serverLab));

  await device.signIn(serverLab.member);

  expect(listFilePaths(device)).toHaveLength(1);
});
