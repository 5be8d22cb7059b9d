import type { Page } from '@playwright/test';
import { relabelTank, resizeTank } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';

import { fillNewStock, startSoloRack } from '../browser/soloActions';
import { chooseFile, fillField, getButton, openSection, pressButton } from '../browser/userActions';
import { demoteManager } from './demoteManager';
import { test } from './fixtures';
import {
  deleteStorageChunks,
  failStorageReads,
  failStorageWrites,
  lockStorage,
} from './storageFaults';

async function openBackupScreen(page: Page): Promise<void> {
  await openSection(page, 'Settings');
  await pressButton(page, /^Backup and export/);
}

/** Resolves to the path of the saved file. */
async function saveBackup(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save backup');
  return (await download).path();
}

test('solo backup and restore', async ({ page, openApp, pickDate, captureScreen }) => {
  await openApp();
  await startSoloRack(page, 3, 5);
  await pressButton(page, 'Empty slot B2');
  await pressButton(page, 'Create tank');
  await pressButton(page, 'Add a stock');
  await fillNewStock(page, pickDate, {
    strainName: 'casper',
    birthDate: '2026-06-08',
    fishCount: 18,
  });
  await pressButton(page, 'Add stock');
  await page.getByRole('button', { name: 'Log death' }).waitFor();
  await openApp();
  await openBackupScreen(page);
  await captureScreen('backup-solo');

  await chooseFile(page, 'Choose backup file', await saveBackup(page));
  await page.getByRole('dialog').waitFor();
  await captureScreen('backup-restore');
  await pressButton(page, 'Replace records');
  await chooseFile(page, 'Choose backup file', {
    name: 'tanks.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('Tank,Strain'),
  });
  await page.getByText('Records this device had before').scrollIntoViewIfNeeded();
  await captureScreen('backup-refused');
  await pressButton(page, /^Delete the backup/);
  await captureScreen('backup-delete');

  await page.evaluate(() => void indexedDB.deleteDatabase('tankside-storage'));
  await openApp();
  await page.getByText('Missing your rack?').waitFor();
  await captureScreen('backup-offer');
  await pressButton(page, 'Restore');
  await page.getByRole('dialog').waitFor();
  await captureScreen('backup-offer-restore');

  await pressButton(page, 'Restore backup');
  await page.getByText('Backup restored').waitFor();
  await deleteStorageChunks(page);
  await page.reload();
  await page.getByText('Could not open your records').waitFor();
  await captureScreen('backup-storage-error');
  await pressButton(page, 'Restore');
  await page.getByText('records that could not be opened').waitFor();
  await captureScreen('backup-storage-error-restore');
});

test('lost PDF of a solo lab', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await startSoloRack(page, 3, 5);
  await getButton(page, 'Empty slot B2').waitFor();
  await openApp();
  await openSection(page, 'Protocols & SOPs');
  await pressButton(page, 'New document');
  await fillField(page, 'Title', 'Feeding');
  await chooseFile(page, 'Choose PDF', {
    name: 'feeding.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await getButton(page, 'Remove PDF').waitFor();
  await pressButton(page, 'Save');
  await page.getByTitle('PDF document').last().waitFor();
  await page.evaluate(() => void indexedDB.deleteDatabase('tankside-files'));

  await openApp();
  await openSection(page, 'Protocols & SOPs');
  await pressButton(page, /^Feeding/);
  await page.getByText('This PDF is not on this device').waitFor();
  await captureScreen('protocol-pdf-lost');

  await openApp();
  await getButton(page, 'Empty slot B2').waitFor();
  await failStorageReads(page);
  await openSection(page, 'Protocols & SOPs');
  await pressButton(page, /^Feeding/);
  await page.getByText('Could not open this PDF').waitFor();
  await captureScreen('protocol-pdf-read-failed');
  await openApp();

  await openApp();
  await openBackupScreen(page);
  await chooseFile(page, 'Choose backup file', await saveBackup(page));
  await page.getByText('The backup lacks 1 PDF file.').waitFor();
  await captureScreen('backup-restore-lost-pdf');
});

test('backup screen of a member', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const server = await openLab('manager', lab);
  await openBackupScreen(page);
  await demoteManager(lab, server.url);
  await page.getByText('Only a manager or an admin').waitFor();
  await captureScreen('backup-member');
});

test('full device', async ({ page, openApp, captureScreen }) => {
  await page.clock.install();
  await openApp();
  await startSoloRack(page, 3, 5);
  await getButton(page, 'Empty slot B2').waitFor();
  await openApp();
  await openBackupScreen(page);
  await failStorageWrites(page);
  await page.clock.fastForward('01:00');
  await page.getByText('could not be backed up').scrollIntoViewIfNeeded();
  await captureScreen('backup-automatic-failed');

  await chooseFile(page, 'Choose backup file', await saveBackup(page));
  await pressButton(page, 'Replace records');
  await page.getByText('Nothing was changed.').waitFor();
  await captureScreen('backup-restore-failed');
});

test('table export and change history', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: '2026-06-08T08:40:00.000Z' });
  const tankId = lab.addStockedTank().tank.id;
  lab.advanceClock(3_000);
  lab.runCommand(relabelTank, { tankId, labelCode: 'ZF-2041' }, lab.otherMember);
  lab.advanceClock(20_000);
  lab.runCommand(resizeTank, { tankId, columnSpan: 2, volumeL: 8 }, lab.manager);
  await openLab('manager', lab);
  await openBackupScreen(page);
  await captureScreen('backup-server');
  await lockStorage(page);
  await pressButton(page, 'Export CSV files');
  await page.getByText('Reading the records…').waitFor();
  await captureScreen('backup-export-progress');

  await page.reload();
  await openSection(page, 'Scan');
  await fillField(page, 'Tank ID', 'ZF-2041');
  await pressButton(page, 'Open tank');
  await pressButton(page, 'More');
  await pressButton(page, 'Change history');
  await page.getByText('Researcher Two').waitFor();
  await captureScreen('change-history');

  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await pressButton(page, 'More');
  await pressButton(page, 'Change history');
  await page.getByText('Change history needs the server').waitFor();
  await captureScreen('change-history-offline');
});
