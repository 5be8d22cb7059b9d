import { connectApiClient, seedLab, startTestServer } from '@tankside/dev/serverTesting';
import { createChangeSet, editRecord } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { createInitialEntries } from '@tankside/domain/state';
import { generateTestId, TestLab } from '@tankside/domain/testing';

const lab = new TestLab();
const { tank, stock } = lab.addStockedTank();
const otherLabEntries = createInitialEntries({
  lab: {
    id: generateTestId(),
    name: 'Other Lab',
    mode: 'server',
    timeZone: 'UTC',
    createdAt: lab.now,
  },
  admin: { id: generateTestId(), displayName: 'Other Admin', email: 'other@example.org' },
});
let server, admin, otherAdmin;

beforeAll(async () => {
  server = await startTestServer(lab);
  await seedLab(server.databaseUrl, otherLabEntries);
  admin = await connectApiClient(server.url, lab.admin.email);
  otherAdmin = await connectApiClient(server.url, 'other@example.org');
});

afterAll(() => server.stop());

describe("another lab's admin", () => {
  it('pulls only their own lab', async () => {
    expect((await otherAdmin.pullPage()).records).toEqual(otherLabEntries);
  });

  it('cannot use its cursor', async () => {
    const params = { since: (await admin.pullPage({ pageSize: 1 })).cursor };

    expect((await otherAdmin.http.get('/sync/pull', { params })).status).toBe(410);
  });

  it('cannot log an event on its stock', async () => {
    const { changeSets } = lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 });

    expect(await otherAdmin.pushChangeSets(changeSets)).toMatchObject({
      results: [{ code: 'missingReference' }],
      records: [],
    });
  });

  it('gets none of its rows by repeating the ID of its change set', async () => {
    const { records } = await otherAdmin.pushChangeSets([lab.log.at(-1).changeSet]);

    expect(records).toEqual([]);
  });

  it('cannot edit its record by ID', async () => {
    const edit = editRecord('strain', lab.getRow('strain', stock.strainId), { name: 'Renamed' });

    await otherAdmin.pushChangeSets([createChangeSet(lab.getContext(), { records: [edit] })]);

    expect((await admin.pullState()).strain.get(stock.strainId).name).toBe('AB');
  });

  it('cannot read its statistics', async () => {
    const { data } = await otherAdmin.http.get('/stats/protocols');

    expect(data.withoutProtocol.liveCount).toBe(0);
  });

  it('cannot read its history', async () => {
    expect((await otherAdmin.http.get(`/history/stock/${stock.id}`)).data.revisions).toEqual([]);
  });

  it('cannot download its file', async () => {
    const path = `/files/${generateTestId()}`;
    await admin.http.put(path, Buffer.from('%PDF-1.7'), {
      headers: { 'Content-Type': 'application/pdf' },
    });

    expect((await admin.http.get(path)).status).toBe(200);
    expect((await otherAdmin.http.get(path)).status).toBe(404);
  });

  it('can neither list nor revoke its invitation', async () => {
    const { data } = await admin.http.post('/invitations', {
      email: 'new@example.org',
      role: 'member',
    });

    await otherAdmin.http.delete(`/invitations/${data.invitation.id}`);

    expect((await otherAdmin.http.get('/invitations')).data.invitations).toEqual([]);
    expect((await admin.http.get('/invitations')).data.invitations).toEqual([data.invitation]);
  });
});
