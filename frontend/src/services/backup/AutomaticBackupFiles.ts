import type { FileStorage } from '@/device';

import { wrapStorageErrors } from '../storage/errors';

const DIRECTORY = 'automaticBackups';
const FILE_NAME_PATTERN = /^(\d{1,15})_([\da-f-]{36})_([\da-f-]{36})_(\d+)\.zip$/;

/** What the name of an automatic backup says about it. */
export interface AutomaticBackupFile {
  createdAt: string;
  labId: string;
  /** Differs between labs, and between a lab and its restored copy. */
  storageId: string;
  /** The number of writes to `storageId` that the file includes. */
  writeCount: number;
}

/** The automatic backups in file storage. Every failure is a `StorageError`. */
export class AutomaticBackupFiles {
  constructor(private readonly storage: FileStorage) {}

  /** Newest first. */
  async listFiles(): Promise<AutomaticBackupFile[]> {
    const names = await wrapStorageErrors(() => this.storage.listFiles(DIRECTORY));
    return names
      .flatMap((name) => parseFileName(name) ?? [])
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  }

  readFile(file: AutomaticBackupFile): Promise<Uint8Array> {
    return wrapStorageErrors(async () => {
      const bytes = await this.storage.readFile(getPath(file));
      if (!bytes) throw new Error(`file ${getPath(file)} does not exist`);
      return bytes;
    });
  }

  writeFile(file: AutomaticBackupFile, bytes: Uint8Array): Promise<void> {
    return wrapStorageErrors(() => this.storage.writeFile(getPath(file), bytes));
  }

  deleteFile(file: AutomaticBackupFile): Promise<void> {
    return wrapStorageErrors(() => this.storage.deleteFile(getPath(file)));
  }
}

function getPath({ createdAt, labId, storageId, writeCount }: AutomaticBackupFile): string {
  return `${DIRECTORY}/${Date.parse(createdAt)}_${labId}_${storageId}_${writeCount}.zip`;
}

function parseFileName(name: string): AutomaticBackupFile | undefined {
  const [, timeMs, labId, storageId, writeCount] = FILE_NAME_PATTERN.exec(name) ?? [];
  if (!labId || !storageId) return undefined;
  const createdAt = new Date(Number(timeMs)).toISOString();
  return { createdAt, labId, storageId, writeCount: Number(writeCount) };
}
