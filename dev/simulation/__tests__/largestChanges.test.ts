import { moveToProtocol } from '@tankside/domain/animalCare';
import { MAX_PUSH_BODY_BYTES, MAX_PUSH_CHANGE_SET_COUNT } from '@tankside/domain/api';
import { deleteRack } from '@tankside/domain/facility';
import * as model from '@tankside/domain/model';
import { saveProtocol } from '@tankside/domain/protocols';
import {
  importBatch,
  listImportBatches,
  parseTable,
  planImport,
  suggestColumns,
} from '@tankside/domain/spreadsheetImport';
import { readSpreadsheet } from '@tankside/domain/spreadsheetReader';
import { distributeStock, MAX_DISTRIBUTION_TARGET_COUNT } from '@tankside/domain/stocks';
import { MAX_CHANGE_SET_ENTRY_COUNT } from '@tankside/domain/sync';
import { listRackShelves } from '@tankside/domain/tanks';
import { addPendingImport, TestLab } from '@tankside/domain/testing';
import { createTransfer, receiveImport, shipExport } from '@tankside/domain/transfers';

import { runCommand, selectSyncSummary } from '@/store';

import { MemoryServer } from '../../memoryServer';
import { createTestDevice } from '../../testing/headless';

/** Three bytes a character, the most that UTF-8 needs for one UTF-16 code unit. */
const createLongestText = (length) => '魚'.repeat(length);
const NAME = createLongestText(model.MAX_NAME_LENGTH);
const NOTES = createLongestText(model.MAX_NOTES_LENGTH);

let lab;

beforeEach(() => {
  lab = new TestLab({ now: '2026-06-08T09:00:00.000Z' });
});

function addLargestRack() {
  const rack = lab.addRack({ rows: model.MAX_ROW_COUNT, cols: model.MAX_COLUMN_COUNT });
  const slots = listRackShelves(lab.state, rack).flat();
  return { rackId: rack.id, targets: slots.map(({ position }) => ({ position })) };
}

/** Runs `saveChanges` offline, syncs, and resolves to the state of a server that refused nothing. */
async function syncChanges(saveChanges) {
  const server = new MemoryServer(lab);
  const device = await createTestDevice({ server, user: lab.admin });
  server.setFailure('unreachable');
  await saveChanges(device);
  server.setFailure(null);
  const handleRequest = jest.spyOn(server, 'handleRequest');
  await device.syncNow();
  expect(device.select(selectSyncSummary)).toMatchObject({ pendingCount: 0, rejectedCount: 0 });

  await device.stop();
  const responses = await Promise.all(handleRequest.mock.results.map(({ value }) => value));
  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  return server.state;
}

async function listBatches(rows) {
  const text = ['Tank,Strain,Birth date,Count,Notes', ...rows].join('\n');
  const [table] = readSpreadsheet(Buffer.from(text)).value;
  const settings = { columns: suggestColumns(table.headers), dateOrder: 'dayFirst' };
  const parsedTable = await parseTable(table, settings, lab.getDate());
  const mappings = { ownerIds: new Map(), protocols: new Map() };
  return listImportBatches(await planImport(lab.state, parsedTable, mappings, lab.admin.id));
}

it('syncs the deletion of the largest rack, full of tanks', async () => {
  const { rackId, targets } = addLargestRack();
  targets.forEach((target) => lab.addTank(target));

  const state = await syncChanges((device) => device.runCommand(deleteRack, { rackId }));

  expect(state.rack.get(rackId).deleted).toBe(true);
});

it('syncs the largest distribution of a stock with the longest texts', async () => {
  const { stock } = lab.addStockedTank({ count: 101, notes: NOTES, genotype: NAME });
  const targets = addLargestRack().targets.slice(0, MAX_DISTRIBUTION_TARGET_COUNT);
  const input = { stockId: stock.id, groups: targets.map((target) => ({ target, count: 1 })) };

  const state = await syncChanges((device) => device.runCommand(distributeStock, input));

  expect(state.stock.get(stock.id).currentCount).toBe(1);
});

