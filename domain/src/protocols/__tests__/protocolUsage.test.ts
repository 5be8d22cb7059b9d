import { moveToProtocol } from '../../animalCare';
import { logDeath } from '../../health';
import { deleteStock, distributeStock, spawnStock } from '../../stocks';
import { addPendingImport, TestLab } from '../../testing';
import { receiveImport } from '../../transfers';
import { checkSpawn, getProtocolUsage } from '..';

function createProtocolFixture(usedCount, fields = {}) {
  const lab = new TestLab();
  const protocol = lab.insertRecord('protocol', {
    title: 'Fin regeneration',
    kind: 'animalProtocol',
    approvedFishLimit: 1000,
    ...fields,
  });
  const stocked =
    usedCount > 0 && lab.addStockedTank({ count: usedCount, protocolId: protocol.id });
  return { lab, protocol, protocolId: protocol.id, ...stocked };
}

describe('getProtocolUsage', () => {
  it('counts 200 spawned fish, 60 of them distributed, and an import of 50 as 250', () => {
    const { lab, protocol, protocolId } = createProtocolFixture(0);
    const { id: parentId, strainId } = lab.addStockedTank().stock;
    const createTarget = () => ({ tankId: lab.addTank().id });
    const { stockId } = lab.runCommand(spawnStock, {
      femaleParentId: parentId,
      maleParentId: parentId,
      strainId,
      protocolId,
      birthDate: lab.getDate(),
      count: 200,
      target: createTarget(),
    });
    lab.runCommand(distributeStock, { stockId, groups: [{ target: createTarget(), count: 60 }] });
    const { transferId, ...arrival } = addPendingImport(lab, { protocolId });
    const placements = [{ target: createTarget(), count: 50 }];
    lab.runCommand(receiveImport, { transferId, arrivals: [{ ...arrival, placements }] });

    expect(getProtocolUsage(lab.state, protocol).usedCount).toBe(250);
  });

  it('counts the survivors that move to another protocol', () => {
    const { lab, stock, tank } = createProtocolFixture(10);
    const renewal = lab.insertRecord('protocol', { title: 'Renewal', kind: 'animalProtocol' });
    lab.runCommand(logDeath, { tankId: tank.id, count: 3 });

    lab.runCommand(moveToProtocol, { stockIds: [stock.id], protocolId: renewal.id });

    expect(getProtocolUsage(lab.state, renewal).usedCount).toBe(7);
  });

  it('still counts fish that have died', () => {
    const { lab, protocol, tank } = createProtocolFixture(10);
    lab.runCommand(logDeath, { tankId: tank.id, count: 10 });

    expect(getProtocolUsage(lab.state, protocol).usedCount).toBe(10);
  });

  it('does not count a deleted stock', () => {
    const { lab, protocol, stock } = createProtocolFixture(10);
    lab.runCommand(deleteStock, { stockId: stock.id });

    expect(getProtocolUsage(lab.state, protocol).usedCount).toBe(0);
  });

  it.each([
    [570, 57, 'withinLimit'],
    [899, 89, 'withinLimit'],
    [900, 90, 'nearLimit'],
    [999, 99, 'nearLimit'],
    [1000, 100, 'limitReached'],
    [1200, 120, 'limitReached'],
  ])('shows %i of 1,000 as %i percent and %s', (usedCount, usedPercentage, level) => {
    const { lab, protocol } = createProtocolFixture(usedCount);

    expect(getProtocolUsage(lab.state, protocol)).toMatchObject({ usedPercentage, level });
  });
});

describe('checkSpawn', () => {
  function checkSpawnOf200(usedCount, fields = {}) {
    const { lab, protocolId } = createProtocolFixture(usedCount, fields);
    return checkSpawn(lab.state, { protocolId, count: 200 }, '2027-01-08');
  }

  it('blocks at the limit', () => {
    expect(checkSpawnOf200(1000)).toEqual({ isBlocked: true, errorCode: 'protocolLimitReached' });
  });

  it('states the excess of a spawn that crosses the limit', () => {
    expect(checkSpawnOf200(950)).toEqual({ isBlocked: false, excessCount: 150 });
  });

  it('allows any count without a limit', () => {
    expect(checkSpawnOf200(5000, { approvedFishLimit: null })).toEqual({
      isBlocked: false,
      excessCount: 0,
    });
  });

  it('allows a spawn on the last valid day', () => {
    expect(checkSpawnOf200(0, { validUntil: '2027-01-08' }).isBlocked).toBe(false);
  });

  it('blocks after the last valid day', () => {
    expect(checkSpawnOf200(0, { validUntil: '2027-01-07' })).toEqual({
      isBlocked: true,
      errorCode: 'protocolExpired',
    });
  });
});
