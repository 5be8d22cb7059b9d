import type { Page } from '@playwright/test';

/** Makes every write of a record or a file fail, as on a full device, until the page reloads. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}
