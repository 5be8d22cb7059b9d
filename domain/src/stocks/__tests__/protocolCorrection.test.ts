import { distributeStock, editStock } from '..';
import { moveToProtocol } from '../../animalCare';
import { getProtocolUsage } from '../../protocols';
import { TestLab } from '../../testing';

let lab, first, second;

beforeEach(() => {
  lab = new TestLab();
  [first, second] = ['First', 'Second'].map(addProtocol);
});

function addProtocol(title) {
  return lab.insertRecord('protocol', { title, kind: 'animalProtocol' });
}

function addSourceStock(protocolId) {
  return lab.addStockedTank({ protocolId, count: 200 }).stock.id;
}

function addDistributedStock(stockId, group) {
  const groups = [{ target: { tankId: lab.addTank().id }, ...group }];
  return lab.runCommand(distributeStock, { stockId, groups }).stockIds[0];
}

const getUsedCount = (protocol) => getProtocolUsage(lab.state, protocol).usedCount;

it('leaves no distributed fish counted on the wrong protocol', () => {
  const stockId = addSourceStock(first.id);
  addDistributedStock(addDistributedStock(stockId, { count: 60 }), { count: 20 });

  lab.runCommand(editStock, { stockId, protocolId: second.id });

  expect([first, second].map(getUsedCount)).toEqual([0, 200]);
});

it('keeps the protocol of fish that were moved to a renewal', () => {
  const stockId = addSourceStock(first.id);
  const renewal = addProtocol('Renewal');
  lab.runCommand(moveToProtocol, { stockIds: [stockId], protocolId: renewal.id });

  lab.runCommand(editStock, { stockId, protocolId: second.id });

  expect([first, second, renewal].map(getUsedCount)).toEqual([0, 200, 200]);
});

it("gives a member's first protocol only to the distributed stocks that they own", () => {
  const stockId = addSourceStock(null);
  const distributedIds = [lab.member, lab.otherMember].map((owner) =>
    addDistributedStock(stockId, { count: 10, ownerId: owner.id }),
  );

  lab.runCommand(editStock, { stockId, protocolId: first.id }, lab.member);

  expect(distributedIds.map((id) => lab.getRow('stock', id).protocolId)).toEqual([first.id, null]);
});
