import type { Page } from '@playwright/test';

import { fillField, fillSearch, pressButton } from './userActions';

export async function startSoloRack(
  page: Page,
  rowCount: number,
  columnCount: number,
): Promise<void> {
  await page.getByRole('radio', { name: 'Single rack on this device' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add rack');
  await fillField(page, 'Shelves', String(rowCount));
  await fillField(page, 'Slots per shelf', String(columnCount));
  await pressButton(page, 'Create rack');
}

/** Fills the required fields of Add a stock, creating the strain in passing. */
export async function fillNewStock(
  page: Page,
  pickDate: (isoDate: string) => Promise<void>,
  stock: { strainName: string; birthDate: string; fishCount: number },
): Promise<void> {
  await pressButton(page, /^Strain:/);
  await fillSearch(page, stock.strainName);
  await pressButton(page, /^Create “/);
  await pressButton(page, /^Birth date:/);
  await pickDate(stock.birthDate);
  await fillField(page, 'Number of fish', String(stock.fishCount));
}
