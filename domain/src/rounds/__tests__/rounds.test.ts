import {
  findNextRackId,
  getMonthRange,
  listRoundDays,
  listTodaysChecks,
  signRack,
  listVoidedSignatures,
} from '..';
import { createChangeSet, editRecord, voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { TestLab } from '../../testing';

function createRoundFixture(timeZone = 'UTC') {
  const lab = new TestLab({ now: '2027-01-01T00:00:00.000Z', timeZone });
  const rack = lab.addRack();
  const signAt = (timestamp, { rackId = rack.id, isFed = true } = {}) => {
    lab.now = new Date(timestamp).toISOString();
    return lab.runCommand(signRack, { rackId, isFed }).eventId;
  };
  const listDates = (status) =>
    listRoundDays(lab.state, getMonthRange('2027-01-08'), '2027-01-08')
      .filter((day) => day.status === status)
      .map((day) => day.date);
  return { lab, rack, signAt, listDates };
}

it('counts missed days only between the first round and today', () => {
  const { signAt, listDates } = createRoundFixture();

  signAt('2027-01-04T09:00Z');
  signAt('2027-01-06T09:00Z');

  expect(listDates('missed')).toEqual(['2027-01-05', '2027-01-07']);
});

it('marks a day as missed if one of its racks is unsigned', () => {
  const { lab, signAt, listDates } = createRoundFixture();
  signAt('2027-01-06T09:00Z', { rackId: lab.addRack().id });

  signAt('2027-01-07T09:00Z');

  expect(listDates('missed')).toEqual(['2027-01-07']);
});

it.each([
  ['America/Los_Angeles', '2027-01-07T03:00Z', '2027-01-06'],
  ['Pacific/Auckland', '2027-01-06T20:00Z', '2027-01-07'],
])('dates a signature in %s', (timeZone, timestamp, expectedDate) => {
  const { signAt, listDates } = createRoundFixture(timeZone);

  signAt(timestamp);

  expect(listDates('complete')).toEqual([expectedDate]);
});

it('ignores a voided signature', () => {
  const { lab, signAt, listDates } = createRoundFixture();
  signAt('2027-01-06T09:00Z');
  const eventId = signAt('2027-01-07T09:00Z');

  lab.runCommand(voidEvents, { eventType: 'roundEvent', eventIds: [eventId] });

  expect(listDates('missed')).toEqual(['2027-01-07']);
});

it('counts the missed days of a deleted rack only until its deletion', () => {
  const { lab, rack, signAt, listDates } = createRoundFixture();
  signAt('2027-01-02T09:00Z');
  lab.now = '2027-01-04T09:00:00.000Z';

  const records = [editRecord('rack', rack, { deleted: true })];
  lab.applyChangeSet(createChangeSet(lab.getContext(), { records }));

  expect(listDates('missed')).toEqual(['2027-01-03']);
});

it.each([
  [[false], 'notFed'],
  [[true, false], 'fed'],
])('gives signatures with isFed %j the status %s', (isFedValues, expectedStatus) => {
  const { lab, signAt } = createRoundFixture();

  isFedValues.forEach((isFed) => signAt('2027-01-08T09:00Z', { isFed }));

  expect(listTodaysChecks(lab.state, '2027-01-08')[0].status).toBe(expectedStatus);
});

it('lists a finding under the rack of its tank', () => {
  const { lab } = createRoundFixture();
  const { tank } = lab.addStockedTank();
  lab.addRack();

  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });

  const checks = listTodaysChecks(lab.state, lab.getDate());
  expect(checks.map((check) => check.findings.length)).toEqual([1, 0]);
});

it('returns to a skipped rack after the last one', () => {
  const { lab, signAt } = createRoundFixture();
  const skippedRack = lab.addRack();
  const lastRack = lab.addRack();
  signAt('2027-01-08T09:00Z');

  const nextRackId = findNextRackId(listTodaysChecks(lab.state, '2027-01-08'), lastRack.id);

  expect(nextRackId).toBe(skippedRack.id);
});

it('lists a voided signature only on its own date', () => {
  const lab = new TestLab();
  const rackId = lab.addRack().id;
  const { eventId } = lab.runCommand(signRack, { rackId, isFed: true });
  lab.runCommand(voidEvents, { eventType: 'roundEvent', eventIds: [eventId] });

  expect(listVoidedSignatures(lab.state, rackId, lab.getDate())).toMatchObject([{ id: eventId }]);
  expect(listVoidedSignatures(lab.state, rackId, lab.getDate(-1))).toEqual([]);
});
