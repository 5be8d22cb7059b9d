import { computeProtocolStats, moveToProtocol } from '@tankside/domain/animalCare';
import { protocolStatsSchema } from '@tankside/domain/api';
import { voidEvents } from '@tankside/domain/commands';
import { countDaysBetween } from '@tankside/domain/dates';
import { logDeath } from '@tankside/domain/health';
import { editStock } from '@tankside/domain/stocks';
import { recountFish } from '@tankside/domain/tanks';
import fc from 'fast-check';

import { expectError } from './ContractLab';

const HOUR_MS = 3_600_000;

const actionArbitrary = fc.record({
  kind: fc.constantFrom('death', 'death', 'recount', 'void', 'move', 'correction'),
  index: fc.nat(20),
  count: fc.integer({ min: 1, max: 12 }),
  hoursAgo: fc.nat(24 * 60),
  cause: fc.constantFrom('foundDead', 'euthanized', 'missing'),
});

/** Returns the command and the input of a generated action. */
function getCommandCall(state, now, { kind, index, count, hoursAgo, cause }) {
  const pickRow = (table) => table.getAll()[index % table.getAll().length];
  const { id: tankId, stockId } = pickRow(state.tank);
  const protocolId = pickRow(state.protocol).id;
  const at = new Date(Date.parse(now) - hoursAgo * HOUR_MS).toISOString();
  return {
    death: [logDeath, { tankId, count, cause, at }],
    recount: [recountFish, { tankId, count }],
    void: [voidEvents, { eventType: 'healthEvent', eventIds: [pickRow(state.healthEvent)?.id] }],
    move: [moveToProtocol, { stockIds: [stockId], protocolId }],
    correction: [editStock, { stockId, protocolId }],
  }[kind];
}

export function describeStats(createLab) {
  let lab, protocolId, tank;

  beforeEach(() => {
    lab = createLab();
    protocolId = lab.insertRecord('protocol', {
      title: 'Colony',
      kind: 'animalProtocol',
      approvedFishLimit: 1000,
    }).id;
    ({ tank } = lab.addStockedTank({ protocolId, count: 950 }));
  });

  async function requestStats(params) {
    return (await lab.connectAs(lab.member)).http.get('/stats/protocols', { params });
  }

  it('gives a member the usage and the deaths of each protocol', async () => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 4 });

    const { data } = await requestStats({ from: lab.getDate(), to: lab.getDate() });

    expect(protocolStatsSchema.parse(data).protocols).toMatchObject([
      { protocolId, usedCount: 950, approvedFishLimit: 1000, usedPercentage: 95, deathCount: 4 },
    ]);
  });

  it('covers 30 days by default', async () => {
    const { data } = await requestStats({});

    expect(countDaysBetween(data.from, data.to)).toBe(29);
  });

  it.each([{ from: '2027-02-01', to: '2027-01-01' }, { from: '2027-02-30' }])(
    'refuses the query %j',
    async (params) => {
      expectError(await requestStats(params), 400, 'invalidRequest');
    },
  );

  it('needs a token', async () => {
    const client = await lab.createClient();

    expectError(await client.http.get('/stats/protocols'), 401, 'unauthorized');
  });

  it('agrees with the device after every change', async () => {
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 8, maxLength: 16 }),
      fc.nat(150),
      async (actions, periodDayCount) => {
        const randomLab = createLab();
        const protocolIds = ['Colony', 'Renewal'].map(
          (title) =>
            randomLab.insertRecord('protocol', {
              title,
              kind: 'animalProtocol',
              approvedFishLimit: 50,
            }).id,
        );
        [...protocolIds, null].forEach((id) =>
          randomLab.addStockedTank({ protocolId: id, count: 40 }),
        );
        const params = { from: randomLab.getDate(-periodDayCount), to: randomLab.getDate() };
        const client = await randomLab.connectAs(randomLab.admin);
        await client.pullState();

        for (const action of actions) {
          const [command, input] = getCommandCall(client.state, randomLab.now, action);
          const { changeSets = [] } = command(client.state, input, randomLab.getContext());
          if (changeSets.length > 0) await client.pushChangeSets(changeSets);

          const { data } = await client.http.get('/stats/protocols', { params });
          expect(data).toEqual(computeProtocolStats(await client.pullState(), params));
        }
      },
    );

    await fc.assert(property, { numRuns: 8 });
  });
}
