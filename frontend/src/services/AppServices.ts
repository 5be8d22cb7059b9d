import { Mutex } from 'async-mutex';

import type { DeviceAdapters } from '@/device';

import { ApiClient } from './api/ApiClient';
import { AutomaticBackupFiles } from './backup/AutomaticBackupFiles';
import { AutomaticBackups } from './backup/AutomaticBackups';
import { DocumentFiles } from './documents/DocumentFiles';
import { DocumentSync } from './documents/DocumentSync';
import type { LabReplica } from './replica/LabReplica';
import { ReplicaPool } from './replica/ReplicaPool';
import { DeviceStorage } from './storage/DeviceStorage';
import { NewerFormatError, reportUnexpectedError } from './storage/errors';
import { LabSync } from './sync/LabSync';

const MINUTE_MS = 60_000;

export interface ServiceAdapters extends Pick<
  DeviceAdapters,
  'storage' | 'secureStorage' | 'fileStorage' | 'network' | 'generateId' | 'httpAdapter'
> {
  /** Returns the current time in ISO 8601. The default is the system clock. */
  getTimestamp?: () => string;
}

type LoadStatus = 'loading' | 'loaded' | 'storageError' | 'newerFormat';

interface OpenSession {
  userId: string;
  replica: LabReplica;
  /** Undefined in solo mode. */
  sync: LabSync | undefined;
}

/** One device's storage, API client and sync loops. `listener` is called after each change. */
export class AppServices {
  loadStatus: LoadStatus = 'loading';
  readonly device: DeviceStorage;
  readonly replicas: ReplicaPool;
  readonly api: ApiClient;
  readonly documents: DocumentSync;
  readonly automaticBackups: AutomaticBackups;
  readonly onChange: () => void;
  readonly getTimestamp: () => string;
  readonly generateId: () => string;
  /** Serializes starting, stopping and each change of session. */
  readonly sessionMutex = new Mutex();
  private readonly syncsByLabId = new Map<string, LabSync>();
  private unsubscribeFromNetwork: (() => void) | undefined;
  private minuteTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly adapters: ServiceAdapters,
    listener: () => void,
  ) {
    const onChange = () => {
      this.automaticBackups.scheduleUpdate();
      listener();
    };
    const { storage, generateId, getTimestamp = () => new Date().toISOString() } = adapters;
    this.onChange = onChange;
    this.getTimestamp = getTimestamp;
    this.generateId = generateId;
    this.device = new DeviceStorage(storage, adapters.secureStorage, onChange);
    this.replicas = new ReplicaPool({ storage, getTimestamp, generateId, onChange });
    this.api = new ApiClient(this.device, adapters.httpAdapter);
    this.documents = new DocumentSync(new DocumentFiles(adapters.fileStorage), this);
    this.automaticBackups = new AutomaticBackups(
      new AutomaticBackupFiles(adapters.fileStorage),
      this,
    );
  }

  /** Loads the stored session. It does not wait for the server, and never rejects. */
  start(): Promise<void> {
    return this.sessionMutex.runExclusive(async () => {
      this.setLoadStatus('loading');
      await this.releaseResources();
      // A lost connection also starts an attempt, whose failure shows the offline banner at once.
      this.unsubscribeFromNetwork = this.adapters.network.subscribe(() => void this.syncNow());
      this.scheduleMinuteChange();
      await this.automaticBackups.loadFileList();
      try {
        await this.loadSession();
        this.setLoadStatus('loaded');
      } catch (error) {
        reportUnexpectedError(error);
        this.setLoadStatus(error instanceof NewerFormatError ? 'newerFormat' : 'storageError');
      }
    });
  }

  stop(): Promise<void> {
    return this.sessionMutex.runExclusive(() => this.releaseResources());
  }

  setLoadStatus(loadStatus: LoadStatus): void {
    this.loadStatus = loadStatus;
    this.onChange();
  }

  findOpenSession(): OpenSession | undefined {
    const { session } = this.device.data;
    const replica = session && this.replicas.find(session.storageId);
    if (!replica) return undefined;
    return { userId: session.userId, replica, sync: this.syncsByLabId.get(session.storageId) };
  }

  /** Starts the lab's sync loop, or wakes it. */
  startSync(labId: string, replica: LabReplica): void {
    const { replicas, device, api, documents, automaticBackups, getTimestamp, generateId } = this;
    const context = {
      labId,
      replica,
      replicas,
      device,
      api,
      documents,
      automaticBackups,
      getTimestamp,
      generateId,
    };
    const sync = this.syncsByLabId.get(labId) ?? new LabSync(context, this.onChange);
    this.syncsByLabId.set(labId, sync);
    sync.restart();
  }

  /** Resolves when each lab has made one attempt, successful or not. */
  async syncNow(): Promise<void> {
    // Timers do not run in the background, so the date may have changed.
    this.onChange();
    await Promise.all([...this.syncsByLabId.values()].map((sync) => sync.loop.syncNow()));
  }

  private async loadSession(): Promise<void> {
    await this.device.load();
    const { session, accounts } = this.device.data;
    if (session?.accountId === null) await this.replicas.openSoloLab(session);

    for (const labId of new Set(accounts.map((account) => account.labId))) {
      try {
        this.startSync(labId, await this.replicas.open(labId, { isSolo: false }));
      } catch (error) {
        // A lab that nobody is signed in to reports its error at the next sign-in.
        if (labId === session?.storageId) throw error;
      }
    }
  }

  private scheduleMinuteChange(): void {
    const delayMs = MINUTE_MS - (Date.parse(this.getTimestamp()) % MINUTE_MS);
    this.minuteTimer = setTimeout(() => {
      this.scheduleMinuteChange();
      this.onChange();
    }, delayMs);
  }

  private async releaseResources(): Promise<void> {
    clearTimeout(this.minuteTimer);
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = undefined;
    await Promise.all([...this.syncsByLabId.values()].map((sync) => sync.loop.stop()));
    this.syncsByLabId.clear();
    await this.documents.stop();
    await this.replicas.closeAll();
    await this.automaticBackups.stop();
  }
}