it('syncs the move of more stocks to a protocol than one push holds', async () => {
  const stockCount = MAX_PUSH_CHANGE_SET_COUNT + 1;
  const rows = Array.from(
    { length: stockCount },
    (_, index) => `T${index},S${index},2026-01-05,5,`,
  );
  (await listBatches(rows)).forEach((batch) => lab.runCommand(importBatch, batch));
  const stockIds = lab.state.stock.getAll().map(({ id }) => id);
  const protocolId = lab.insertRecord('protocol', { title: 'AUP-2', kind: 'animalProtocol' }).id;

  const state = await syncChanges((device) =>
    device.runCommand(moveToProtocol, { stockIds, protocolId }),
  );

  const movedStocks = state.stock.getAll().filter((stock) => stock.protocolId === protocolId);
  expect(movedStocks).toHaveLength(stockCount);
});

it('syncs a spreadsheet whose notes exceed the size of one push', async () => {
  const rowCount = Math.ceil(MAX_PUSH_BODY_BYTES / Buffer.byteLength(NOTES));
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `T${index},S${index},2026-01-05,5,${NOTES}`,
  );

  const state = await syncChanges(async (device) => {
    for (const batch of await listBatches(rows)) await device.runCommand(importBatch, batch);
  });

  expect(state.stock.getAll().filter(({ notes }) => notes === NOTES)).toHaveLength(rowCount);
});

it('syncs the receipt and the shipment of the longest transfer, in six tanks a line', async () => {
  const { targets } = addLargestRack();
  const details = { institution: NAME, permitNo: NAME, notes: NOTES, date: lab.getDate() };
  const lines = Array.from({ length: model.MAX_TRANSFER_LINE_COUNT }, () => ({
    stockId: lab.generateId(),
    strainId: lab.addStrain('AB').id,
    genotype: NAME,
    count: 6,
  }));
  const arrivals = lines.map(({ stockId }) => ({
    stockId,
    birthDate: lab.getDate(-100),
    placements: targets.splice(0, 6).map((target) => ({ target, count: 1 })),
  }));

  const state = await syncChanges(async (device) => {
    const saveLines = (direction) =>
      device.runCommand(createTransfer, { ...details, direction, lines });
    await device.runCommand(receiveImport, { ...(await saveLines('import')), arrivals });
    await device.runCommand(shipExport, await saveLines('export'));
  });

  expect(state.transfer.getAll()).toMatchObject([{ state: 'completed' }, { state: 'completed' }]);
});

it('syncs protocols whose texts together exceed the size of one push', async () => {
  const body = createLongestText(model.MAX_PROTOCOL_BODY_LENGTH);
  const protocolCount = Math.ceil(MAX_PUSH_BODY_BYTES / Buffer.byteLength(body));

  const state = await syncChanges(async (device) => {
    for (let index = 0; index < protocolCount; index += 1) {
      await device.runCommand(saveProtocol, { title: `SOP ${index}`, kind: 'SOP', body });
    }
  });

  expect(state.protocol.getAll()).toHaveLength(protocolCount);
});

it('refuses on the device to save more entries than a change set holds', async () => {
  const targets = [...addLargestRack().targets, ...addLargestRack().targets];
  const placements = targets
    .slice(0, MAX_CHANGE_SET_ENTRY_COUNT)
    .map((target) => ({ target, count: 1 }));
  const { transferId, ...arrival } = addPendingImport(lab);
  const device = await createTestDevice({ server: new MemoryServer(lab), user: lab.admin });

  const result = await device.dispatch(
    runCommand(receiveImport, { transferId, arrivals: [{ ...arrival, placements }] }),
  );

  expect(result).toEqual({ ok: false, errorCode: 'changeTooLarge' });
});
