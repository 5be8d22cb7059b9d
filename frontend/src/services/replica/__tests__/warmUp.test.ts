import { MemoryStorage } from '@tankside/dev/testAdapters';
import { voidEvents } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { listEntries } from '@tankside/domain/state';
import { generateTestId } from '@tankside/domain/testing';

import { createHistoryFixture } from '@/store/__tests__/fixtures';

import { LabReplica } from '../LabReplica';
import { warmUpReplica } from '../warmUp';

async function openReplica(lab) {
  const storage = new MemoryStorage();
  const replica = await LabReplica.open({
    storage,
    storageId: 'test',
    isSolo: false,
    getTimestamp: () => new Date().toISOString(),
    generateId: generateTestId,
    onChange: jest.fn(),
  });
  await replica.commitReplacement(() => ({ entries: listEntries(lab.state) }));
  return { replica, storage };
}

/** Runs `interrupt` after the warm-up has read the events, and before it adds them. */
function runWarmUp(replica, interrupt) {
  return warmUpReplica(replica, jest.fn().mockImplementationOnce(interrupt));
}

it('loads the older events of a live stock', async () => {
  const { lab, oldEventId } = createHistoryFixture();
  const { replica } = await openReplica(lab);

  await runWarmUp(replica);

  expect(replica.visibleState.healthEvent.get(oldEventId)).toBeDefined();
});

it('leaves the older events of an archived stock in storage', async () => {
  const { lab, death, getFishCount, oldEventId } = createHistoryFixture();
  lab.runCommand(logDeath, { ...death, count: getFishCount(lab) });
  const { replica } = await openReplica(lab);

  await runWarmUp(replica);

  expect(replica.visibleState.healthEvent.get(oldEventId)).toBeUndefined();
});

it('reads nothing the second time', async () => {
  const { replica, storage } = await openReplica(createHistoryFixture().lab);
  await runWarmUp(replica);
  const getItems = jest.spyOn(storage, 'getItems');

  await runWarmUp(replica);

  expect(getItems).not.toHaveBeenCalled();
});

it('keeps the void of an event that is saved while it reads', async () => {
  const { lab, stock, oldEventId } = createHistoryFixture();
  const { replica } = await openReplica(lab);
  const input = { eventType: 'healthEvent', eventIds: [oldEventId] };

  await runWarmUp(replica, async () => {
    await replica.loadStockEvents([stock.id]);
    await replica.runCommand(voidEvents, input, lab.admin.id);
  });

  expect(replica.visibleState.healthEvent.get(oldEventId).voidedBy).toBe(lab.admin.id);
});

it('does not add an event that a replacement removes while it reads', async () => {
  const { lab, oldEventId } = createHistoryFixture();
  const { replica } = await openReplica(lab);
  const entries = listEntries(lab.state).filter(({ data }) => data.id !== oldEventId);

  await runWarmUp(replica, () => replica.commitReplacement(() => ({ entries })));

  expect(replica.visibleState.healthEvent.get(oldEventId)).toBeUndefined();
});
