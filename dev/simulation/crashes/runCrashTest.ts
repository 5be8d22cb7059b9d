import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { logDeath } from '@tankside/domain/health';
import { MAX_FISH_COUNT, type Entry } from '@tankside/domain/model';
import { listEntries } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';

import { selectSyncErrorCode, selectSyncSummary } from '@/store';

import { SeededRandom } from '../../demoLab/SeededRandom';
import { connectApiClient, createTestDatabase } from '../../serverTesting';
import { startTestDevice, type TestDevice } from '../../testing/device';
import * as invariants from '../invariants';
import { selectAuditLog } from '../servers';
import { saveCommand } from '../SimulatedDevice';
import { ServerCluster } from './ServerCluster';

const TANK_COUNT = 20;
const MAX_SAVE_INTERVAL_MS = 1_000;
const CONNECTION_FAULT_INTERVAL_MS = 2_000;
const PROCESS_UPTIME_MS = 2_500;
const MAX_SYNC_ATTEMPT_COUNT = 10;

interface CrashTestOptions {
  deviceCount: number;
  durationSeconds: number;
}

interface CrashTestReport {
  deathCount: number;
  requestCount: number;
  killCount: number;
  terminatedConnectionCount: number;
}

/** Devices log deaths while the server fails. Rejects if a death is lost, refused or doubled. */
export async function runCrashTest(options: CrashTestOptions): Promise<CrashTestReport> {
  const lab = new TestLab({ now: new Date().toISOString() });
  for (let index = 0; index < TANK_COUNT; index += 1) lab.addStockedTank({ count: MAX_FISH_COUNT });
  const initialEntries = listEntries(lab.state);
  const database = await createTestDatabase(initialEntries);
  const random = new SeededRandom(0);
  const devices: TestDevice[] = [];
  let cluster: ServerCluster | undefined;
  try {
    cluster = await ServerCluster.start(database.url);
    while (devices.length < options.deviceCount) {
      const device = await startTestDevice({ adapters: { httpAdapter: cluster.httpAdapter } });
      devices.push(device);
      await device.signIn(random.pickItem([lab.admin, lab.manager, lab.member]), cluster.url);
    }

    const endSignal = AbortSignal.timeout(options.durationSeconds * 1_000);
    const [idLists, killCount, terminatedConnectionCount] = await Promise.all([
      Promise.all(devices.map((device) => logDeaths(device, random, endSignal))),
      killProcesses(cluster, endSignal),
      terminateConnections(cluster, endSignal),
    ]);
    // The first round pushes the last changes, and the second pulls them.
    await Promise.all(devices.map(syncUntilOnline));
    await Promise.all(devices.map(syncUntilOnline));

    const acknowledgedIds = idLists.flat();
    await assertInvariants(cluster.url, database.url, initialEntries, devices, acknowledgedIds);
    const { requestCount } = cluster;
    return {
      deathCount: acknowledgedIds.length,
      requestCount,
      killCount,
      terminatedConnectionCount,
    };
  } finally {
    await Promise.all(devices.map((device) => device.stop()));
    await cluster?.stop();
    await database.drop();
  }
}

/** Resolves to the IDs of the acknowledged change sets. */
async function logDeaths(device: TestDevice, random: SeededRandom, endSignal: AbortSignal) {
  const changeSetIds: string[] = [];
  while (!endSignal.aborted) {
    const tankId = random.pickItem(device.state.tank.getAll()).id;
    const [changeSet] = await saveCommand(device, logDeath, { tankId, count: 1 });
    if (changeSet) changeSetIds.push(changeSet.id);
    // Skips the backoff, so that every fault meets running requests.
    if (device.select(selectSyncErrorCode)) void device.syncNow();
    await setTimeout(random.drawInteger(0, MAX_SAVE_INTERVAL_MS));
  }
  return changeSetIds;
}

async function killProcesses(cluster: ServerCluster, endSignal: AbortSignal): Promise<number> {
  for (let killCount = 0; ; killCount += 1) {
    await setTimeout(PROCESS_UPTIME_MS);
    if (endSignal.aborted) return killCount;
    await cluster.killAndReplaceProcess();
  }
}

async function terminateConnections(cluster: ServerCluster, endSignal: AbortSignal) {
  let connectionCount = 0;
  while (!endSignal.aborted) {
    await setTimeout(CONNECTION_FAULT_INTERVAL_MS);
    connectionCount += await cluster.terminateConnections();
  }
  return connectionCount;
}

async function syncUntilOnline(device: TestDevice): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_SYNC_ATTEMPT_COUNT; attemptIndex += 1) {
    await device.syncNow();
    if (device.select(selectSyncSummary).connection === 'online') return;
  }
  assert.fail(`A device stays offline with errorCode ${device.select(selectSyncErrorCode)}`);
}

async function assertInvariants(
  serverUrl: string,
  databaseUrl: string,
  initialEntries: readonly Entry[],
  devices: readonly TestDevice[],
  acknowledgedIds: readonly string[],
): Promise<void> {
  const client = await connectApiClient(serverUrl, 'admin@example.org');
  const serverState = await client.pullState();
  const auditLog = await selectAuditLog(databaseUrl);
  assert.equal(auditLog.length, acknowledgedIds.length);
  invariants.assertAppliedOnce(serverState, initialEntries, auditLog, acknowledgedIds);
  invariants.assertCountsConsistent(serverState);
  for (const device of devices) await invariants.assertConverged(device, serverState);
}
