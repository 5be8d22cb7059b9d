import { voidEvents } from '../../commands';
import { findOpenAssignment } from '../../counts';
import { logDeath } from '../../health';
import { deleteStock } from '../../stocks';
import { moveFish, retireTank } from '../../tanks';
import { TestLab } from '../../testing';
import {
  addDistributedStock,
  addProtocol,
  addTransfer,
  buildSpawn,
  pushEdit,
  pushEntries,
  pushPrepared,
} from './syncFixtures';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

const pushDeletion = (type, id) => pushEdit(lab, type, lab.getRow(type, id), { deleted: true });
const prepareMove = (target) =>
  lab.prepareCommand(moveFish, { tankId: tank.id, count: 10, target });

describe('a deletion that arrives second', () => {
  it.each([
    ['strain', () => stock.strainId],
    ['tank', () => tank.id],
    ['rack', () => tank.rackId],
    ['room', () => lab.getRow('rack', tank.rackId).roomId],
  ])('gets 409 for a %s in use', (type, getId) => {
    expect(pushDeletion(type, getId())).toBe('409 recordInUse');
  });

  it('gets 409 for a protocol with a stock', () => {
    const protocolId = addProtocol(lab).id;
    lab.addStockedTank({ protocolId });
    expect(pushDeletion('protocol', protocolId)).toBe('409 recordInUse');
  });

  it.each([
    ['a death', () => lab.runCommand(logDeath, { tankId: tank.id, count: 1 })],
    ['offspring', () => pushEntries(lab, buildSpawn(lab, stock, lab.addTank().id))],
    ['a distribution', () => addDistributedStock(lab, { stock, tank })],
    ['a pending export', () => addTransfer(lab, 'export', stock.id)],
  ])('gets 409 for a stock with %s', (_title, addUsage) => {
    addUsage();
    expect(pushDeletion('stock', stock.id)).toBe('409 recordInUse');
  });

  it("gets 409 when a member retires a tank that now holds another member's fish", () => {
    const tankId = lab.addTank().id;
    const retirement = lab.prepareCommand(retireTank, { tankId }, lab.otherMember);
    pushPrepared(lab, prepareMove({ tankId }));
    expect(pushPrepared(lab, retirement, lab.otherMember)).toBe('409 recordInUse');
  });

  it('gets 409 for a shelf that now has a tank', () => {
    lab.addTank({ position: { rackId: tank.rackId, row: 3, col: 1 } });
    expect(pushEdit(lab, 'rack', lab.getRow('rack', tank.rackId), { rows: 2 })).toBe(
      '409 tanksOutsideRack',
    );
  });
});

describe('a use that arrives second', () => {
  it('restores a retired tank', () => {
    const { id: tankId, col } = lab.addTank();
    const move = prepareMove({ tankId });
    lab.runCommand(retireTank, { tankId });
    pushPrepared(lab, move);
    expect(lab.getRow('tank', tankId)).toMatchObject({ state: 'active', stockId: stock.id, col });
  });

  it('restores a retired tank without a position if its slot is taken', () => {
    const tankId = lab.addTank().id;
    const move = prepareMove({ tankId });
    lab.runCommand(retireTank, { tankId });
    lab.addTank();
    pushPrepared(lab, move);
    expect(lab.getRow('tank', tankId)).toMatchObject({ state: 'active', rackId: null });
  });

  it('restores a rack and its room', () => {
    const rack = lab.addRack({ room: { name: 'Nursery' } });
    const move = prepareMove({ position: { rackId: rack.id, row: 1, col: 1 } });
    pushDeletion('rack', rack.id);
    expect(pushDeletion('room', rack.roomId)).toBe('accepted');
    pushPrepared(lab, move);
    expect(lab.getRow('rack', rack.id).deleted).toBe(false);
    expect(lab.getRow('room', rack.roomId).deleted).toBe(false);
  });

  it('restores a stock with its tank and strain', () => {
    const death = lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 });
    pushDeletion('stock', stock.id);
    expect(pushDeletion('strain', stock.strainId)).toBe('accepted');
    pushPrepared(lab, death);
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(9);
    expect(lab.getRow('strain', stock.strainId).deleted).toBe(false);
  });

  it('restores the strain of a stock that a void makes live', () => {
    const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
    expect(pushDeletion('strain', stock.strainId)).toBe('accepted');
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });
    expect(lab.getRow('strain', stock.strainId).deleted).toBe(false);
  });

  it('restores, with its fish, the corrected parent of an archived stock', () => {
    const parent = lab.addStockedTank({ ageDays: 400 }).stock;
    lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
    lab.runCommand(deleteStock, { stockId: parent.id });
    pushEdit(lab, 'stock', stock, { femaleParentId: parent.id });
    expect(lab.getRow('stock', parent.id)).toMatchObject({ deleted: false, currentCount: 10 });
  });
});

describe('a deleted distributed stock', () => {
  let targetTankId, distributedStock, death;

  beforeEach(() => {
    targetTankId = lab.addTank().id;
    distributedStock = addDistributedStock(lab, { stock, tank }, { targetTankId });
    death = lab.prepareCommand(logDeath, { tankId: targetTankId, count: 1 });
    lab.runCommand(deleteStock, { stockId: distributedStock.id });
  });

  it('returns its fish to the source', () => {
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(10);
    expect(lab.getRow('tank', targetTankId).state).toBe('empty');
  });

  it('takes the fish again when it is restored', () => {
    pushPrepared(lab, death);
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(6);
    expect(findOpenAssignment(lab.state, targetTankId).count).toBe(3);
  });

  it('inherits the corrections of its source when it is restored', () => {
    pushEdit(lab, 'stock', stock, { birthDate: '2026-01-01' });
    pushPrepared(lab, death);
    expect(lab.getRow('stock', distributedStock.id).birthDate).toBe('2026-01-01');
  });
});
