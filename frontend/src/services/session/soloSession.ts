import { getSystemTimeZone } from '@tankside/domain/dates';
import { createInitialEntries } from '@tankside/domain/state';

import type { AppServices } from '../AppServices';
import type { LabIdentity } from '../storage/DeviceStorage';
import type { SoloLabArchive } from './soloLabArchive';

/** The user can change both in Settings. */
const SOLO_LAB_NAME = 'My lab';
const SOLO_USER_NAME = 'Me';

/** Opens the device's solo lab, and creates it first if there is none. */
export function openSoloSession(services: AppServices): Promise<void> {
  return services.sessionMutex.runExclusive(async () => {
    const soloLab =
      services.device.data.soloLab ?? (await writeSoloLab(services, createEmptyArchive(services)));
    await activateSoloLab(services, soloLab);
  });
}

/** Resolves to null if the device has no solo lab. */
export async function readSoloLabArchive(services: AppServices): Promise<SoloLabArchive | null> {
  const { soloLab } = services.device.data;
  if (!soloLab) return null;
  const replica = await services.replicas.openSoloLab(soloLab);
  const { entries, log } = await replica.readAll();
  return { userId: soloLab.userId, entries, changeSets: log.map((change) => change.changeSet) };
}

/** Writes `archive` beside the solo lab, switches to it in one write, then removes the former lab. */
export function restoreSoloLab(services: AppServices, archive: SoloLabArchive): Promise<void> {
  return services.sessionMutex.runExclusive(async () => {
    const formerLab = services.device.data.soloLab;
    await activateSoloLab(services, await writeSoloLab(services, archive));
    if (formerLab) await services.replicas.removeSoloLab(formerLab);
  });
}

function createEmptyArchive({ generateId, getTimestamp }: AppServices): SoloLabArchive {
  const userId = generateId();
  const entries = createInitialEntries({
    lab: {
      id: generateId(),
      name: SOLO_LAB_NAME,
      mode: 'solo',
      timeZone: getSystemTimeZone(),
      createdAt: getTimestamp(),
    },
    admin: { id: userId, displayName: SOLO_USER_NAME, email: '' },
  });
  return { userId, entries, changeSets: [] };
}

async function writeSoloLab(
  { device, replicas, generateId }: AppServices,
  { userId, entries, changeSets }: SoloLabArchive,
): Promise<LabIdentity> {
  device.assertLoaded();
  const storageId = generateId();
  const replica = await replicas.open(storageId, { isSolo: true });
  await replica.commitReplacement(() => ({
    entries,
    appendedChanges: changeSets.map((changeSet) => ({
      changeSet,
      userId,
      actionId: changeSet.id,
      status: 'confirmed',
    })),
  }));
  return { storageId, userId };
}

async function activateSoloLab(services: AppServices, soloLab: LabIdentity): Promise<void> {
  await services.replicas.openSoloLab(soloLab);
  await services.device.update(() => ({
    soloLab,
    session: { ...soloLab, accountId: null, soloUploadStatus: null },
    isSoloUploadDue: true,
    isSessionExpired: false,
  }));
  services.setLoadStatus('loaded');
}
