import { createTestDevice } from '@tankside/dev/testing/headless';
import { createChangeSet, createRecord, createSuccess } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { createStrain } from '@tankside/domain/strains';

import {
  runCommand,
  selectCurrentUser,
  selectLab,
  selectSessionStatus,
  selectSyncSummary,
  signOut,
  startSoloMode,
} from '..';
import { createSoloFixture } from './fixtures';

it('is signed out after a fresh install', async () => {
  const device = await createTestDevice();

  expect(device.select(selectSessionStatus)).toBe('signedOut');
});

it('creates a solo lab in the time zone of the device, with an admin', async () => {
  const device = await createTestDevice();

  await device.dispatch(startSoloMode());

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  expect(device.select(selectSessionStatus)).toBe('ready');
  expect(device.select(selectLab)).toMatchObject({ mode: 'solo', timeZone });
  expect(device.select(selectCurrentUser).role).toBe('admin');
});

it('stays signed out if the solo lab cannot be stored', async () => {
  const device = await createTestDevice();
  device.adapters.storage.failWrites();

  const result = await device.dispatch(startSoloMode());

  expect(result).toEqual({ ok: false, errorCode: 'storageFailed' });
  expect(device.select(selectSessionStatus)).toBe('signedOut');
});

it('reopens the existing solo lab', async () => {
  const { device, getFishCount } = await createSoloFixture();
  await device.dispatch(signOut());
  await device.restart();

  await device.dispatch(startSoloMode());

  expect(getFishCount(device)).toBe(10);
});

it('confirms a save at once, with one write', async () => {
  const { device, death } = await createSoloFixture();
  const initialWriteCount = device.adapters.storage.writeCount;

  await device.runCommand(logDeath, death);

  expect(device.adapters.storage.writeCount).toBe(initialWriteCount + 1);
  expect(device.select(selectSyncSummary)).toMatchObject({ connection: 'solo', pendingCount: 0 });
});

it('checks each of two simultaneous saves against the result of the other', async () => {
  const { device, death } = await createSoloFixture();
  const logSixDeaths = () => device.dispatch(runCommand(logDeath, { ...death, count: 6 }));

  const results = await Promise.all([logSixDeaths(), logSixDeaths()]);

  expect(results).toMatchObject([{ ok: true }, { ok: false, errorCode: 'countExceedsTank' }]);
});

it('reports a failed write and does not show its change', async () => {
  const { device, death, getFishCount } = await createSoloFixture();
  device.adapters.storage.failWrites();

  const result = await device.dispatch(runCommand(logDeath, death));

  expect(result).toEqual({ ok: false, errorCode: 'storageFailed' });
  expect(getFishCount(device)).toBe(10);
});

it('saves no change set of an action if one of them is rejected', async () => {
  const { device } = await createSoloFixture();
  const createValidAndInvalidStrain = (state, _input, context) =>
    createSuccess([
      ...createStrain(state, { name: 'casper' }, context).changeSets,
      createChangeSet(context, { records: [createRecord('strain', { name: '' })] }),
    ]);

  const result = await device.dispatch(runCommand(createValidAndInvalidStrain, {}));

  expect(result).toEqual({ ok: false, errorCode: 'invalidEntry' });
  expect(device.state.strain.getAll().map((strain) => strain.name)).toEqual(['AB']);
});
