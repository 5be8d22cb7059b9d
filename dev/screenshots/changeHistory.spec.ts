import type { Page } from '@playwright/test';
import { HISTORY_PAGE_SIZE } from '@tankside/domain/api';
import { editStock } from '@tankside/domain/stocks';
import { TestLab } from '@tankside/domain/testing';

import { openSection, pressButton } from '../browser/userActions';
import { test } from './fixtures';
import { failRequests, stallRequests } from './requestFaults';

const HISTORY_URL_PATTERN = /\/history/;

async function openChangeHistory(page: Page, expectedText: string): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Change history');
  await page.getByText(expectedText).waitFor();
}

test('the change history of a stock', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const stockId = lab.addStockedTank({ code: 'S-1' }).stock.id;
  const notes = 'Screened for GFP at 48 hours, and kept only the bright larvae. '.repeat(4);
  const changes = { notes, initialCount: 12, ownerId: lab.otherMember.id };
  lab.runCommand(editStock, { stockId, ...changes }, lab.manager);
  await openLab('member', lab);
  await openSection(page, 'Stocks');
  await pressButton(page, /S-1/);
  await openChangeHistory(page, 'Show the full text');
  await captureScreen('change-history-stock');

  await pressButton(page, 'Back');
  await failRequests(page, HISTORY_URL_PATTERN);
  await openChangeHistory(page, 'Could not load the change history');
  await captureScreen('change-history-error');

  const emptyPage = { json: { revisions: [], nextCursor: null } };
  await page.route(HISTORY_URL_PATTERN, (route) => route.fulfill(emptyPage));
  await pressButton(page, 'Back');
  await openChangeHistory(page, 'No changes recorded');
  await captureScreen('change-history-empty');
});

test('a change history of two pages', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const stockId = lab.addStockedTank({ code: 'S-1' }).stock.id;
  for (let index = 1; index <= HISTORY_PAGE_SIZE; index++)
    lab.runCommand(editStock, { stockId, notes: `Screened ${index} times` });
  await openLab('member', lab);
  await openSection(page, 'Stocks');
  await pressButton(page, /S-1/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Change history');
  await page
    .getByText(`Screened ${HISTORY_PAGE_SIZE - 1} times`)
    .first()
    .hover();
  await page.mouse.wheel(0, 20_000);
  await failRequests(page, HISTORY_URL_PATTERN);
  await pressButton(page, 'Show older changes');
  await page.getByText('Could not load the older changes.').waitFor();
  await page.mouse.wheel(0, 20_000);
  await captureScreen('change-history-older-error');
});

test('waiting for the change history', async ({ page, context, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.addStrain('casper');
  await openLab('member', lab);
  await openSection(page, 'Strains');
  await pressButton(page, /casper/);
  await stallRequests(page, HISTORY_URL_PATTERN);
  await openChangeHistory(page, 'Loading the changes…');
  await captureScreen('change-history-loading');
  await context.setOffline(true);
  await page.getByText('Change history needs the server').waitFor();
  await captureScreen('change-history-offline');
});
