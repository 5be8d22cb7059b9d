import { parseArgs } from 'node:util';

import { exitWithError } from '@tankside/backend';
import { z } from 'zod';

import { memoryServerFactory, runSeed, startRealServerFactory } from './runSeed';

const PROGRESS_LINE_COUNT = 20;

const optionsSchema = z.object({
  server: z.enum(['memory', 'real']).default('memory'),
  seeds: z.coerce.number().int().min(1).default(100),
  'first-seed': z.coerce.number().int().min(0).default(1),
});

async function runSimulation(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { server: stringOption, seeds: stringOption, 'first-seed': stringOption },
  });
  const { server, seeds: seedCount, 'first-seed': firstSeed } = optionsSchema.parse(values);
  const factory = server === 'real' ? await startRealServerFactory() : memoryServerFactory;
  const countsByOutcome: Record<string, number> = {};
  try {
    for (let runCount = 1; runCount <= seedCount; runCount += 1) {
      for (const outcome of await runSeed(factory, firstSeed + runCount - 1)) {
        countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
      }
      if (runCount % Math.ceil(seedCount / PROGRESS_LINE_COUNT) === 0 || runCount === seedCount) {
        console.log(`${runCount} of ${seedCount} seeds passed`);
      }
    }
  } finally {
    await factory.stop?.();
  }
  console.log('Change sets by outcome:', countsByOutcome);
}

runSimulation().catch(exitWithError);
