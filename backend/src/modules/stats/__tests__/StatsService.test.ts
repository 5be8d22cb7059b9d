import {
  connectApiClient,
  dumpDatabase,
  restoreDatabase,
  startTestServer,
} from '@tankside/dev/serverTesting';
import { createChangeSet, editRecord, voidEvents } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { getLab } from '@tankside/domain/state';
import { editStock } from '@tankside/domain/stocks';
import { TestLab } from '@tankside/domain/testing';

const APRIL_TIME = '2026-04-15T09:00:00.000Z';
let lab, tank, stock, protocol, server, client;

async function getStats(from = '2026-01-01', to = '2026-06-30') {
  return (await client.http.get('/stats/protocols', { params: { from, to } })).data;
}

const getDeathCount = async (from, to) => (await getStats(from, to)).total.deathCount;
const pushCommand = (command, input) =>
  client.pushChangeSets(lab.prepareCommand(command, input).changeSets);

beforeEach(async () => {
  lab = new TestLab({ now: '2026-03-09T02:00:00.000Z', timeZone: 'UTC' });
  ({ tank, stock } = lab.addStockedTank({ count: 30 }));
  protocol = lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol' });
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 });
  lab.now = '2026-06-09T09:00:00.000Z';
  server = await startTestServer(lab);
  client = await connectApiClient(server.url, lab.admin.email);
});

afterEach(() => server.stop());

it('reads a cached period again after the time zone changes', async () => {
  expect(await getDeathCount('2026-03-08', '2026-03-08')).toBe(0);

  const edit = editRecord('lab', getLab(lab.state), { timeZone: 'America/New_York' });
  await client.pushChangeSets([createChangeSet(lab.getContext(), { records: [edit] })]);

  expect(await getDeathCount('2026-03-08', '2026-03-08')).toBe(2);
});

describe('with the sums of earlier months cached', () => {
  beforeEach(() => getStats());

  it('counts a death of today', async () => {
    await pushCommand(logDeath, { tankId: tank.id, count: 3 });

    expect(await getDeathCount()).toBe(5);
  });

  it('counts a death that is dated back', async () => {
    await pushCommand(logDeath, { tankId: tank.id, count: 3, at: APRIL_TIME });

    expect(await getDeathCount()).toBe(5);
  });

  it('leaves out an earlier death that is voided', async () => {
    const [death] = lab.state.healthEvent.getAll();
    await pushCommand(voidEvents, { eventType: 'healthEvent', eventIds: [death.id] });

    expect(await getDeathCount()).toBe(0);
  });

  it("gives earlier deaths to a stock's corrected protocol", async () => {
    await pushCommand(editStock, { stockId: stock.id, protocolId: protocol.id });

    expect((await getStats()).protocols).toMatchObject([{ deathCount: 2 }]);
  });

  it('leaves out a death that a restore has lost', async () => {
    const dump = await dumpDatabase(server.databaseUrl);
    await pushCommand(logDeath, { tankId: tank.id, count: 3, at: APRIL_TIME });
    await getStats();

    await restoreDatabase(server.databaseUrl, dump);
    await pushCommand(editStock, { stockId: stock.id, notes: 'bleached' });

    expect(await getDeathCount()).toBe(2);
  });
});
