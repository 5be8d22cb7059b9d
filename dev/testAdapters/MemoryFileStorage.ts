import type { FileStorage } from '@/device';

import { selectFileNames } from './selectFileNames';

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  private areWritesFailing = false;

  failWrites(): void {
    this.areWritesFailing = true;
  }

  clearFailures(): void {
    this.areWritesFailing = false;
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    return this.files.get(path) ?? null;
  }

  async writeFile(path: string, content: Uint8Array): Promise<void> {
    if (this.areWritesFailing) throw new Error(`Simulated file write failure for path ${path}`);
    this.files.set(path, content);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    return selectFileNames([...this.files.keys()], directoryPath);
  }

  async getFileUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `memory:///${path}` : null;
  }
}
