import type { Page } from '@playwright/test';
import { listLiveStocks, listOpenAssignments } from '@tankside/domain/counts';
import { logDeath } from '@tankside/domain/health';
import type { Stock } from '@tankside/domain/model';
import { sortStocks } from '@tankside/domain/stocks';
import { moveFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';

import { fillField, fillSearch, openSection, pressButton } from '../browser/userActions';
import { test } from './fixtures';
import { failStorageReads, lockStorage } from './storageFaults';

const LONG_STRAIN_NAME = 'Tg(-8.4neurog1:loxP-nlsCerulean-loxP-H2B-mScarlet,cryaa:Venus)zf3001Tg';

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

async function openStock(page: Page, stock: Stock): Promise<void> {
  await fillSearch(page, stock.code);
  await pressButton(page, new RegExp(stock.code));
}

/** Returns the source of a distribution, after giving it a death and a second tank. */
function prepareDistributedSource(lab: TestLab): Stock {
  const distributedStock = sortStocks(listLiveStocks(lab.state)).find(
    (stock) => stock.origin === 'distributed',
  );
  const source = lab.getRow('stock', distributedStock?.sourceStockId ?? '');
  const tankId = listOpenAssignments(lab.state, source.id)[0]?.tankId ?? null;
  lab.runCommand(logDeath, { tankId, count: 1 });
  lab.runCommand(moveFish, { tankId, count: 4, target: { position: lab.findFreePosition() } });
  return source;
}

test('strains', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Strains');
  await captureScreen('strains');
  await fillSearch(page, 'qqq');
  await captureScreen('strains-no-matches');
  await fillSearch(page, '1:gfp');
  await captureScreen('strains-search');
  await pressButton(page, 'New strain');
  await fillField(page, 'Name', 'Albino');
  await captureScreen('strain-form-duplicate');
  await pressButton(page, 'Open that strain');
  await captureScreen('strain-detail');
});

test('stock detail and distribution', async ({ page, demoLab, openLab, captureScreen }) => {
  const stock = prepareDistributedSource(demoLab);
  await openLab();
  await openSection(page, 'Stocks');
  await captureScreen('stocks');
  await openStock(page, stock);
  for (const tabName of ['Tanks', 'Genealogy', 'History', 'Overview']) {
    await openTab(page, tabName);
    await captureScreen(`stock-${tabName.toLowerCase()}`);
  }
  await openTab(page, 'History');
  await pressButton(page, /Distributed 6 fish/);
  await captureScreen('stock-event');
  await pressButton(page, 'Close');
  await page.getByRole('link', { name: /^Deaths:/ }).click();
  await captureScreen('stock-history-deaths');
  await openTab(page, 'Overview');
  await pressButton(page, 'Distribute');
  await pressButton(page, 'Distribute fish');
  await captureScreen('distribute-no-tanks');
  await pressButton(page, 'Choose tanks');
  await pressButton(page, /^Empty slot/);
  await page
    .getByRole('button', { name: /^Empty slot/ })
    .nth(1)
    .click();
  await captureScreen('distribute-picker');
  await pressButton(page, 'Use 2 tanks');
  await pressButton(page, 'Decrease fish');
  await captureScreen('distribute');
  await pressButton(page, 'Distribute fish');
  await captureScreen('distribute-saved');
  await pressButton(page, /wild-type siblings/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit stock');
  await captureScreen('stock-form-distributed');
});

test('spawning and editing', async ({ page, demoLab, openLab, captureScreen }) => {
  const stock = prepareDistributedSource(demoLab);
  await openLab();
  await openSection(page, 'Stocks');
  await openStock(page, stock);
  await pressButton(page, 'More actions');
  await captureScreen('stock-menu');
  await pressButton(page, /^Hand over/);
  await captureScreen('stock-hand-over');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit stock');
  await captureScreen('stock-form');
  await pressButton(page, 'Back');

  await pressButton(page, 'New spawn');
  await pressButton(page, /^Male parent:/);
  await fillSearch(page, 'AB');
  await captureScreen('stock-picker');
  await pressButton(page, 'Scan its tank');
  await captureScreen('stock-picker-scan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Incross' }).click();
  await pressButton(page, /^Strain:/);
  await captureScreen('strain-picker');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tank:/);
  await pressButton(page, /^Empty slot/);
  await pressButton(page, /^Protocol:/);
  await pressButton(page, /^AUP-0231/);
  await captureScreen('spawn-blocked');
  await pressButton(page, /^Protocol:/);
  await pressButton(page, /^AUP-0147/);
  await fillField(page, 'Embryos', '80');
  await captureScreen('spawn');
  await fillField(page, 'Embryos', '400');
  await pressButton(page, 'Create stock');
  await captureScreen('spawn-excess');
});

test('empty lists', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', new TestLab({ now: new Date().toISOString() }));
  await openSection(page, 'Stocks');
  await captureScreen('stocks-empty');
  await pressButton(page, 'Add a stock');
  await pressButton(page, 'Add stock');
  await captureScreen('add-stock-errors');
  await pressButton(page, 'Back');
  await openSection(page, 'Strains');
  await captureScreen('strains-empty');
});

test('unassigned and archived stocks', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const { tank, stock: archivedStock } = lab.addStockedTank({
    count: 10,
    ownerId: lab.otherMember.id,
  });
  lab.runCommand(logDeath, { tankId: tank.id, count: 10, cause: 'euthanized' });
  const unassignedStock = lab.insertRecord('stock', {
    strainId: lab.addStrain(LONG_STRAIN_NAME).id,
    ownerId: lab.member.id,
    birthDate: lab.getDate(-600),
    origin: 'existing',
    initialCount: 14,
    notes: 'Not bleached. Keep on the bottom shelf, and fin-clip before the next outcross.',
  });
  await openLab('member', lab);
  await openSection(page, 'Stocks');
  await openStock(page, unassignedStock);
  await captureScreen('stock-notices');
  await pressButton(page, 'See tanks');
  await captureScreen('stock-unassigned');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Delete stock/);
  await captureScreen('stock-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await fillSearch(page, archivedStock.code);
  await captureScreen('stocks-no-matches');
  await pressButton(page, 'Clear filters');
  await openStock(page, archivedStock);
  await captureScreen('stock-archived');
  await openTab(page, 'Tanks');
  await captureScreen('stock-archived-tanks');
});

test('editing and deleting a strain', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addStrain(LONG_STRAIN_NAME);
  await openLab('manager', lab);
  await openSection(page, 'Strains');
  await pressButton(page, /neurog1/);
  await captureScreen('strain-no-stocks');
  await pressButton(page, 'Edit');
  await captureScreen('strain-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete strain');
  await captureScreen('strain-delete');
});

test('waiting for the history of a stock', async ({ page, demoLab, openLab, captureScreen }) => {
  const stock = prepareDistributedSource(demoLab);
  await openLab();
  await openSection(page, 'Stocks');
  await pressButton(page, /^Life stage/);
  await captureScreen('stocks-filter');
  await page.reload();
  await openSection(page, 'Stocks');
  await failStorageReads(page);
  await openStock(page, stock);
  await openTab(page, 'History');
  await page.getByText('Could not load the history').waitFor();
  await captureScreen('stock-history-error');

  await page.reload();
  await openSection(page, 'Stocks');
  await lockStorage(page);
  await openStock(page, stock);
  await openTab(page, 'History');
  await page.getByText('Loading the history…').waitFor();
  await captureScreen('stock-history-loading');
});
