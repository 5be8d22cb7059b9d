import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { editMember } from '@tankside/domain/members';
import { createStrain } from '@tankside/domain/strains';

import { selectPendingChanges, selectReplacedChanges, selectSyncSummary, signOut } from '..';
import { createServerFixture, flushPromises, listSortedEntries, updateRecord } from './fixtures';

/** Leaves every device in a backoff, so that the test chooses which one syncs first. */
async function restoreServer(server, snapshot) {
  await flushPromises();
  server.setFailure('unreachable');
  await flushPromises();
  server.restoreSnapshot(snapshot);
  server.setFailure(null);
}

it('pushes the lost changes again, and doubles none that the server kept', async () => {
  const { server, device, death, getFishCount } = await createServerFixture();
  await device.runCommand(logDeath, death);
  await device.syncNow();
  const snapshot = server.createSnapshot();
  await device.runCommand(logDeath, death);
  await restoreServer(server, snapshot);

  await device.syncNow();

  expect(getFishCount(server)).toBe(8);
  expect(listSortedEntries(device)).toEqual(listSortedEntries(server));
});

it('pushes an edit again if a second restore loses it during the recovery', async () => {
  const { lab, server, device, stock } = await createServerFixture();
  const snapshot = server.createSnapshot();
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'GFP+' });
  await restoreServer(server, snapshot);
  const pushChangeSets = server.lab.pushChangeSets.bind(server.lab);
  server.lab.pushChangeSets = (request, context) => {
    const response = pushChangeSets(request, context);
    server.restoreSnapshot(snapshot);
    server.runCommand(updateRecord, { type: 'stock', id: stock.id, genotype: 'het' }, lab.manager);
    return response;
  };

  await device.syncNow();
  await device.syncNow();

  expect(device.select(selectReplacedChanges)).toMatchObject([
    { changeSets: [{ records: [{ changedFields: ['notes'] }] }] },
  ]);
});

it('drops the rows that the server no longer has', async () => {
  const { lab, server, device, death } = await createServerFixture();
  const snapshot = server.createSnapshot();
  server.runCommand(logDeath, death, lab.manager);
  await restoreServer(server, snapshot);

  await device.syncNow();
  await device.restart();

  expect(device.state.healthEvent.getAll()).toEqual([]);
});

it('pushes a lost edit before an edit that was made after the restore', async () => {
  const { server, device, stock } = await createServerFixture();
  const snapshot = server.createSnapshot();
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, genotype: 'het' });
  await restoreServer(server, snapshot);
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'GFP+' });

  await device.syncNow();

  expect(server.state.stock.get(stock.id)).toMatchObject({ genotype: 'het', notes: 'GFP+' });
});

it('retries a change once another device has restored the record that it needs', async () => {
  const { lab, server, device, stock } = await createServerFixture();
  const managerDevice = await createTestDevice({ server, user: lab.manager });
  const snapshot = server.createSnapshot();
  const { strainId } = await managerDevice.runCommand(createStrain, { name: 'casper' });
  await flushPromises();
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, strainId });
  await restoreServer(server, snapshot);
  await device.syncNow();
  expect(device.select(selectSyncSummary).rejectedCount).toBe(1);

  await managerDevice.syncNow();
  await flushPromises();

  expect(server.state.stock.get(stock.id).strainId).toBe(strainId);
});

it('lists only the lost changes of a user who has signed out as orphaned', async () => {
  const { lab, server, device, death } = await createServerFixture();
  await device.runCommand(logDeath, death);
  await device.syncNow();
  const snapshot = server.createSnapshot();
  const { eventId } = await device.runCommand(logDeath, death);
  await device.dispatch(signOut());
  await device.signIn(lab.manager);
  await restoreServer(server, snapshot);

  await device.syncNow();

  expect(device.select(selectPendingChanges)).toMatchObject([
    {
      userId: lab.member.id,
      isOrphaned: true,
      changeSets: [{ events: [{ data: { id: eventId } }] }],
    },
  ]);
});

it("lists a signed-out user's lost edit although another edit has taken its version", async () => {
  const { lab, server, device, stock } = await createServerFixture();
  const snapshot = server.createSnapshot();
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'GFP+' });
  await device.dispatch(signOut());
  await device.signIn(lab.manager);
  await restoreServer(server, snapshot);
  server.runCommand(updateRecord, { type: 'stock', id: stock.id, genotype: 'het' }, lab.admin);

  await device.syncNow();

  expect(device.select(selectPendingChanges)).toMatchObject([
    { userId: lab.member.id, isOrphaned: true },
  ]);
});

it('retries a change once another device has restored the role that it needs', async () => {
  const { lab, server, device } = await createServerFixture();
  const adminDevice = await createTestDevice({ server, user: lab.admin });
  const snapshot = server.createSnapshot();
  await adminDevice.runCommand(editMember, { userId: lab.member.id, role: 'manager' });
  await flushPromises();
  const { strainId } = await device.runCommand(createStrain, { name: 'casper' });
  await restoreServer(server, snapshot);
  await device.syncNow();

  await adminDevice.syncNow();
  await flushPromises();

  expect(server.state.strain.get(strainId)).toBeDefined();
});
