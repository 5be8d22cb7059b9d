import { logSickness } from '@tankside/domain/health';
import { listEntries } from '@tankside/domain/state';

import { expectError } from './ContractLab';

export function describePull(createLab) {
  let lab, tank, emptyTank, reader, writer;

  beforeEach(async () => {
    lab = createLab();
    ({ tank } = lab.addStockedTank());
    emptyTank = lab.addTank();
    reader = await lab.connectAs(lab.member);
    writer = await lab.connectAs(lab.manager);
  });

  const getEntrySet = (state) => new Set(listEntries(state));

  it.each([1, 4, 5000])('returns the whole lab in pages of %i', async (pageSize) => {
    expect(getEntrySet(await reader.pullState(pageSize))).toEqual(getEntrySet(lab.state));
  });

  it('reports how many rows remain', async () => {
    const page = await reader.pullPage({ pageSize: 5 });

    expect(page.records).toHaveLength(5);
    expect(page).toMatchObject({
      hasMore: true,
      remainingCount: listEntries(lab.state).length - 5,
    });
  });

  it('returns only what changed after the cursor, deleted records included', async () => {
    await reader.pullState();
    await writer.pushChangeSets([lab.buildEdit('tank', emptyTank, { deleted: true })]);

    expect(await reader.pullPage()).toMatchObject({
      records: [{ type: 'tank', data: { id: emptyTank.id, deleted: true } }],
      hasMore: false,
      remainingCount: 0,
    });
  });

  it('loses no row that changes between pages', async () => {
    await reader.pullPage({ pageSize: 3 });
    await writer.pushChangeSets([
      lab.buildEdit('lab', { id: lab.admin.labId }, { name: 'Changed after its page' }),
      lab.buildEdit('tank', emptyTank, { labelCode: 'Changed before its page' }),
    ]);

    expect(getEntrySet(await reader.pullState(3))).toEqual(getEntrySet(await writer.pullState()));
  });

  it('holds an empty pull open until a change arrives', async () => {
    await reader.pullState();
    // Below `timeoutSeconds`, so the test fails unless the push itself ends the wait.
    reader.http.defaults.timeout = 9_000;
    const waitingPull = reader.pullPage({ timeoutSeconds: 10 });
    await new Promise((resolve) => setTimeout(resolve, 100));

    await writer.pushChangeSets([lab.buildCommand(logSickness, { tankId: tank.id, count: 1 })]);
    await waitingPull;

    expect(reader.state.healthEvent.getAll()).toMatchObject([{ kind: 'sickness' }]);
  });

  it('ends an empty pull after its timeout', async () => {
    const { cursor } = await reader.pullPage();

    expect(await reader.pullPage({ timeoutSeconds: 0.05 })).toEqual({
      records: [],
      cursor,
      hasMore: false,
      remainingCount: 0,
    });
  });

  it.each(['11111111-1111-4111-8111-111111111111.1', 'not a cursor'])(
    'answers 410 to the cursor %s',
    async (since) => {
      expectError(await reader.http.get('/sync/pull', { params: { since } }), 410, 'unknownCursor');
    },
  );

  it('refuses a timeout above the limit', async () => {
    expectError(await reader.http.get('/sync/pull?timeoutSeconds=11'), 400, 'invalidRequest');
  });
}
