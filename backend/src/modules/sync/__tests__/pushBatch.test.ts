import { connectApiClient, runQuery, startTestServer } from '@tankside/dev/serverTesting';
import { logDeath } from '@tankside/domain/health';
import { createLabState } from '@tankside/domain/state';
import { editStock } from '@tankside/domain/stocks';
import { TestLab } from '@tankside/domain/testing';

import { PART_CHANGE_SET_COUNT } from '../pushBatch';

const FISH_COUNT = 500;
let lab, tank, stock, otherStock, server, client, seedLogLength;

beforeEach(async () => {
  lab = new TestLab({ now: '2026-06-08T09:00:00.000Z' });
  ({ tank, stock } = lab.addStockedTank({ count: FISH_COUNT }));
  otherStock = lab.addStockedTank().stock;
  server = await startTestServer(lab, { logLevel: 'silent' });
  client = await connectApiClient(server.url, lab.admin.email);
  await client.pullState();
  seedLogLength = lab.log.length;
});

afterEach(() => server.stop());

const listNewChangeSets = () => lab.log.slice(seedLogLength).map(({ changeSet }) => changeSet);
const pullStock = async ({ id }) => (await client.pullState()).stock.get(id);

function logDeaths(changeSetCount, count = 1) {
  for (let index = 0; index < changeSetCount; index++) {
    lab.advanceClock(1);
    lab.runCommand(logDeath, { tankId: tank.id, count });
  }
}

it('stores the changed field of each of two edited rows', async () => {
  lab.runCommand(editStock, { stockId: stock.id, notes: 'bleached' });
  lab.runCommand(editStock, { stockId: otherStock.id, genotype: 'het' });

  await client.pushChangeSets(listNewChangeSets());

  expect(await pullStock(stock)).toMatchObject({ notes: 'bleached', genotype: '' });
  expect(await pullStock(otherStock)).toMatchObject({ notes: '', genotype: 'het' });
});

it('stores both of two edits of one row', async () => {
  lab.runCommand(editStock, { stockId: stock.id, notes: 'bleached' });
  lab.runCommand(editStock, { stockId: stock.id, genotype: 'het' });

  await client.pushChangeSets(listNewChangeSets());

  expect(await pullStock(stock)).toMatchObject({ notes: 'bleached', genotype: 'het' });
});

describe('a batch of several parts', () => {
  it('stores every event, and the final count', async () => {
    const deathCount = 2 * PART_CHANGE_SET_COUNT + 1;
    logDeaths(deathCount);

    await client.pushChangeSets(listNewChangeSets());

    expect((await pullStock(stock)).currentCount).toBe(FISH_COUNT - deathCount);
    expect(client.state.healthEvent.getAll()).toHaveLength(deathCount);
  });

  it('answers with only the final version of a row', async () => {
    logDeaths(PART_CHANGE_SET_COUNT + 1);

    const { records } = await client.pushChangeSets(listNewChangeSets());

    expect(records.filter(({ type }) => type === 'stock')).toMatchObject([
      { data: { currentCount: FISH_COUNT - PART_CHANGE_SET_COUNT - 1 } },
    ]);
  });

  it('applies a change set once although a later part repeats it', async () => {
    logDeaths(PART_CHANGE_SET_COUNT);
    const changeSets = listNewChangeSets();

    const { results } = await client.pushChangeSets([...changeSets, changeSets[0]]);

    expect(results.at(-1)).toEqual({ id: changeSets[0].id, status: 200 });
    expect((await pullStock(stock)).currentCount).toBe(FISH_COUNT - PART_CHANGE_SET_COUNT);
  });

  it('edits a row that an earlier part created', async () => {
    const newStock = lab.addStockedTank().stock;
    logDeaths(PART_CHANGE_SET_COUNT);
    lab.runCommand(editStock, { stockId: newStock.id, notes: 'bleached' });

    await client.pushChangeSets(listNewChangeSets());

    expect((await pullStock(newStock)).notes).toBe('bleached');
  });

  it('rejects only the change set of the first part that violates a constraint', async () => {
    await runQuery(server.databaseUrl, 'ALTER TABLE health_events ADD CHECK (count <> 13)');
    logDeaths(1, 13);
    logDeaths(PART_CHANGE_SET_COUNT);
    const changeSets = listNewChangeSets();

    const { results, records } = await client.pushChangeSets(changeSets);

    expect(results.filter(({ status }) => status !== 200)).toMatchObject([
      { id: changeSets[0].id, status: 422 },
    ]);
    expect(createLabState(records).stock.get(stock.id).currentCount).toBe(
      FISH_COUNT - PART_CHANGE_SET_COUNT,
    );
  });
});
