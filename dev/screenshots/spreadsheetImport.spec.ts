import type { Page } from '@playwright/test';
import { TestLab } from '@tankside/domain/testing';

import { chooseFile, fillField, getButton, openSection, pressButton } from '../browser/userActions';
import { demoteManager } from './demoteManager';
import { test } from './fixtures';
import { failStorageWrites, lockStorage } from './storageFaults';

const HEADER = 'Tank ID,Line,DOB,No. fish,Status,Owner,Protocol,Tank size,Diet';
const STRAIN_NAMES = ['AB', 'casper', 'Tg(fli1:EGFP)y1', 'nacre', 'Tg(mpx:GFP)i114'];
const STATUSES = ['Adult', 'Adult', 'Juvenile', 'Euthanized'];
const PROBLEM_LINES = [
  'F-101,TU,02/03/2025,14,Adult',
  'X-2,AB,spring,20,Adult',
  'X-3,AB,02/03/2025,about 30,Adult',
  'X-4,WIK,02/03/2025,8,On loan',
  'X-5,WIK,02/03/2025,8,Adult,,,large',
];

function createLines(rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) =>
    [
      `F-${101 + index}`,
      STRAIN_NAMES[index % STRAIN_NAMES.length],
      `${6 + (index % 7)}/${1 + (index % 9)}/2025`,
      8 + ((index * 7) % 19),
      STATUSES[index % STATUSES.length],
      index % 3 === 0 ? 'Visiting student' : 'R. One',
      index % 5 === 0 ? 'AUP 26-02' : 'AUP-25/14 rev 2',
      '3.5 L',
      'Artemia',
    ].join(','),
  );
}

function createLab(): TestLab {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addRack({ rows: 5, cols: 8 });
  lab.addRack({ rows: 5, cols: 8 });
  lab.insertRecord('protocol', {
    title: 'AUP 25-14',
    kind: 'animalProtocol',
    approvedFishLimit: 900,
  });
  return lab;
}

async function openImport(page: Page): Promise<void> {
  await openSection(page, 'Settings');
  await pressButton(page, /Import a spreadsheet/);
}

async function chooseCsv(page: Page, lines: string[]): Promise<void> {
  const buffer = Buffer.from([HEADER, ...lines].join('\n'));
  await chooseFile(page, 'Choose a file', { name: 'Fish room.csv', mimeType: 'text/csv', buffer });
}

async function openReview(page: Page): Promise<void> {
  await page.getByRole('radio', { name: '6 Jan 2025' }).click();
  await pressButton(page, 'Review');
  await page.getByText('This import adds').waitFor();
}

async function reviewSixRows(page: Page): Promise<void> {
  await openImport(page);
  await chooseCsv(page, createLines(6));
  await openReview(page);
}

test('import and placement', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await openImport(page);
  await captureScreen('import-file');
  await chooseCsv(page, []);
  await captureScreen('import-file-refused');
  await chooseCsv(page, [...createLines(60), ...PROBLEM_LINES]);
  await captureScreen('import-columns');
  await openReview(page);
  await captureScreen('import-review');
  await page.getByText('Archived fish count towards').scrollIntoViewIfNeeded();
  await captureScreen('import-review-protocols');
  await pressButton(page, /^Live fish/);
  await captureScreen('import-review-rows');
  await pressButton(page, 'Close');
  await pressButton(page, /^Import \d+ rows/);
  await page.getByText('Import finished').waitFor();
  await captureScreen('import-finished');
  await pressButton(page, 'Show problems');
  await captureScreen('import-problems');
  await pressButton(page, 'Close');

  await pressButton(page, /Place \d+ tanks/);
  await pressButton(page, /^Slot A3/);
  await captureScreen('place-tanks-fill');
  await page.getByRole('radio', { name: 'Scan and tap' }).click();
  await pressButton(page, 'Scan a tank');
  await fillField(page, 'Tank ID', 'F-103');
  await captureScreen('place-tanks-scanner');
  await pressButton(page, 'Use tank');
  await captureScreen('place-tanks-tap');
  if (await getButton(page, 'Pick a tank').isVisible()) {
    await pressButton(page, 'Pick a tank');
    await captureScreen('place-tanks-list');
  }
});

test('placing every tank', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await reviewSixRows(page);
  await pressButton(page, 'Import 6 rows');
  await pressButton(page, /Place 5 tanks/);
  await page.getByRole('radio', { name: 'Fill in order' }).waitFor();
  await pressButton(page, 'Place 5 tanks');
  await page.getByText('No tanks left to place').waitFor();
  await captureScreen('place-tanks-finished');
});

test('import on a full device', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await reviewSixRows(page);
  await failStorageWrites(page);
  await pressButton(page, 'Import 6 rows');
  await page.getByText('Import stopped').waitFor();
  await captureScreen('import-failed');
});

test('repeated import without a rack', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', new TestLab({ now: new Date().toISOString() }));
  await reviewSixRows(page);
  await pressButton(page, 'Import 6 rows');
  await pressButton(page, /Place \d+ tanks/);
  await captureScreen('place-tanks-no-rack');
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');

  await pressButton(page, /Import a spreadsheet/);
  await chooseCsv(page, createLines(6));
  await openReview(page);
  await captureScreen('import-review-repeated');
  await pressButton(page, 'Back one step');
  await pressButton(page, /^Clear line/i);
  await captureScreen('import-columns-missing');
});

test('running import', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await reviewSixRows(page);
  await lockStorage(page);
  await pressButton(page, 'Import 6 rows');
  await page.getByText('Importing…').waitFor();
  await captureScreen('import-running');
});

test('refusal of a member', async ({ page, openLab, captureScreen }) => {
  const lab = createLab();
  const server = await openLab('manager', lab);
  await openImport(page);
  await demoteManager(lab, server.url);
  await page.getByText('Only managers can import').waitFor();
  await captureScreen('import-member');
});

test('slow file', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await openImport(page);
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await chooseCsv(page, createLines(1));
  await page.getByText('Reading Fish room.csv…').waitFor();
  await captureScreen('import-reading');
});

test('labels of a large import', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await openImport(page);
  await chooseCsv(page, createLines(1_000));
  await openReview(page);
  await pressButton(page, 'Import 1,000 rows');
  await pressButton(page, /^Print 750 labels/);
  await captureScreen('labels-parts');
});

test('stopped import', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createLab());
  await openImport(page);
  await chooseCsv(page, createLines(8_000));
  await openReview(page);
  await pressButton(page, 'Import 8,000 rows');
  await page.getByText(/\d0 of 8,000 rows saved/).waitFor();
  await pressButton(page, 'Stop');
  await page.getByText('Import stopped').waitFor();
  await captureScreen('import-stopped');
});
