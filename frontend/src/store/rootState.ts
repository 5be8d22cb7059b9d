import { createLabState, type LabState } from '@tankside/domain/state';

import type { AppServices } from '@/services/AppServices';
import type { AutomaticBackupStatus } from '@/services/backup/AutomaticBackups';
import type { UploadStatus } from '@/services/documents/DocumentSync';
import type { SoloUploadStatus } from '@/services/storage/DeviceStorage';
import type { LoggedChange } from '@/services/storage/journal';
import type { Partition } from '@/services/storage/partitions';
import { isSoloUploadRunning } from '@/services/sync/soloUpload';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/services/sync/syncContext';

export type SessionStatus =
  'loading' | 'signedOut' | 'firstSync' | 'ready' | 'storageError' | 'newerFormat';

export interface SessionState {
  status: SessionStatus;
  /** The server of the session, or else of the last sign-in. */
  serverUrl: string | null;
  lastEmail: string | null;
  hasSoloLab: boolean;
  /** Whether the next sign-in tries to upload the solo lab. */
  isSoloUploadDue: boolean;
  /** Whether the server, not the user, ended the last session. */
  isExpired: boolean;
  soloUploadStatus: SoloUploadStatus | null;
}

/** The last lab that was ready. It outlasts the session, for the screens that are closing. */
export interface LabView {
  state: LabState;
  userId: string | null;
  unloadedPartitions: readonly Partition[];
}

export interface SyncState extends Omit<SyncStatus, 'connection' | 'lastPulledAt'> {
  connection: SyncStatus['connection'] | 'solo';
  lastSyncedAt: string | null;
  outbox: readonly LoggedChange[];
  /** The users whose changes the device has a token to push. */
  authorizedUserIds: readonly string[];
}

export interface RootState {
  session: SessionState;
  lab: LabView;
  sync: SyncState;
  /** By `fileRef`. */
  uploadStatuses: Readonly<Record<string, UploadStatus>>;
  automaticBackup: AutomaticBackupStatus;
  /** The current time, rounded down to the minute. */
  currentMinute: string;
}

const EMPTY_OUTBOX: readonly LoggedChange[] = [];

/** Returns what screens can see of `services`. Tokens stay out of it. */
export function readRootState(services: AppServices, previous?: RootState): RootState {
  const session = readSessionState(services);
  const openSession = services.findOpenSession();
  const previousLab = previous?.lab ?? {
    state: createLabState(),
    userId: null,
    unloadedPartitions: [],
  };
  return {
    session,
    lab:
      session.status === 'ready' && openSession
        ? {
            state: openSession.replica.visibleState,
            userId: openSession.userId,
            unloadedPartitions: openSession.replica.unloadedPartitions,
          }
        : previousLab,
    sync: readSyncState(services),
    uploadStatuses: services.documents.uploadStatuses,
    automaticBackup: services.automaticBackups.getStatus(),
    currentMinute: `${services.getTimestamp().slice(0, 16)}:00.000Z`,
  };
}

function readSessionState(services: AppServices): SessionState {
  const { session, lastServerUrl, lastEmail, soloLab, isSoloUploadDue, isSessionExpired } =
    services.device.data;
  return {
    status: getSessionStatus(services),
    serverUrl: lastServerUrl,
    lastEmail,
    hasSoloLab: soloLab !== null,
    isSoloUploadDue,
    isExpired: isSessionExpired,
    soloUploadStatus: session?.soloUploadStatus ?? null,
  };
}

function getSessionStatus(services: AppServices): SessionStatus {
  if (services.loadStatus !== 'loaded') return services.loadStatus;
  const { session } = services.device.data;
  if (!session) return 'signedOut';
  const replica = services.findOpenSession()?.replica;
  if (!replica) return 'loading';
  const hasUser = replica.visibleState.user.get(session.userId) !== undefined;
  return hasUser && !isSoloUploadRunning(session.soloUploadStatus) ? 'ready' : 'firstSync';
}

function readSyncState(services: AppServices): SyncState {
  const { replica, sync } = services.findOpenSession() ?? {};
  const account = services.device.findSessionAccount();
  const { lastPulledAt, ...status } = sync?.status ?? INITIAL_SYNC_STATUS;
  return {
    ...status,
    connection: account ? status.connection : 'solo',
    lastSyncedAt: lastPulledAt ?? replica?.syncData.lastSyncedAt ?? null,
    outbox: replica?.syncData.outbox ?? EMPTY_OUTBOX,
    authorizedUserIds: account
      ? [...services.device.getAccountsByUserId(account.labId).keys()]
      : [],
  };
}
