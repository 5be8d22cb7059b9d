import type { Page } from '@playwright/test';

/** Makes every write of a record or a file fail, as on a full device, until the page reloads. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}

/** Makes every read of a record or a file fail, until the page reloads. */
export async function failStorageReads(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('The read failed', 'UnknownError');
    };
  });
}

function openStorageDatabase(page: Page) {
  return page.evaluateHandle(() => {
    const request = indexedDB.open('tankside-storage');
    return new Promise<IDBDatabase>(
      (resolve) => (request.onsuccess = () => resolve(request.result)),
    );
  });
}

/** Deletes the stored chunks that the lab's manifest names. */
export async function deleteStorageChunks(page: Page): Promise<void> {
  const database = await openStorageDatabase(page);
  await database.evaluate((connection) => {
    const store = connection.transaction('items', 'readwrite').objectStore('items');
    const request = store.getAllKeys();
    request.onsuccess = () =>
      request.result
        .filter((key) => String(key).includes(':chunk:'))
        .forEach((key) => store.delete(key));
    return new Promise<void>((resolve) => (store.transaction.oncomplete = () => resolve()));
  });
}

/** Keeps a write transaction open until the page reloads, so that every read waits. */
export async function lockStorage(page: Page): Promise<void> {
  const database = await openStorageDatabase(page);
  await database.evaluate((connection) => {
    const store = connection.transaction('items', 'readwrite').objectStore('items');
    function sendRequest() {
      store.count().onsuccess = sendRequest;
    }
    sendRequest();
  });
}
