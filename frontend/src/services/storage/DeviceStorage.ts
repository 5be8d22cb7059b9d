import { Mutex } from 'async-mutex';

import type { KeyValueStorage, SecureStorage } from '@/device';

import { ignoreStorageError, StorageError, wrapStorageErrors } from './errors';
import { JsonStorage } from './JsonStorage';

const ROOT_NAME = 'device';

/** One sign-in to a server. It outlives the session while its user has pending changes. */
export interface Account {
  id: string;
  serverUrl: string;
  labId: string;
  userId: string;
  accessToken: string;
}

export interface LabIdentity {
  /** The namespace of the lab's keys. For a server lab it is the lab's ID. */
  storageId: string;
  userId: string;
}

export type SoloUploadStatus = 'checking' | 'uploading' | 'uploaded' | 'labNotEmpty' | 'forbidden';

interface Session extends LabIdentity {
  /** Null in solo mode. */
  accountId: string | null;
  soloUploadStatus: SoloUploadStatus | null;
}

interface DeviceData {
  session: Session | null;
  /** Oldest first. */
  accounts: Account[];
  soloLab: LabIdentity | null;
  /** The server and the email address of the last sign-in. */
  lastServerUrl: string | null;
  lastEmail: string | null;
  /** Whether the next sign-in tries to upload the solo lab. */
  isSoloUploadDue: boolean;
  /** Whether the server ended the last session. */
  isSessionExpired: boolean;
}

const EMPTY_DEVICE_DATA: DeviceData = {
  session: null,
  accounts: [],
  soloLab: null,
  lastServerUrl: null,
  lastEmail: null,
  isSoloUploadDue: false,
  isSessionExpired: false,
};

/** What the device stores outside its labs. */
export class DeviceStorage {
  data = EMPTY_DEVICE_DATA;
  private isLoaded = false;
  private readonly storage: JsonStorage;
  private readonly mutex = new Mutex();

  constructor(
    storage: KeyValueStorage,
    private readonly secureStorage: SecureStorage,
    private readonly onChange: () => void,
  ) {
    this.storage = new JsonStorage(storage, '');
  }

  async load(): Promise<void> {
    this.isLoaded = false;
    this.data = (await this.storage.readRoot<DeviceData>(ROOT_NAME)) ?? EMPTY_DEVICE_DATA;
    this.isLoaded = true;
  }

  /** Data that could not be read must not be overwritten. */
  assertLoaded(): void {
    if (!this.isLoaded) throw new StorageError('The device data has not been loaded');
  }

  update(getChanges: (data: DeviceData) => Partial<DeviceData>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.assertLoaded();
      const data = { ...this.data, ...getChanges(this.data) };
      await this.storage.writeRoot(ROOT_NAME, data);
      this.data = data;
      this.onChange();
    });
  }

  findAccount(accountId: string | null | undefined): Account | undefined {
    return this.data.accounts.find((account) => account.id === accountId);
  }

  findSessionAccount(): Account | undefined {
    return this.findAccount(this.data.session?.accountId);
  }

  /** Returns the newest account of each user of `labId`, by user ID. */
  getAccountsByUserId(labId: string): Map<string, Account> {
    const accounts = this.data.accounts.filter((account) => account.labId === labId);
    return new Map(accounts.map((account) => [account.userId, account]));
  }

  /** If the account is the session's, the session ends as expired. */
  async removeAccount(accountId: string): Promise<void> {
    await this.update(({ accounts, session }) => ({
      accounts: accounts.filter((account) => account.id !== accountId),
      ...(session?.accountId === accountId && { session: null, isSessionExpired: true }),
    }));
    await wrapStorageErrors(() =>
      this.secureStorage.removeItem(getRefreshTokenKey(accountId)),
    ).catch(ignoreStorageError);
  }

  readRefreshToken(accountId: string): Promise<string | null> {
    return wrapStorageErrors(() => this.secureStorage.getItem(getRefreshTokenKey(accountId)));
  }

  writeRefreshToken(accountId: string, refreshToken: string): Promise<void> {
    return wrapStorageErrors(() =>
      this.secureStorage.setItem(getRefreshTokenKey(accountId), refreshToken),
    );
  }
}

function getRefreshTokenKey(accountId: string): string {
  return `refreshToken.${accountId}`;
}
