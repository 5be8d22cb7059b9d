import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage, SecureStorage } from '@/device';

export function createBrowserStorage(databaseName: string): KeyValueStorage & SecureStorage {
  const store = createStore(databaseName, 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async getItems(itemKeys) {
      const values = await getMany<string | undefined>([...itemKeys], store);
      return values.map((value) => value ?? null);
    },
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    removeItems: (itemKeys) => delMany([...itemKeys], store),
    listKeys: () => keys<string>(store),
  };
}
