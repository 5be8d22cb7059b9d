import { setImmediate } from 'node:timers/promises';

import { resubmitOrphanedChanges, selectPendingChanges, selectSessionStatus } from '@/store';

import { SeededRandom } from '../demoLab/SeededRandom';
import { INITIAL_LAB } from './initialLab';
import type { SimulatedServer } from './servers';
import { SimulatedDevice } from './SimulatedDevice';

/** Two devices share the admin's account. */
const INITIAL_USERS = [INITIAL_LAB.admin, INITIAL_LAB.admin, ...INITIAL_LAB.otherUsers];
export const DEVICE_COUNT = INITIAL_USERS.length;
const MAX_SYNC_ROUND_COUNT = 20;

/** One run: the devices, their server, and what the devices have told their users. */
export class Simulation {
  readonly devices: SimulatedDevice[] = [];
  /** The change sets whose save succeeded. */
  readonly acknowledgedIds = new Set<string>();
  /** The change sets that a user removed from Sync status. */
  readonly discardedIds = new Set<string>();

  constructor(
    readonly server: SimulatedServer,
    private restoreLatestBackup: () => Promise<void>,
  ) {}

  async startDevices(): Promise<void> {
    const random = new SeededRandom(2);
    for (const user of INITIAL_USERS) {
      const device = await SimulatedDevice.start(this.server, random);
      this.devices.push(device);
      await device.attemptSignIn(user);
    }
    await this.waitUntilIdle();
  }

  async stopDevices(): Promise<void> {
    await Promise.all(this.devices.map(({ app }) => app.stop()));
    await this.waitUntilIdle();
  }

  /** Resolves when every device waits for a held message or a timer. */
  async waitUntilIdle(): Promise<void> {
    for (;;) {
      await setImmediate();
      const requests = this.devices.flatMap(({ link }) => [...link.activeRequests]);
      if (requests.length === 0) return;
      await Promise.allSettled(requests);
    }
  }

  async backUpServer(): Promise<void> {
    this.restoreLatestBackup = await this.server.createBackup();
  }

  async restoreServer(): Promise<void> {
    await this.waitUntilIdle();
    await this.restoreLatestBackup();
  }

  async clearFaults(): Promise<void> {
    await this.waitUntilIdle();
    for (const device of this.devices) {
      device.clearStorageFailures();
      device.link.clearFaults();
    }
    await this.waitUntilIdle();
  }

  /** Syncs each device in turn, until a round adds nothing to the audit log. */
  async syncUntilStable(): Promise<void> {
    let previousLength = (await this.server.readAuditLog()).length;
    for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
      for (const device of this.devices) await this.syncDevice(device);
      const { length } = await this.server.readAuditLog();
      if (length === previousLength) return;
      previousLength = length;
    }
    throw new Error(`The audit log still grows after ${MAX_SYNC_ROUND_COUNT} rounds`);
  }

  /** Does what Sync status asks for on each device that lists orphaned changes. */
  async resubmitOrphans(): Promise<void> {
    const devices = this.devices.filter(({ app }) =>
      app.select(selectPendingChanges).some((change) => change.isOrphaned),
    );
    for (const device of devices) {
      await device.attemptSignIn(INITIAL_LAB.admin);
      await this.waitUntilIdle();
      await device.app.dispatch(resubmitOrphanedChanges());
    }
    if (devices.length === 0) return;
    await this.syncUntilStable();
    // The resubmitted changes can unblock rejected ones, whose authors may be signed out too.
    await this.resubmitOrphans();
  }

  /** If the server has ended the session, the admin signs in. */
  private async syncDevice(device: SimulatedDevice): Promise<void> {
    await device.app.syncNow();
    await this.waitUntilIdle();
    if (device.app.select(selectSessionStatus) !== 'signedOut') return;
    await device.attemptSignIn(INITIAL_LAB.admin);
    await this.waitUntilIdle();
  }
}
