import { runCrashTest } from '../crashes/runCrashTest';
import { memoryServerFactory, runSeed, startRealServerFactory } from '../runSeed';
import { createMemoryServer } from '../servers';
import { Simulation } from '../Simulation';

const SEED_COUNT = 40;

it(`keeps the invariants for ${SEED_COUNT} seeds on the in-memory server`, async () => {
  const outcomes = [];

  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    outcomes.push(...(await runSeed(memoryServerFactory, seed)));
  }

  expect(outcomes).toEqual(expect.arrayContaining(['applied', 'staleVersion']));
});

it('keeps the invariants for one seed on the real server', async () => {
  const factory = await startRealServerFactory();

  const outcomes = await runSeed(factory, 1).finally(factory.stop);

  expect(outcomes).toContain('applied');
});

it('fails on a server that acknowledges a push without storing it', async () => {
  const createSimulation = async () => {
    const server = createMemoryServer();
    const httpAdapter = async (config) => {
      if (config.url !== '/sync/push') return server.httpAdapter(config);
      const results = JSON.parse(config.data).changeSets.map(({ id }) => ({ id, status: 200 }));
      return { config, status: 200, data: { results } };
    };
    return new Simulation({ ...server, httpAdapter }, await server.createBackup());
  };

  await expect(runSeed({ createSimulation }, 1)).rejects.toThrow(
    'neither applied nor in Sync status',
  );
});

it('loses and doubles no death when a server process and its connections are killed', async () => {
  const report = await runCrashTest({ deviceCount: 5, durationSeconds: 3 });

  expect(report.killCount).toBe(1);
  expect(report.deathCount).toBeGreaterThan(0);
});
