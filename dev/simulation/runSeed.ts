import fc from 'fast-check';

import { SeededRandom } from '../demoLab/SeededRandom';
import { ApiClient, startTestServer } from '../serverTesting';
import { INITIAL_LAB } from './initialLab';
import * as invariants from './invariants';
import { createMemoryServer, resetDatabase, wrapRealServer } from './servers';
import { Simulation } from './Simulation';
import { runStep, stepsArbitrary, type Step } from './steps';

/** Creates each run on a server that holds only `INITIAL_LAB`. */
interface SimulationFactory {
  createSimulation(): Promise<Simulation>;
  stop?(): Promise<void>;
}

export const memoryServerFactory: SimulationFactory = {
  async createSimulation() {
    const server = createMemoryServer();
    return new Simulation(server, await server.createBackup());
  },
};

export async function startRealServerFactory(): Promise<Required<SimulationFactory>> {
  const testServer = await startTestServer(INITIAL_LAB.entries);
  const server = wrapRealServer(testServer);
  const restoreInitialLab = await server.createBackup();
  return {
    async createSimulation() {
      await resetDatabase(testServer.databaseUrl);
      return new Simulation(server, restoreInitialLab);
    },
    stop: () => testServer.stop(),
  };
}

/**
 * Runs the steps that `seed` generates, and resolves to the outcome of each acknowledged change set:
 * `applied`, `discarded` or a rejection code. Rejects with the shrunk steps if an invariant fails.
 */
export async function runSeed(factory: SimulationFactory, seed: number): Promise<string[]> {
  let outcomes: string[] = [];
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    outcomes = await runSteps(await factory.createSimulation(), steps);
  });
  await fc.assert(property, { seed, numRuns: 1, includeErrorInReport: true });
  return outcomes;
}

async function runSteps(simulation: Simulation, steps: readonly Step[]): Promise<string[]> {
  // The app logs a programming error and continues. Here it must fail the run.
  const loggedErrors: unknown[] = [];
  const logError = console.error;
  console.error = (error: unknown) => loggedErrors.push(error);
  try {
    await simulation.startDevices();
    for (const step of steps) await runStep(simulation, step);
    await simulation.clearFaults();
    await simulation.syncUntilStable();
    await simulation.resubmitOrphans();
    await assertInvariants(simulation);
    if (loggedErrors.length > 0) throw loggedErrors[0];
    return await listOutcomes(simulation);
  } finally {
    console.error = logError;
    await simulation.stopDevices();
  }
}

async function assertInvariants(simulation: Simulation): Promise<void> {
  const { server, acknowledgedIds, discardedIds } = simulation;
  const apps = simulation.devices.map(({ app }) => app);
  const client = new ApiClient({ baseURL: server.url, adapter: server.httpAdapter });
  await client.signIn(INITIAL_LAB.admin.email);
  const serverState = await client.pullState();
  const auditLog = await server.readAuditLog();

  const keptIds = [...acknowledgedIds].filter((id) => !discardedIds.has(id));
  invariants.assertNothingLost(keptIds, auditLog, apps);
  invariants.assertAppliedOnce(serverState, INITIAL_LAB.entries, auditLog, acknowledgedIds);
  invariants.assertCountsConsistent(serverState);
  invariants.assertOneStockPerTank(serverState);
  for (const app of apps) await invariants.assertConverged(app, serverState);

  // Storage must hold the same rows as memory. A restart is costly, so it checks one device.
  const device = new SeededRandom(auditLog.length).pickItem(simulation.devices);
  device.link.isOffline = true;
  await device.crashAndRestart();
  await invariants.assertConverged(device.app, serverState);
}

async function listOutcomes({ server, devices, acknowledgedIds }: Simulation): Promise<string[]> {
  const outcomesById = new Map<string, string>();
  for (const change of devices.flatMap(({ app }) => invariants.listRefusedChanges(app))) {
    change.changeSets.forEach(({ id }) => outcomesById.set(id, change.rejection.code));
  }
  for (const entry of await server.readAuditLog()) outcomesById.set(entry.changeSet.id, 'applied');
  return [...acknowledgedIds].map((id) => outcomesById.get(id) ?? 'discarded');
}
