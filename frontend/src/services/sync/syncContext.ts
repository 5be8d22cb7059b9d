import type { ApiClient } from '../api/ApiClient';
import type { RequestErrorCode } from '../api/requestErrors';
import type { AutomaticBackups } from '../backup/AutomaticBackups';
import type { DocumentSync } from '../documents/DocumentSync';
import type { LabReplica } from '../replica/LabReplica';
import type { ReplicaPool } from '../replica/ReplicaPool';
import type { DeviceStorage } from '../storage/DeviceStorage';

export interface SyncStatus {
  connection: 'online' | 'syncing' | 'offline';
  /** Why the last attempt failed; null unless offline. */
  errorCode: RequestErrorCode | null;
  /** When a pull last finished since start-up. */
  lastPulledAt: string | null;
  /** The number of finished pulls since start-up, not counting those that waited in vain. */
  pullCount: number;
  /** The received part of the current pull, from 0 to 1. */
  pullProgress: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  connection: 'syncing',
  errorCode: null,
  lastPulledAt: null,
  pullCount: 0,
  pullProgress: 0,
};

/** What the steps of one lab's sync share. */
export interface SyncContext {
  labId: string;
  replica: LabReplica;
  replicas: ReplicaPool;
  device: DeviceStorage;
  api: ApiClient;
  documents: DocumentSync;
  automaticBackups: AutomaticBackups;
  getTimestamp: () => string;
  generateId: () => string;
}
