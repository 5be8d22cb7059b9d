import { renderApp } from '@tankside/dev/testing';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { openSection, openTank, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { AppState } from 'react-native';

import { decodeBackup } from '@/services/backup/decodeBackup';
import { createBackupFile, flushAutomaticBackup } from '@/store';

function createSoloLab(name, tankCount) {
  const lab = new TestLab({ mode: 'solo', name });
  for (let index = 0; index < tankCount; index += 1) lab.addStockedTank();
  return lab;
}

/** A lab with two tanks of 10 fish: its backup file, and storage with its automatic backup. */
async function createBackupFixture() {
  const soloLab = createSoloLab('Backed-up lab', 2);
  const device = await createTestDevice({ soloLab });
  const { value: bytes } = await device.dispatch(createBackupFile());
  await device.dispatch(flushAutomaticBackup());
  await device.stop();
  const { storage, fileStorage } = device.adapters;
  return { bytes, storage, fileStorage, labelCode: soloLab.state.tank.getAll()[1].labelCode };
}

async function renderBackupScreen(options = {}) {
  const app = await renderApp({ lab: createSoloLab('Current lab', 1), ...options });
  await openSection('Settings');
  await pressButton('Backup and export');
  return app.adapters;
}

async function expectTankRestored(labelCode) {
  await openTank(labelCode);
  expect(await screen.findByRole('button', { name: 'Log death' })).toBeOnTheScreen();
}

function moveAppToBackground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener('background')));
}

describe('Backup and export', () => {
  it('shares a valid backup file', async () => {
    const { fileExchange } = await renderBackupScreen();

    await pressButton('Save backup');

    await waitFor(() =>
      expect(fileExchange.sharedFiles).toMatchObject([{ name: 'Tankside backup 2027-01-08.zip' }]),
    );
    expect((await decodeBackup(fileExchange.sharedFiles[0].content)).ok).toBe(true);
  });

  it('compares a backup with the current records before it writes anything', async () => {
    const { fileExchange, storage } = await renderBackupScreen();
    const { writeCount } = storage;
    fileExchange.queuePickedFile('backup.zip', (await createBackupFixture()).bytes);

    await pressButton('Choose backup file');

    expect(await screen.findByLabelText('Live fish. Now: 10, Backup: 20')).toBeOnTheScreen();
    expect(storage.writeCount).toBe(writeCount);
  });

  it('can undo a restore from the earlier backups', async () => {
    const { fileExchange } = await renderBackupScreen();
    fileExchange.queuePickedFile('backup.zip', (await createBackupFixture()).bytes);
    await pressButton('Choose backup file');
    await pressButton('Replace records');
    expect(await screen.findByText('Backed-up lab')).toBeOnTheScreen();

    await pressButton('Records this device had before');
    await pressButton('Replace records');

    expect(await screen.findByText('Current lab')).toBeOnTheScreen();
  });

  it('says why a file is refused', async () => {
    const { fileExchange } = await renderBackupScreen();
    fileExchange.queuePickedFile('backup.zip', (await createBackupFixture()).bytes.slice(0, 500));

    await pressButton('Choose backup file');

    expect(await screen.findByRole('alert')).toHaveTextContent(/damaged.*Nothing was changed/);
  });

  it('deletes an earlier backup after a confirmation', async () => {
    const { fileStorage } = await createBackupFixture();
    await renderBackupScreen({ adapters: { fileStorage } });

    await pressButton(/^Delete the backup from/);
    await pressButton('Delete');

    await waitFor(() => expect(fileStorage.files.size).toBe(0));
  });

  it('updates the automatic backup when the app goes to the background', async () => {
    await renderBackupScreen();

    await moveAppToBackground();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('offers to repeat an automatic backup that failed', async () => {
    const { fileStorage } = await renderBackupScreen();
    fileStorage.failWrites();
    await moveAppToBackground();
    await screen.findByText('Failed');
    fileStorage.clearFailures();

    await pressButton('Try again');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('lets a manager share the tables of a server lab', async () => {
    const lab = new TestLab();
    const { fileExchange } = await renderBackupScreen({ lab, user: lab.manager });

    await pressButton('Export CSV files');

    await waitFor(() => expect(fileExchange.sharedFiles).toHaveLength(1));
    expect(Object.keys(unzipSync(fileExchange.sharedFiles[0].content))).toContain('stock.csv');
  });
});

describe('a device without an open lab', () => {
  it('restores a backup file', async () => {
    const { bytes, labelCode } = await createBackupFixture();
    const { adapters } = await renderApp();
    adapters.fileExchange.queuePickedFile('backup.zip', bytes);

    await pressButton('Restore from a backup file');
    await pressButton('Restore backup');

    await expectTankRestored(labelCode);
  });

  it('offers the automatic backup when storage is empty', async () => {
    const { fileStorage, labelCode } = await createBackupFixture();
    await renderApp({ adapters: { fileStorage } });

    await pressButton('Restore');
    await pressButton('Restore backup');

    await expectTankRestored(labelCode);
  });

  it('offers the automatic backup when the stored lab is damaged', async () => {
    const { storage, fileStorage, labelCode } = await createBackupFixture();
    storage.items.delete([...storage.items.keys()].find((key) => key.includes(':chunk:stock')));
    await renderApp({ adapters: { storage, fileStorage } });

    await pressButton('Restore');
    await pressButton('Restore backup');

    await expectTankRestored(labelCode);
  });
});
