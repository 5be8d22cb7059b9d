import type { SessionResponse } from '@tankside/domain/api';

import type { AppServices } from '../AppServices';
import type { Account } from '../storage/DeviceStorage';

/** Stores the tokens of a sign-in and starts to sync. It replaces the current session. */
export function openServerSession(
  services: AppServices,
  serverUrl: string,
  { accessToken, refreshToken, user }: SessionResponse,
): Promise<void> {
  return services.sessionMutex.runExclusive(async () => {
    const { device, replicas } = services;
    const { labId, id: userId } = user;
    const account: Account = { id: services.generateId(), serverUrl, labId, userId, accessToken };
    // A token is never sent to another address than its own, and a dead address blocks the queue.
    const isAtFormerAddress = (other: Account) =>
      other.labId === labId && other.serverUrl !== serverUrl;

    device.assertLoaded();
    const replica = await replicas.open(labId, { isSolo: false });
    for (const { id } of device.data.accounts.filter(isAtFormerAddress)) {
      await device.removeAccount(id);
    }
    await device.writeRefreshToken(account.id, refreshToken);
    await device.update(({ accounts, isSoloUploadDue }) => ({
      accounts: [...accounts, account],
      session: {
        storageId: labId,
        userId,
        accountId: account.id,
        soloUploadStatus: isSoloUploadDue ? 'checking' : null,
      },
      lastServerUrl: serverUrl,
      lastEmail: user.email,
      isSessionExpired: false,
    }));
    services.startSync(labId, replica);
    services.setLoadStatus('loaded');
  });
}

/** The lab's data stays. Its sync loop pushes the user's pending changes, then revokes the tokens. */
export function closeSession(services: AppServices): Promise<void> {
  return services.sessionMutex.runExclusive(async () => {
    await services.findOpenSession()?.replica.waitUntilIdle();
    await services.device.update(() => ({ session: null, isSessionExpired: false }));
    services.setLoadStatus('loaded');
    void services.syncNow();
  });
}
