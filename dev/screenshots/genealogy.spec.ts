import type { Page } from '@playwright/test';
import { logDeath } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';

import { fillSearch, getButton, openSection, pressButton } from '../browser/userActions';
import { waitForStablePage } from '../browser/waitForStablePage';
import { expect, test } from './fixtures';

const REPORTER = 'Tg(fli1:EGFP)y1';
const LONG_NAME = 'Tg(kdrl:Hsa.HRAS-mCherry); Tg(myl7:EGFP); Tg(gata1a:DsRed); mitfa w2/w2';

/** A line with an incross, a backcross, and an AB stock that has 200 offspring. */
function createPedigreeLab(): TestLab {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addRack({ rows: 10, cols: 25 });
  function addStock(strainName: string, ageDays: number, parentIds: string[] = [], code?: string) {
    const [femaleParentId, maleParentId = femaleParentId] = parentIds;
    const count = 20 + (ageDays % 37);
    const { tank, stock } = lab.addStockedTank({
      strainName,
      ageDays,
      femaleParentId,
      maleParentId,
      count,
      code,
    });
    if (ageDays > 550) lab.runCommand(logDeath, { tankId: tank.id, count, cause: 'euthanized' });
    return stock.id;
  }

  const oldWildTypeId = addStock('AB', 800, [addStock('AB', 990), addStock('TU', 980)]);
  const carrierId = addStock(REPORTER, 620, [addStock(REPORTER, 790)]);
  const motherId = addStock(REPORTER, 420, [carrierId, addStock('AB', 600, [oldWildTypeId])]);
  const fatherId = addStock('AB', 400, [oldWildTypeId, addStock('AB', 540, [oldWildTypeId])]);
  const stockId = addStock(REPORTER, 214, [motherId, fatherId], 'FLI-F4');
  const unrelatedId = addStock('casper', 300);
  addStock(REPORTER, 49, [stockId]);
  addStock(LONG_NAME, 10, [stockId, unrelatedId]);
  for (let ageDays = 1; ageDays < 200; ageDays++) addStock('AB', ageDays, [fatherId]);
  addStock('nacre', 120, [], 'FOUNDER');
  return lab;
}

async function openGenealogy(page: Page, stockCode: string): Promise<void> {
  await fillSearch(page, stockCode);
  await pressButton(page, new RegExp(stockCode));
  await page.getByRole('tab', { name: 'Genealogy' }).click();
}

test('genealogy', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', createPedigreeLab());
  await openSection(page, 'Stocks');
  await openGenealogy(page, 'FOUNDER');
  await captureScreen('genealogy-empty');
  await pressButton(page, 'Back');
  await openGenealogy(page, 'FLI-F4');
  await captureScreen('genealogy');

  if (await getButton(page, '2 generations').isVisible()) {
    await pressButton(page, '2 generations');
    await pressButton(page, '5 generations');
  } else {
    await page.getByRole('radio', { name: '5' }).click();
  }
  await pressButton(page, 'Fit the tree');
  await captureScreen('genealogy-fitted');

  await pressButton(page, /^Male parent:/);
  await captureScreen('genealogy-200-offspring');
  await pressButton(page, 'Offspring: +195 more');
  await captureScreen('genealogy-offspring-list');
  await pressButton(page, 'Close');

  await pressButton(page, 'Zoom in');
  const node = getButton(page, /^Male parent:/).last();
  await waitForStablePage(page);
  const { x = 0, y = 0, width = 0, height = 0 } = (await node.boundingBox()) ?? {};
  // On a phone, only the right part of the node is in view.
  const start = { x: x + width * 0.9, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 80, start.y, { steps: 8 });
  await page.mouse.up();
  await captureScreen('genealogy-panned');
  expect((await node.boundingBox())?.x).toBeGreaterThan(x + 40);
  await expect(getButton(page, 'Offspring: +195 more')).toBeAttached();
});
