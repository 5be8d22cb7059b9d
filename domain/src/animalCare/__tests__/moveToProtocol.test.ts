import { findDiscrepancies } from '../../attention';
import { logDeath } from '../../health';
import { getProtocolUsage, listLiveProtocolStocks } from '../../protocols';
import { deleteStock } from '../../stocks';
import { getTankContents, moveFish, setQuarantine } from '../../tanks';
import { TestLab } from '../../testing';
import { countFishNewToProtocol, moveToProtocol } from '..';

let lab, source, renewal, tank, stock, input;

beforeEach(() => {
  lab = new TestLab();
  source = lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol' });
  renewal = lab.insertRecord('protocol', { title: 'Colony renewal', kind: 'animalProtocol' });
  ({ tank, stock } = lab.addStockedTank({ protocolId: source.id, count: 30, femaleCount: 12 }));
  input = { stockIds: [stock.id], protocolId: renewal.id };
});

function listUsedCounts() {
  return [source, renewal].map((protocol) => getProtocolUsage(lab.state, protocol).usedCount);
}

it('keeps the old usage and counts the survivors on the new protocol', () => {
  lab.runCommand(logDeath, { tankId: tank.id, count: 5 });

  lab.runCommand(moveToProtocol, input);

  expect(listUsedCounts()).toEqual([30, 25]);
});

it('leaves the fish of each tank in that tank', () => {
  const otherTank = lab.addTank();
  lab.runCommand(moveFish, { tankId: tank.id, count: 10, target: { tankId: otherTank.id } });

  lab.runCommand(moveToProtocol, input);

  expect([tank, otherTank].map(({ id }) => getTankContents(lab.state, id))).toMatchObject([
    { assignment: { count: 20 }, protocol: renewal },
    { assignment: { count: 10 }, protocol: renewal },
  ]);
});

it('keeps the sex counts', () => {
  lab.runCommand(moveToProtocol, input);

  expect(getTankContents(lab.state, tank.id).assignment.femaleCount).toBe(12);
});

it('keeps a tank in quarantine', () => {
  lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });

  lab.runCommand(moveToProtocol, input);

  expect(lab.getRow('tank', tank.id).state).toBe('quarantine');
});

it('keeps the tank although the device clock is behind', () => {
  lab.advanceClock(-30);

  lab.runCommand(moveToProtocol, input);

  expect(getTankContents(lab.state, tank.id).protocol).toEqual(renewal);
});

it('lists a discrepancy for a death that syncs after the move', () => {
  const [death] = lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 }).changeSets;
  lab.runCommand(moveToProtocol, input);

  lab.applyChangeSet(death);

  expect(findDiscrepancies(lab.state)).toHaveLength(1);
});

it('does not count fish again that return to their first protocol', () => {
  lab.runCommand(moveToProtocol, input);
  const movedStocks = listLiveProtocolStocks(lab.state, renewal.id);
  expect(countFishNewToProtocol(lab.state, movedStocks, source.id)).toBe(0);

  lab.runCommand(moveToProtocol, { stockIds: [movedStocks[0].id], protocolId: source.id });

  expect(listUsedCounts()).toEqual([30, 30]);
});

it('refuses an expired protocol', () => {
  const expired = lab.insertRecord('protocol', {
    title: 'Pilot',
    kind: 'animalProtocol',
    validUntil: lab.getDate(-1),
  });

  expect(lab.getErrorCode(moveToProtocol, { ...input, protocolId: expired.id })).toBe(
    'protocolExpired',
  );
});

it('is forbidden to the member who owns the stock', () => {
  expect(() => lab.runCommand(moveToProtocol, input, lab.member)).toThrow('forbidden');
});

describe('deleting the moved stock', () => {
  function moveAndDelete(user) {
    lab.runCommand(moveToProtocol, input);
    lab.runCommand(deleteStock, { stockId: lab.getRow('tank', tank.id).stockId }, user);
  }

  it('takes its fish off the new protocol', () => {
    moveAndDelete(lab.manager);

    expect(listUsedCounts()).toEqual([30, 0]);
  });

  it('is forbidden to the member who owns it', () => {
    expect(() => moveAndDelete(lab.member)).toThrow('forbidden');
  });
});

it('does not move a stock to the protocol that it is on', () => {
  expect(lab.getErrorCode(moveToProtocol, { ...input, protocolId: source.id })).toBe(
    'nothingToMove',
  );
});
