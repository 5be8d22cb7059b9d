import { findDiscrepancies } from '@tankside/domain/attention';
import { voidEvents } from '@tankside/domain/commands';
import { getDisplayCount, listOpenAssignments } from '@tankside/domain/counts';
import { logDeath } from '@tankside/domain/health';
import { stocksByProtocolId } from '@tankside/domain/state';
import { addStock, editStock } from '@tankside/domain/stocks';
import { createTank, moveFish, recountFish, retireTank } from '@tankside/domain/tanks';

export function describeConflicts(createLab) {
  let lab, tank, stock, emptyTank;

  beforeEach(() => {
    lab = createLab();
    ({ tank, stock } = lab.addStockedTank({ count: 10 }));
    emptyTank = lab.addTank();
  });

  /** Two devices push their offline work, one after the other. `statuses` are those of the second. */
  async function syncInOrder(firstChangeSet, ...secondChangeSets) {
    const firstDevice = await lab.connectAs(lab.manager);
    const secondDevice = await lab.connectAs(lab.admin);
    expect((await firstDevice.pushChangeSets([firstChangeSet])).results).toMatchObject([
      { status: 200 },
    ]);
    const { results, records } = await secondDevice.pushChangeSets(secondChangeSets);
    return {
      statuses: results.map(({ status }) => status),
      records,
      state: await firstDevice.pullState(),
    };
  }

  const buildDeath = (count) => lab.buildCommand(logDeath, { tankId: tank.id, count });
  const buildNewStock = (strainId = stock.strainId) =>
    lab.buildCommand(addStock, {
      strainId,
      birthDate: lab.getDate(-30),
      count: 5,
      target: { tankId: emptyTank.id },
    });
  const buildNewTank = (col, labelCode) =>
    lab.buildCommand(createTank, {
      position: { rackId: tank.rackId, row: 3, col },
      labelCode,
      volumeL: 3.5,
      columnSpan: 1,
    });
  const buildStockRecord = (fields) => [
    'stock',
    {
      strainId: stock.strainId,
      ownerId: lab.member.id,
      birthDate: lab.getDate(),
      origin: 'spawned',
      initialCount: 60,
      ...fields,
    },
  ];
  const getRecordId = (changeSet) => changeSet.records[0].data.id;

  it('keeps two logs of 6 deaths among 10 fish, and lists the stock', async () => {
    const { state } = await syncInOrder(buildDeath(6), buildDeath(6));

    expect(state.healthEvent.getAll()).toHaveLength(2);
    expect(getDisplayCount(state.stock.get(stock.id))).toBe(0);
    expect(findDiscrepancies(state)).toMatchObject([{ kind: 'excessRemoval', stockId: stock.id }]);
  });

  it('gives 4 fish after one of those logs is voided', async () => {
    lab.state = (await syncInOrder(buildDeath(6), buildDeath(6))).state;
    const [{ id }] = lab.state.healthEvent.getAll();
    const device = await lab.connectAs(lab.manager);

    await device.pushChangeSets([
      lab.buildCommand(voidEvents, { eventType: 'healthEvent', eventIds: [id] }),
    ]);

    expect(listOpenAssignments(await device.pullState(), stock.id)).toMatchObject([
      { tankId: tank.id, count: 4 },
    ]);
  });

  describe.each([
    ['first', (death, laterChangeSet) => syncInOrder(death, laterChangeSet)],
    ['second', (death, laterChangeSet) => syncInOrder(laterChangeSet, death)],
  ])('when the deaths sync %s', (_order, syncBoth) => {
    it('gives 8 for 2 deaths and a later recount of 8', async () => {
      const death = buildDeath(2);
      lab.advanceClock(5);

      const { state } = await syncBoth(
        death,
        lab.buildCommand(recountFish, { tankId: tank.id, count: 8 }),
      );

      expect(state.stock.get(stock.id)).toMatchObject({ currentCount: 8, eventCount: 3 });
    });

    it('gives 9 in the new tank for a death and a move of all the fish', async () => {
      const move = lab.buildCommand(moveFish, {
        tankId: tank.id,
        count: 10,
        target: { tankId: emptyTank.id },
      });

      const { state } = await syncBoth(buildDeath(1), move);

      expect(listOpenAssignments(state, stock.id)).toMatchObject([
        { tankId: emptyTank.id, count: 9 },
      ]);
    });
  });

  it('gives a tank to the first of two stocks, and lists the other', async () => {
    const [first, second] = [buildNewStock(), buildNewStock()];

    const { state } = await syncInOrder(first, second);

    expect(state.tank.get(emptyTank.id).stockId).toBe(getRecordId(first));
    expect(findDiscrepancies(state)).toContainEqual(
      expect.objectContaining({ kind: 'fishWithoutTank', stockId: getRecordId(second) }),
    );
  });

  it('keeps the second tank at one position, without a position', async () => {
    const second = buildNewTank(1, 'T-B');

    const { state } = await syncInOrder(buildNewTank(1, 'T-A'), second);

    expect(findDiscrepancies(state)).toMatchObject([
      { kind: 'tankWithoutPosition', tankId: getRecordId(second) },
    ]);
  });

  it('keeps the second tank with one label, without a label', async () => {
    const second = buildNewTank(2, 't-a');

    const { state } = await syncInOrder(buildNewTank(1, 'T-A'), second);

    expect(findDiscrepancies(state)).toMatchObject([
      { kind: 'tankWithoutLabel', tankId: getRecordId(second) },
    ]);
  });

  it('restores a deleted strain that the other device starts to use', async () => {
    const strain = lab.addStrain('TU');

    const { state } = await syncInOrder(
      lab.buildEdit('strain', strain, { deleted: true }),
      buildNewStock(strain.id),
    );

    expect(state.strain.get(strain.id).deleted).toBe(false);
  });

  it('restores a retired tank that the other device stocks', async () => {
    const { state } = await syncInOrder(
      lab.buildCommand(retireTank, { tankId: emptyTank.id }),
      buildNewStock(),
    );

    expect(state.tank.get(emptyTank.id).state).toBe('active');
  });

  it('refuses a deletion that arrives after the use', async () => {
    const strain = lab.addStrain('TU');

    const { statuses } = await syncInOrder(
      buildNewStock(strain.id),
      lab.buildEdit('strain', strain, { deleted: true }),
    );

    expect(statuses).toEqual([409]);
  });

  it("keeps two spawns that together pass a protocol's limit", async () => {
    const { id: protocolId } = lab.insertRecord('protocol', {
      title: 'Colony',
      kind: 'animalProtocol',
      approvedFishLimit: 100,
    });
    const buildSpawn = () => lab.buildChangeSet({ records: [buildStockRecord({ protocolId })] });

    const { state } = await syncInOrder(buildSpawn(), buildSpawn());

    expect(state.stock.findBy(stocksByProtocolId, protocolId)).toMatchObject([
      { initialCount: 60 },
      { initialCount: 60 },
    ]);
  });

  it('keeps a spawn from parents that have since died', async () => {
    const spawn = lab.buildChangeSet({
      records: [buildStockRecord({ femaleParentId: stock.id, maleParentId: stock.id })],
    });

    expect((await syncInOrder(buildDeath(10), spawn)).statuses).toEqual([200]);
  });

  describe.each([
    [
      'complete one import',
      (stockId) => {
        const { id } = lab.insertRecord('transfer', {
          direction: 'import',
          institution: 'Stock Centre',
          permitNo: '',
          date: lab.getDate(),
          stockIds: [stockId],
          fishCount: 60,
          lines: [{ stockId, count: 60 }],
        });
        return {
          records: [buildStockRecord({ id: stockId, origin: 'imported' })],
          events: [['transferEvent', { transferId: id, kind: 'complete' }]],
        };
      },
    ],
    [
      'raise one clutch',
      (stockId) => ({
        records: [
          buildStockRecord({ id: stockId, femaleParentId: stock.id, maleParentId: stock.id }),
        ],
        events: [['countEvent', { kind: 'assign', stockId, targetTankId: emptyTank.id }]],
      }),
    ],
  ])('when both %s', (_action, prepareEntries) => {
    it("refuses the duplicate, and still applies that device's later death", async () => {
      const stockId = lab.generateId();
      const entries = prepareEntries(stockId);
      const death = lab.buildChangeSet({
        events: [['healthEvent', { stockId, kind: 'death', count: 1 }]],
      });

      const { statuses, state } = await syncInOrder(
        lab.buildChangeSet(entries),
        lab.buildChangeSet(entries),
        death,
      );

      expect(statuses).toEqual([409, 200]);
      expect(state.stock.get(stockId).currentCount).toBe(59);
    });
  });

  it('refuses the second of two edits that together form an ancestry cycle', async () => {
    const otherStock = lab.addStockedTank().stock;
    const birthDate = lab.getDate(-50);

    const { statuses, state } = await syncInOrder(
      lab.buildCommand(editStock, { stockId: stock.id, birthDate, maleParentId: otherStock.id }),
      lab.buildCommand(editStock, { stockId: otherStock.id, birthDate, maleParentId: stock.id }),
    );

    expect(statuses).toEqual([422]);
    expect(state.stock.get(otherStock.id).maleParentId).toBeNull();
  });

  it("keeps the server's edit on a tie, and returns it with the 409", async () => {
    const { statuses, records } = await syncInOrder(
      lab.buildEdit('stock', stock, { notes: 'First' }),
      lab.buildEdit('stock', stock, { notes: 'Second' }),
    );

    expect(statuses).toEqual([409]);
    expect(records).toMatchObject([{ type: 'stock', data: { notes: 'First' } }]);
  });

  it('lets the edit with the higher version win', async () => {
    const second = lab.buildChangeSet({
      records: [['stock', { ...stock, notes: 'Second', version: stock.version + 2 }]],
    });

    const { state } = await syncInOrder(lab.buildEdit('stock', stock, { notes: 'First' }), second);

    expect(state.stock.get(stock.id).notes).toBe('Second');
  });
}
