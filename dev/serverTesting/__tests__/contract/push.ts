import { MAX_PUSH_CHANGE_SET_COUNT, pushResponseSchema } from '@tankside/domain/api';
import { voidEvents } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { createLabState } from '@tankside/domain/state';

import { expectError } from './ContractLab';

export function describePush(createLab) {
  let lab, tank, stock;

  beforeEach(() => {
    lab = createLab();
    ({ tank, stock } = lab.addStockedTank({ count: 30 }));
  });

  const buildDeath = (fields = {}) =>
    lab.buildChangeSet({
      events: [
        ['healthEvent', { stockId: stock.id, tankId: tank.id, kind: 'death', count: 1, ...fields }],
      ],
    });
  const buildReading = () =>
    lab.buildChangeSet({
      events: [['waterReading', { rackId: tank.rackId, param: 'pH', value: 7.2 }]],
    });
  const pullFishCount = async (client) =>
    (await client.pullState()).stock.get(stock.id).currentCount;

  it('returns the rows that it wrote, derived ones included', async () => {
    const client = await lab.connectAs(lab.member);

    const { records } = pushResponseSchema.parse(await client.pushChangeSets([buildDeath()]));

    expect(records).toMatchObject([
      { type: 'healthEvent', data: { count: 1 } },
      { type: 'stock', data: { currentCount: 29 } },
      { type: 'tankAssignment', data: { count: 29 } },
    ]);
  });

  it('returns no rows with omitRecords', async () => {
    const client = await lab.connectAs(lab.member);

    const { data } = await client.http.post('/sync/push', {
      changeSets: [buildDeath()],
      omitRecords: true,
    });

    expect(data).toMatchObject({ results: [{ status: 200 }], records: [] });
  });

  it('answers a repeated push identically, without applying it again', async () => {
    const client = await lab.connectAs(lab.member);
    const changeSets = [
      buildDeath(),
      buildReading(),
      lab.buildEdit('stock', stock, { notes: 'Shy' }),
    ];

    const firstResponse = await client.pushChangeSets(changeSets);

    expect(await client.pushChangeSets(changeSets)).toEqual(firstResponse);
    expect(await pullFishCount(client)).toBe(29);
  });

  it('applies a change set once if a batch has it twice', async () => {
    const client = await lab.connectAs(lab.member);
    const death = buildDeath();

    const { results } = await client.pushChangeSets([death, death]);

    expect(results).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await pullFishCount(client)).toBe(29);
  });

  it('applies each of many parallel pushes exactly once', async () => {
    const client = await lab.connectAs(lab.member);
    const deaths = Array.from({ length: 11 }, () => buildDeath());

    await Promise.all([...deaths, ...deaths].map((death) => client.pushChangeSets([death])));

    expect(await pullFishCount(client)).toBe(19);
  });

  it('refuses a stored event under a new change set ID', async () => {
    const reading = buildReading();
    lab.applyChangeSet(reading);
    const client = await lab.connectAs(lab.member);

    const { results } = await client.pushChangeSets([{ ...reading, id: lab.generateId() }]);

    expect(results).toMatchObject([{ status: 409, code: 'duplicateEvent' }]);
  });

  it('voids a stored reading', async () => {
    lab.applyChangeSet(buildReading());
    const [{ id }] = lab.state.waterReading.getAll();
    const client = await lab.connectAs(lab.manager);

    await client.pushChangeSets([
      lab.buildCommand(voidEvents, { eventType: 'waterReading', eventIds: [id] }),
    ]);

    expect((await client.pullState()).waterReading.get(id).voidedBy).toBe(lab.manager.id);
  });

  it.each([
    ['a count out of range', { count: 2 ** 40 }, 'invalidEntry'],
    ['a NUL character', { sign: 'a\u0000b' }, 'invalidEntry'],
    ['an unpaired surrogate', { sign: '\ud800' }, 'invalidEntry'],
    ['an impossible time', { at: '2026-02-30T00:00:00.000Z' }, 'invalidEntry'],
    ['an unknown stock', { stockId: '11111111-1111-4111-8111-111111111111' }, 'missingReference'],
  ])('rejects only the change set with %s', async (_description, fields, code) => {
    const client = await lab.connectAs(lab.member);

    const { results } = await client.pushChangeSets([
      buildDeath(),
      buildDeath(fields),
      buildDeath(),
    ]);

    expect(results).toMatchObject([{ status: 200 }, { status: 422, code }, { status: 200 }]);
    expect(await pullFishCount(client)).toBe(28);
  });

  it('takes the author from the token', async () => {
    const client = await lab.connectAs(lab.member);

    const { records } = await client.pushChangeSets([buildDeath({ userId: lab.admin.id })]);

    expect(createLabState(records).healthEvent.getAll()).toMatchObject([{ userId: lab.member.id }]);
  });

  it("caps an event's time at the server's clock", async () => {
    const client = await lab.connectAs(lab.member);
    lab.advanceClock(24 * 60);

    const { records } = await client.pushChangeSets([
      lab.buildCommand(logDeath, { tankId: tank.id, count: 1 }),
    ]);

    const [{ at }] = createLabState(records).healthEvent.getAll();
    expect(Date.parse(at)).toBeLessThanOrEqual(Date.now());
  });

  it('refuses a batch with too many change sets', async () => {
    const { http } = await lab.connectAs(lab.member);
    const changeSets = Array(MAX_PUSH_CHANGE_SET_COUNT + 1).fill(buildDeath());

    const response = await http.post('/sync/push', { changeSets });

    expectError(response, 400, 'invalidRequest');
    expect(response.data.message).toMatch(/changeSets.*1000/);
  });
}
