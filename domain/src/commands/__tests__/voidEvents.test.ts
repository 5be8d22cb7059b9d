import { voidEvents } from '..';
import { findOpenAssignment } from '../../counts';
import { logDeath } from '../../health';
import { moveFish, recountFish } from '../../tanks';
import { TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

/** Runs `command` on the tank, and returns the input that voids its event. */
function runVoidableCommand(command, count) {
  const { eventId } = lab.runCommand(command, {
    tankId: tank.id,
    count,
    target: { position: lab.findFreePosition() },
  });
  return { eventType: command === logDeath ? 'healthEvent' : 'countEvent', eventIds: [eventId] };
}

function moveOtherStockIntoTank() {
  lab.runCommand(moveFish, {
    tankId: lab.addStockedTank().tank.id,
    count: 10,
    target: { tankId: tank.id },
  });
}

it.each([
  ['death', logDeath, 10],
  ['move', moveFish, 10],
  ['recount', recountFish, 0],
])('returns the fish of a voided %s to their tank', (_kind, command, count) => {
  lab.runCommand(voidEvents, runVoidableCommand(command, count));
  expect(findOpenAssignment(lab.state, tank.id).count).toBe(10);
  expect(lab.getRow('stock', stock.id)).toMatchObject({ status: 'live', currentCount: 10 });
});

it('keeps the event, with who voided it and when', () => {
  const input = runVoidableCommand(logDeath, 1);
  lab.advanceClock(5);
  lab.runCommand(voidEvents, input, lab.manager);
  expect(lab.getRow('healthEvent', input.eventIds[0])).toMatchObject({
    voidedAt: lab.now,
    voidedBy: lab.manager.id,
  });
});

it('restores a stock without its tank if another stock has taken that', () => {
  const input = runVoidableCommand(logDeath, 10);
  moveOtherStockIntoTank();
  lab.runCommand(voidEvents, input);
  expect(lab.getRow('stock', stock.id)).toMatchObject({ status: 'live', unassignedCount: 10 });
});

it('refuses a move whose source tank holds another stock', () => {
  const input = runVoidableCommand(moveFish, 10);
  moveOtherStockIntoTank();
  expect(lab.getErrorCode(voidEvents, input)).toBe('sourceTankOccupied');
});

it.each(['tankId', 'targetTankId'])('refuses a move whose %s has been recounted since', (field) => {
  const input = runVoidableCommand(moveFish, 4);
  lab.runCommand(recountFish, {
    tankId: lab.getRow('countEvent', input.eventIds[0])[field],
    count: 5,
  });
  expect(lab.getErrorCode(voidEvents, input)).toBe('eventNotVoidable');
});

it('voids a move that follows a recount', () => {
  runVoidableCommand(recountFish, 9);
  lab.runCommand(voidEvents, runVoidableCommand(moveFish, 4));
  expect(findOpenAssignment(lab.state, tank.id).count).toBe(9);
});

it('refuses an event that is already voided', () => {
  const input = runVoidableCommand(logDeath, 1);
  lab.runCommand(voidEvents, input);
  expect(lab.getErrorCode(voidEvents, input)).toBe('eventNotVoidable');
});

it('refuses an assignment', () => {
  const eventIds = [findOpenAssignment(lab.state, tank.id).id];
  expect(lab.getErrorCode(voidEvents, { eventType: 'countEvent', eventIds })).toBe(
    'eventNotVoidable',
  );
});
