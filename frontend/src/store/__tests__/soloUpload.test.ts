import { MemoryServer, TEST_PASSWORD } from '@tankside/dev/memoryServer';
import { createTestDevice, TEST_SERVER_ADDRESS } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { getLab } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';

import { dismissSoloUploadOutcome, selectSession, signIn, signOut, startSoloMode } from '..';
import { createLabFixture, listSortedEntries, updateRecord } from './fixtures';

async function createUploadFixture(serverLab = new TestLab()) {
  const { lab: soloLab, ...fixture } = createLabFixture({ mode: 'solo' });
  const server = new MemoryServer(serverLab);
  const device = await createTestDevice({ soloLab, server });
  const { eventId } = await device.runCommand(logDeath, fixture.death);
  return { ...fixture, soloLab, serverLab, server, device, eventId };
}

it('uploads the solo rack with its history as the work of the manager', async () => {
  const { serverLab, server, device, stock, eventId } = await createUploadFixture();

  await device.signIn(serverLab.manager);

  const managerId = serverLab.manager.id;
  expect(server.state.stock.get(stock.id)).toMatchObject({ currentCount: 9, ownerId: managerId });
  expect(server.state.healthEvent.get(eventId).userId).toBe(managerId);
  expect(listSortedEntries(device)).toEqual(listSortedEntries(server));
});

it('removes the solo lab from the device after the upload', async () => {
  const { serverLab, device } = await createUploadFixture();
  const { items } = device.adapters.storage;
  const soloKeys = [...items.keys()].filter((key) => key.startsWith('lab:'));

  await device.signIn(serverLab.manager);

  expect(soloKeys.filter((key) => items.has(key))).toEqual([]);
  expect(device.select(selectSession)).toMatchObject({
    status: 'ready',
    soloUploadStatus: 'uploaded',
    hasSoloLab: false,
  });
});

it('uploads the thresholds of the solo lab, but not its name or its user', async () => {
  const { soloLab, serverLab, server, device } = await createUploadFixture();
  const { id: userId, labId } = soloLab.admin;
  await device.runCommand(updateRecord, { type: 'lab', id: labId, name: 'Solo', crossRestDays: 9 });
  await device.runCommand(updateRecord, { type: 'user', id: userId, displayName: 'Solo' });

  await device.signIn(serverLab.admin);

  expect(getLab(server.state)).toMatchObject({ name: 'Test Lab', crossRestDays: 9 });
  expect(server.state.user.get(serverLab.admin.id).displayName).toBe('Lab Admin');
});

it('uploads the thresholds again after a server restore', async () => {
  const { soloLab, serverLab, server, device } = await createUploadFixture();
  const snapshot = server.createSnapshot();
  await device.runCommand(updateRecord, { type: 'lab', id: soloLab.admin.labId, crossRestDays: 9 });
  await device.signIn(serverLab.admin);

  server.restoreSnapshot(snapshot);
  await device.syncNow();

  expect(getLab(server.state).crossRestDays).toBe(9);
});

it('resumes after an interruption at each write', async () => {
  let isInterrupted = true;
  // The first write stores the session.
  for (let writeCount = 1; isInterrupted; writeCount += 1) {
    const { serverLab, server, device, getFishCount } = await createUploadFixture();
    const { email } = serverLab.manager;
    device.adapters.storage.failAfterWrites(writeCount);
    await device.dispatch(
      signIn({ serverAddress: TEST_SERVER_ADDRESS, email, password: TEST_PASSWORD }),
    );
    await device.syncNow();
    isInterrupted = device.select(selectSession).status === 'firstSync';

    device.adapters.storage.clearFailures();
    await device.restart();
    await device.syncNow();

    expect(device.select(selectSession).soloUploadStatus).toBe('uploaded');
    expect([getFishCount(server), getFishCount(device)]).toEqual([9, 9]);
  }
});

it('resumes when the response to its first push is lost', async () => {
  const { serverLab, server, device, getFishCount } = await createUploadFixture();
  server.failNextRequest('lostResponse', '/sync/push');

  await device.signIn(serverLab.manager);
  await device.syncNow();

  expect(getFishCount(server)).toBe(9);
});

it('leaves the upload to a manager when a member signs in first', async () => {
  const { serverLab, server, device, getFishCount } = await createUploadFixture();
  await device.signIn(serverLab.member);
  expect(device.select(selectSession).soloUploadStatus).toBe('forbidden');

  await device.dispatch(signOut());
  await device.signIn(serverLab.manager);

  expect(getFishCount(server)).toBe(9);
});

describe('connecting to a lab that is not empty', () => {
  async function connectToUsedLab() {
    const fixture = await createUploadFixture(createLabFixture().lab);
    await fixture.device.signIn(fixture.serverLab.manager);
    return fixture;
  }

  it('uploads nothing and reports it', async () => {
    const { server, device, stock } = await connectToUsedLab();

    expect(server.state.stock.get(stock.id)).toBeUndefined();
    expect(device.select(selectSession)).toMatchObject({
      status: 'ready',
      soloUploadStatus: 'labNotEmpty',
    });
  });

  it('keeps the solo rack on the device', async () => {
    const { device, getFishCount } = await connectToUsedLab();

    await device.dispatch(signOut());
    await device.dispatch(startSoloMode());

    expect(getFishCount(device)).toBe(9);
  });

  it('stops reporting it once that is dismissed', async () => {
    const { device } = await connectToUsedLab();

    await device.dispatch(dismissSoloUploadOutcome());

    expect(device.select(selectSession).soloUploadStatus).toBeNull();
  });
});
