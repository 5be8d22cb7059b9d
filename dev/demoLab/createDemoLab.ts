import type { TestLab } from '@tankside/domain/testing';

import { DemoLabBuilder, type DemoStep } from './DemoLabBuilder';
import { SeededRandom } from './SeededRandom';
import { scheduleAnimalProtocols } from './steps/animalProtocols';
import { scheduleFacility } from './steps/facility';
import { scheduleHealthEvents } from './steps/healthEvents';
import { scheduleQuarantine } from './steps/quarantine';
import { scheduleStocks } from './steps/stocks';
import { scheduleStrains } from './steps/strains';
import { scheduleDistributions } from './steps/distributions';
import { scheduleWater } from './steps/water';
import { scheduleRounds } from './steps/rounds';
import { scheduleCrosses } from './steps/crosses';
import { scheduleResearch } from './steps/research';
import { scheduleDocuments } from './steps/documents';
import { scheduleTransfers } from './steps/transfers';

/** Append new steps: a step's index is part of its random seed. */
const DEMO_STEPS: DemoStep[] = [
  scheduleFacility,
  scheduleStrains,
  scheduleAnimalProtocols,
  scheduleStocks,
  scheduleQuarantine,
  scheduleHealthEvents,
  scheduleDistributions,
  scheduleWater,
  scheduleRounds,
  scheduleCrosses,
  scheduleResearch,
  scheduleDocuments,
  scheduleTransfers,
];

interface DemoLabOptions {
  now?: string;
  timeZone?: string;
  seed?: number;
}

/** Builds the same lab for the same options, with dates relative to `now`. */
export function createDemoLab({
  now = new Date().toISOString(),
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  seed = 1,
}: DemoLabOptions = {}): TestLab {
  const builder = new DemoLabBuilder(now, timeZone, seed);
  DEMO_STEPS.forEach((step, index) => step(builder, new SeededRandom(seed + index + 1)));
  builder.runActions();
  return builder.lab;
}
