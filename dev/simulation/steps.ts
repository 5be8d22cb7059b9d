import fc from 'fast-check';

import {
  discardChange,
  resubmitOrphanedChanges,
  retryChange,
  selectDependantChanges,
  signOut,
  warmUpLab,
} from '@/store';

import { SeededRandom } from '../demoLab/SeededRandom';
import { NETWORK_FAULTS } from './FaultyLink';
import { INITIAL_LAB } from './initialLab';
import { listRefusedChanges } from './invariants';
import { runRandomCommand } from './randomCommand';
import { saveCommand, type SimulatedDevice } from './SimulatedDevice';
import { DEVICE_COUNT, type Simulation } from './Simulation';

const MAX_STEP_COUNT = 60;
const CLOCK_SKEWS_IN_HOURS = [-2_400, -24, -0.1, 0, 0.1, 24, 2_400];

interface StepContext {
  simulation: Simulation;
  device: SimulatedDevice;
  random: SeededRandom;
}

async function saveRandomCommand({ simulation, device, random }: StepContext): Promise<void> {
  if (!device.isReady) return;
  const changeSets = await saveCommand(device.app, runRandomCommand, random);
  changeSets.forEach(({ id }) => simulation.acknowledgedIds.add(id));
}

/** Lets up to two requests pass first, so that the fault also meets refreshes and later pages. */
function queueNetworkFault({ device, random }: StepContext): void {
  const passes = Array<null>(random.drawInteger(0, 2)).fill(null);
  device.link.queuedFaults.push(...passes, random.pickItem(NETWORK_FAULTS));
}

function toggleConnection({ device: { app, link } }: StepContext): void {
  link.isOffline = !link.isOffline;
  app.adapters.network.setConnected(!link.isOffline);
}

function skewClock({ device, random }: StepContext): void {
  device.clock.skewMs = random.pickItem(CLOCK_SKEWS_IN_HOURS) * 3_600_000;
}

function failStorage({ device, random }: StepContext): void {
  const { storage, secureStorage } = device.app.adapters;
  const failingStorage = random.drawBoolean(0.8) ? storage : secureStorage;
  if (random.drawBoolean(0.8)) failingStorage.failAfterWrites(random.drawInteger(0, 6));
  else failingStorage.failReads();
}

async function switchUser({ device, random }: StepContext): Promise<void> {
  await device.app.dispatch(signOut());
  await device.attemptSignIn(random.pickItem([INITIAL_LAB.admin, ...INITIAL_LAB.otherUsers]));
}

async function retryRefusedChange({ device: { app } }: StepContext): Promise<void> {
  const [change] = listRefusedChanges(app);
  if (change) await app.dispatch(retryChange(change.id));
}

async function discardRefusedChange({ simulation, device: { app } }: StepContext): Promise<void> {
  const [change] = listRefusedChanges(app);
  if (!change) return;
  const dependants = app.select((state) => selectDependantChanges(state, change.id));
  const result = await app.dispatch(discardChange(change.id));
  if (!result.ok) return;
  for (const { id } of [change, ...dependants].flatMap(({ changeSets }) => changeSets)) {
    simulation.discardedIds.add(id);
  }
}

const ACTIONS = {
  saveCommand: { weight: 50, run: saveRandomCommand },
  syncNow: { weight: 10, run: ({ device }) => void device.app.syncNow() },
  releaseMessages: { weight: 6, run: ({ device }) => device.link.releaseMessages() },
  queueNetworkFault: { weight: 12, run: queueNetworkFault },
  toggleConnection: { weight: 3, run: toggleConnection },
  skewClock: { weight: 3, run: skewClock },
  expireTokens: { weight: 2, run: ({ simulation }) => simulation.server.expireAccessTokens() },
  failStorage: { weight: 2, run: failStorage },
  repairStorage: { weight: 2, run: ({ device }) => device.clearStorageFailures() },
  crashAndRestart: { weight: 4, run: ({ device }) => device.crashAndRestart() },
  warmUp: { weight: 3, run: ({ device }) => void device.app.dispatch(warmUpLab()) },
  switchUser: { weight: 4, run: switchUser },
  retryChange: { weight: 3, run: retryRefusedChange },
  discardChange: { weight: 1, run: discardRefusedChange },
  resubmitOrphans: {
    weight: 1,
    run: ({ device }) => device.app.dispatch(resubmitOrphanedChanges()),
  },
  backUpServer: { weight: 1, run: ({ simulation }) => simulation.backUpServer() },
  restoreServer: { weight: 2, run: ({ simulation }) => simulation.restoreServer() },
} satisfies Record<string, { weight: number; run: (context: StepContext) => unknown }>;

type ActionName = keyof typeof ACTIONS;

export interface Step {
  action: ActionName;
  deviceIndex: number;
  /** Seeds the action's own choices. */
  seed: number;
  /** Whether the next step starts while the sync work of this one is still running. */
  overlapsNext: boolean;
}

const actionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
    weight,
    arbitrary: fc.constant(name as ActionName),
  })),
);

export const stepsArbitrary: fc.Arbitrary<Step[]> = fc.noBias(
  fc.array(
    fc.record({
      action: actionArbitrary,
      deviceIndex: fc.noShrink(fc.nat(DEVICE_COUNT - 1)),
      seed: fc.noShrink(fc.nat()),
      overlapsNext: fc.boolean(),
    }),
    { maxLength: MAX_STEP_COUNT, size: 'max' },
  ),
);

export async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const device = simulation.devices[step.deviceIndex];
  if (!device) throw new RangeError(`deviceIndex must be below ${DEVICE_COUNT}`);
  simulation.server.advanceClock?.();
  await ACTIONS[step.action].run({ simulation, device, random: new SeededRandom(step.seed) });
  if (!step.overlapsNext) await simulation.waitUntilIdle();
}
