import { connectApiClient, startTestServer } from '@tankside/dev/serverTesting';
import { createChangeSet, editRecord } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { getLab } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';

let server;

afterEach(() => server.stop());

it('reads a cached period again after the time zone changes', async () => {
  const lab = new TestLab({ now: '2026-06-09T02:00:00.000Z', timeZone: 'UTC' });
  lab.runCommand(logDeath, { tankId: lab.addStockedTank().tank.id, count: 2 });
  server = await startTestServer(lab);
  const client = await connectApiClient(server.url, lab.admin.email);
  const getDeathCount = async () =>
    (await client.http.get('/stats/protocols?from=2026-06-08&to=2026-06-08')).data.total.deathCount;
  expect(await getDeathCount()).toBe(0);

  const edit = editRecord('lab', getLab(lab.state), { timeZone: 'America/New_York' });
  await client.pushChangeSets([createChangeSet(lab.getContext(), { records: [edit] })]);

  expect(await getDeathCount()).toBe(2);
});
