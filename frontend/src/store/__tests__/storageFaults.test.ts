import { MemoryStorage } from '@tankside/dev/testAdapters';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';

import { runCommand, selectSessionStatus, startApp, startSoloMode } from '..';
import { createLargeStrains, createServerFixture, createSoloFixture } from './fixtures';

const STRAIN_COUNT = 150;

describe.each([
  ['solo', createSoloFixture],
  ['server', () => createServerFixture('manager')],
])('a save that needs several writes in %s mode', (_mode, createFixture) => {
  it('is complete after a restart if it was acknowledged, and absent otherwise', async () => {
    let isSaved = false;
    let writeCount = 0;
    for (; !isSaved; writeCount += 1) {
      const { device, server } = await createFixture();
      server?.setFailure('unreachable');
      device.adapters.storage.failAfterWrites(writeCount);

      const result = await device.dispatch(runCommand(createLargeStrains, { count: STRAIN_COUNT }));
      await device.restart();

      isSaved = result.ok;
      expect(device.state.strain.getAll()).toHaveLength(isSaved ? 1 + STRAIN_COUNT : 1);
    }
    expect(writeCount).toBeGreaterThan(3);
  });
});

it('keeps a save that follows an interrupted one', async () => {
  const { device, death, getFishCount } = await createSoloFixture();
  device.adapters.storage.failAfterWrites(2);
  await device.dispatch(runCommand(createLargeStrains, { count: STRAIN_COUNT }));
  device.adapters.storage.clearFailures();

  await device.runCommand(logDeath, death);
  await device.restart();

  expect(getFishCount(device)).toBe(9);
});

it('loads the lab when a failed start is retried', async () => {
  const { device } = await createSoloFixture();
  device.adapters.storage.failReads();
  await device.restart();
  expect(device.select(selectSessionStatus)).toBe('storageError');

  device.adapters.storage.clearFailures();
  await device.dispatch(startApp());

  expect(device.select(selectSessionStatus)).toBe('ready');
});

describe.each([
  ['a newer device format', /^device$/, '{"formatVersion":2}', 'newerFormat'],
  ['a newer lab format', /:manifest$/, '{"formatVersion":2}', 'newerFormat'],
  ['damaged device data', /^device$/, '{"sess', 'storageError'],
  ['a damaged chunk', /:chunk:stock/, '1:[{"id', 'storageError'],
  ['a missing chunk', /:chunk:stock/, null, 'storageError'],
  ['a missing manifest', /:manifest$/, null, 'storageError'],
  ['a gap in the journal', /:journal:0$/, null, 'storageError'],
])('storage with %s', (_description, keyPattern, value, expectedStatus) => {
  async function startOnAlteredStorage() {
    const { device, death } = await createSoloFixture();
    await device.runCommand(logDeath, death);
    await device.runCommand(logDeath, death);
    const storage = new MemoryStorage(device.adapters.storage.items);
    const key = [...storage.items.keys()].find((candidate) => keyPattern.test(candidate));
    if (value === null) storage.items.delete(key);
    else storage.items.set(key, value);
    return createTestDevice({ adapters: { storage } });
  }

  it(`has the status ${expectedStatus}`, async () => {
    const device = await startOnAlteredStorage();

    expect(device.select(selectSessionStatus)).toBe(expectedStatus);
  });

  it('is not overwritten', async () => {
    const device = await startOnAlteredStorage();

    await device.dispatch(startSoloMode());

    expect(device.adapters.storage.writeCount).toBe(0);
  });
});
