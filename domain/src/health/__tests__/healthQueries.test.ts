import { voidEvents } from '../../commands';
import { recountFish } from '../../tanks';
import { TestLab } from '../../testing';
import { hasRecountAfter, hasSicknessSince, logSickness } from '..';

const YESTERDAY = '2027-01-07T12:00:00.000Z';
const TOMORROW = '2027-01-09T12:00:00.000Z';

function createFixture() {
  const lab = new TestLab();
  const { tank, stock } = lab.addStockedTank();
  return { lab, location: { tankId: tank.id, stockId: stock.id } };
}

it.each([
  [YESTERDAY, true],
  [TOMORROW, false],
])('with a sickness today, hasSicknessSince %s is %p', (timestamp, expected) => {
  const { lab, location } = createFixture();
  lab.runCommand(logSickness, { ...location, count: 1 });

  expect(hasSicknessSince(lab.state, location, timestamp)).toBe(expected);
});

it('ignores a voided sickness', () => {
  const { lab, location } = createFixture();
  const { eventId } = lab.runCommand(logSickness, { ...location, count: 1 });
  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });

  expect(hasSicknessSince(lab.state, location, YESTERDAY)).toBe(false);
});

it.each([
  [YESTERDAY, true],
  [TOMORROW, false],
])('with a recount today, hasRecountAfter %s is %p', (timestamp, expected) => {
  const { lab, location } = createFixture();
  lab.runCommand(recountFish, { ...location, count: 8 });

  expect(hasRecountAfter(lab.state, location, timestamp)).toBe(expected);
});

it('ignores a voided recount', () => {
  const { lab, location } = createFixture();
  const { eventId } = lab.runCommand(recountFish, { ...location, count: 8 });
  lab.runCommand(voidEvents, { eventType: 'countEvent', eventIds: [eventId] });

  expect(hasRecountAfter(lab.state, location, YESTERDAY)).toBe(false);
});
