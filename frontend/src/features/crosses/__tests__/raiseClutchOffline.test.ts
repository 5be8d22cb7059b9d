import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { spawnStock } from '@tankside/domain/stocks';
import { createCrossFixture } from '@tankside/domain/testing';

/** Two members each raise one clutch of 50 into a tank of their own choice, offline. */
async function raiseClutchOnTwoDevices() {
  const { lab, addCross, getSpawnInput } = createCrossFixture({ now: new Date().toISOString() });
  const crossId = addCross({ outcome: 'eggs' });
  const [firstInput, secondInput] = [getSpawnInput(crossId), getSpawnInput(crossId)];
  const server = new MemoryServer(lab);
  const firstDevice = await createTestDevice({ server, user: lab.member });
  const secondDevice = await createTestDevice({ server, user: lab.otherMember });
  server.setFailure('unreachable');
  await firstDevice.runCommand(spawnStock, firstInput);
  await secondDevice.runCommand(spawnStock, secondInput);

  async function syncDevices() {
    server.setFailure(null);
    for (const device of [firstDevice, secondDevice, firstDevice]) await device.syncNow();
  }
  return { firstDevice, secondDevice, secondTankId: secondInput.target.tankId, syncDevices };
}

function listSpawnedStocks({ state }) {
  return state.stock.getAll().filter((stock) => stock.origin === 'spawned');
}

it('gives one stock for a clutch raised on two offline devices', async () => {
  const { firstDevice, secondDevice, syncDevices } = await raiseClutchOnTwoDevices();

  await syncDevices();

  expect(listSpawnedStocks(firstDevice)).toMatchObject([{ currentCount: 50 }]);
  expect(listSpawnedStocks(secondDevice)).toEqual(listSpawnedStocks(firstDevice));
});

it('applies a death logged on the second device to that one stock', async () => {
  const { firstDevice, secondDevice, secondTankId, syncDevices } = await raiseClutchOnTwoDevices();
  await secondDevice.runCommand(logDeath, { tankId: secondTankId, count: 4 });

  await syncDevices();

  expect(listSpawnedStocks(firstDevice)).toMatchObject([{ currentCount: 46 }]);
});
