import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { addPendingExport, addPendingImport, TestLab } from '@tankside/domain/testing';
import { receiveImport, shipExport } from '@tankside/domain/transfers';

/** Runs `action` on two offline devices, syncs them in turn, and returns the second one's stocks. */
async function runOnTwoOfflineDevices(lab, action) {
  const server = new MemoryServer(lab);
  const devices = [
    await createTestDevice({ server, user: lab.manager }),
    await createTestDevice({ server, user: lab.admin }),
  ];
  server.setFailure('unreachable');
  for (const device of devices) await action(device);
  server.setFailure(null);
  for (const device of devices) await device.syncNow();
  return devices[1].state.stock.getAll();
}

function createImportFixture() {
  const lab = new TestLab();
  const { transferId, ...arrival } = addPendingImport(lab);
  const placements = [{ target: { position: lab.findFreePosition() }, count: 50 }];
  return { lab, input: { transferId, arrivals: [{ ...arrival, placements }] } };
}

it('counts an import once', async () => {
  const { lab, input } = createImportFixture();

  const stocks = await runOnTwoOfflineDevices(lab, (device) =>
    device.runCommand(receiveImport, input),
  );

  expect(stocks).toMatchObject([{ initialCount: 50, currentCount: 50 }]);
});

it('keeps a death that each device logged in its own new tank', async () => {
  const { lab, input } = createImportFixture();

  const stocks = await runOnTwoOfflineDevices(lab, async (device) => {
    const { tankIds } = await device.runCommand(receiveImport, input);
    await device.runCommand(logDeath, { tankId: tankIds[0], count: 1 });
  });

  expect(stocks).toMatchObject([{ currentCount: 48, unassignedCount: 0 }]);
});

it('counts an export once', async () => {
  const lab = new TestLab();
  const input = addPendingExport(lab, lab.addStockedTank({ count: 30 }).stock.id, 10);

  const stocks = await runOnTwoOfflineDevices(lab, (device) =>
    device.runCommand(shipExport, input),
  );

  expect(stocks).toMatchObject([{ currentCount: 20 }]);
});
