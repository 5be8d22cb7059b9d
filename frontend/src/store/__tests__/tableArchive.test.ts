import { createCompleteLab } from '@tankside/dev/demoLab';
import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { ENTRY_TYPES } from '@tankside/domain/model';
import { TestLab } from '@tankside/domain/testing';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { createTableArchive } from '..';
import { createHistoryFixture, createServerFixture } from './fixtures';

/** Resolves to the parsed rows of each CSV file, by entry type. */
async function exportTables(device, onProgress = () => {}) {
  const { value } = await device.dispatch(createTableArchive(onProgress));
  const tables = Object.entries(unzipSync(value)).map(([name, bytes]) => [
    name.replace('.csv', ''),
    Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data,
  ]);
  return Object.fromEntries(tables);
}

function createDeviceWithStrains(strainNames) {
  const soloLab = new TestLab({ mode: 'solo' });
  strainNames.forEach((name) => soloLab.addStrain(name));
  return createTestDevice({ soloLab });
}

it('has every row of every table', async () => {
  const lab = createCompleteLab('solo');

  const tables = await exportTables(await createTestDevice({ soloLab: lab }));

  for (const type of ENTRY_TYPES) {
    const expectedIds = lab.state[type].getAllIncludingDeleted().map((row) => row.id);
    expect(tables[type].map((row) => row.id)).toEqual(expectedIds);
  }
});

it('writes a list as JSON', async () => {
  const lab = createCompleteLab('solo');

  const { strain } = await exportTables(await createTestDevice({ soloLab: lab }));

  expect(JSON.parse(strain[0].alleles)).toEqual(lab.state.strain.getAll()[0].alleles);
});

it('lists the unloaded, the recent and the pending events, oldest first', async () => {
  const { lab, death, oldEventId, recentEventId } = createHistoryFixture('server');
  const otherTank = lab.addStockedTank().tank;
  const server = new MemoryServer(lab);
  const device = await createTestDevice({ server, user: lab.manager });
  server.setFailure('serverError');
  const { eventId } = await device.runCommand(logDeath, {
    tankId: otherTank.id,
    count: death.count,
  });

  const { healthEvent } = await exportTables(device);

  expect(healthEvent.map((row) => row.id)).toEqual([oldEventId, recentEventId, eventId]);
});

it('names the stock, the tank and the author of an event', async () => {
  const { lab, stock, tank } = createHistoryFixture();

  const { healthEvent } = await exportTables(await createTestDevice({ soloLab: lab }));

  expect(healthEvent[0]).toMatchObject({
    stockCode: stock.code,
    tankLabel: tank.labelCode,
    userName: 'Lab Admin',
  });
});

it('escapes a name that a spreadsheet would evaluate', async () => {
  const { strain } = await exportTables(await createDeviceWithStrains(['-3.5ubb:EGFP']));

  expect(strain[0].name).toBe("'-3.5ubb:EGFP");
});

describe('a table of several batches', () => {
  const strainNames = Array.from({ length: 98 }, (_, index) => `line ${index}`);

  it('has one header row', async () => {
    const { strain } = await exportTables(await createDeviceWithStrains(strainNames));

    expect(strain.map((row) => row.name)).toEqual(strainNames);
  });

  it('reports the ratio of written rows after each batch', async () => {
    const ratios = [];

    await exportTables(await createDeviceWithStrains(strainNames), (ratio) => ratios.push(ratio));

    expect(ratios).toEqual([0.01, 0.02, 0.52, 1]);
  });
});

it('is forbidden for a member', async () => {
  const { device } = await createServerFixture('member');

  const result = await device.dispatch(createTableArchive(() => {}));

  expect(result).toEqual({ ok: false, errorCode: 'forbidden' });
});
