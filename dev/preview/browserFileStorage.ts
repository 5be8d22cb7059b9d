import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '@/device';

import { selectFileNames } from '../testAdapters/selectFileNames';

const store = createStore('tankside-files', 'files');

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get(path, store)) ?? null;
}

export const browserFileStorage: FileStorage = {
  readFile,
  writeFile: (path, content) => set(path, content, store),
  deleteFile: (path) => del(path, store),
  listFiles: async (directoryPath) => selectFileNames(await keys<string>(store), directoryPath),
  async getFileUri(path) {
    const content = await readFile(path);
    return content && URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
  },
};
