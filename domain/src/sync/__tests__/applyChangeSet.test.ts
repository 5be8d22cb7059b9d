import { applyChangeSet, MAX_CHANGE_SET_ENTRY_COUNT } from '..';
import { createChangeSet, voidEvents } from '../../commands';
import { findOpenAssignment } from '../../counts';
import { logDeath } from '../../health';
import { MAX_FISH_COUNT, MAX_NAME_LENGTH } from '../../model';
import { listEntries } from '../../state';
import { generateTestId, TestLab } from '../../testing';
import {
  addDistributedStock,
  addTransfer,
  buildEvent,
  buildRecord,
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

const buildDeath = (overrides = {}) =>
  buildEvent(lab, 'healthEvent', {
    kind: 'death',
    stockId: stock.id,
    tankId: tank.id,
    count: 1,
    ...overrides,
  });
const pushStrain = (name) => pushEntries(lab, { records: [buildRecord('strain', { name })] });

describe('derived and assigned fields', () => {
  it('ignores pushed counts and status', () => {
    pushEdit(lab, 'stock', stock, { currentCount: 99, status: 'archived', eventCount: 0 });
    expect(lab.getRow('stock', stock.id)).toEqual({ ...stock, version: 2 });
  });

  it("ignores a tank's pushed stockId and empty state", () => {
    pushEdit(lab, 'tank', tank, { stockId: null, state: 'empty' });
    expect(lab.getRow('tank', tank.id)).toEqual({ ...tank, version: 2 });
  });

  it('ignores a pushed assignment', () => {
    expect(
      pushEdit(lab, 'tankAssignment', findOpenAssignment(lab.state, tank.id), { count: 99 }),
    ).toBe('accepted');
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(10);
  });

  it("ignores a transfer's pushed state", () => {
    const transfer = addTransfer(lab, 'export', stock.id);
    pushEdit(lab, 'transfer', transfer, { state: 'completed' });
    expect(lab.getRow('transfer', transfer.id)).toMatchObject({ state: 'pending', version: 2 });
  });

  it("ignores an event's pushed author and void", () => {
    const death = buildDeath({ userId: lab.admin.id, voidedAt: lab.now });
    pushEntries(lab, { events: [death] }, lab.member);
    expect(lab.getRow('healthEvent', death.data.id)).toMatchObject({
      userId: lab.member.id,
      voidedAt: null,
    });
  });

  it('caps the time of an event at maxEventTime', () => {
    const death = buildDeath({ at: '2030-01-01T00:00:00Z' });
    const context = { ...lab.getContext(), maxEventTime: lab.now };
    const { state } = applyChangeSet(
      lab.state,
      createChangeSet(context, { events: [death] }),
      context,
    );
    expect(state.healthEvent.get(death.data.id).at).toBe(lab.now);
  });

  it('stores the time of an event in UTC', () => {
    const death = buildDeath({ at: '2027-01-08T13:00:00+02:00' });
    pushEntries(lab, { events: [death] });
    expect(lab.getRow('healthEvent', death.data.id).at).toBe('2027-01-08T11:00:00.000Z');
  });

  it('recomputes the tank count after initialCount is corrected', () => {
    pushEntries(lab, { events: [buildDeath()] });
    pushEdit(lab, 'stock', stock, { initialCount: 20 });
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(19);
  });
});

describe('invalid input', () => {
  it('applies nothing if one entry is rejected', () => {
    const previousEntries = listEntries(lab.state);
    const events = [buildDeath(), buildDeath({ stockId: generateTestId() })];
    expect(pushEntries(lab, { records: [buildRecord('strain', { name: 'TU' })], events })).toBe(
      '422 missingReference',
    );
    expect(listEntries(lab.state)).toEqual(previousEntries);
  });

  it.each([
    ['NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\ud83d'],
    ['only spaces', '  '],
    ['too many characters', 'a'.repeat(MAX_NAME_LENGTH + 1)],
  ])('rejects a name with %s', (_title, name) => {
    expect(pushStrain(name)).toBe('422 invalidEntry');
  });

  it('accepts a name with a surrogate pair', () => {
    expect(pushStrain('casper 🐟')).toBe('accepted');
  });

  it.each([
    { count: 0 },
    { count: 1.5 },
    { count: MAX_FISH_COUNT + 1 },
    { at: '2027-02-30T00:00:00Z' },
    { at: '0001-01-01T00:00:00Z' },
    { id: 'T-0001' },
  ])('rejects a death with %j', (overrides) => {
    expect(pushEntries(lab, { events: [buildDeath(overrides)] })).toBe('422 invalidEntry');
  });

  it.each([
    { kind: 'displace' },
    { kind: 'move' },
    { kind: 'recount' },
    { kind: 'export', count: 1 },
    { kind: 'distribute', count: 1, targetStockId: generateTestId() },
  ])('rejects an incomplete or reserved $kind event', (fields) => {
    const event = buildEvent(lab, 'countEvent', { stockId: stock.id, tankId: tank.id, ...fields });
    expect(pushEntries(lab, { events: [event] })).toBe('422 invalidEntry');
  });

  it.each([
    [MAX_CHANGE_SET_ENTRY_COUNT, 'accepted'],
    [MAX_CHANGE_SET_ENTRY_COUNT + 1, '422 invalidEntry'],
  ])('answers %i entries with %s', (length, expected) => {
    expect(pushEntries(lab, { events: Array.from({ length }, () => buildDeath()) })).toBe(expected);
  });

  it('rejects an edit that would exhaust the versions of a record', () => {
    expect(pushEdit(lab, 'stock', { ...stock, version: 1_999_999_999 }, { notes: 'het' })).toBe(
      '422 invalidEntry',
    );
  });

  it('rejects an edit in a change set with events', () => {
    const records = [{ type: 'stock', data: { ...stock, version: 2 } }];
    expect(pushEntries(lab, { records, events: [buildDeath()] })).toBe('422 invalidEntry');
  });

  it('rejects a change of origin', () => {
    expect(pushEdit(lab, 'stock', stock, { origin: 'imported' })).toBe('422 invalidEntry');
  });

  it('rejects a second event with one ID', () => {
    const events = [buildDeath()];
    pushEntries(lab, { events });
    expect(pushEntries(lab, { events })).toBe('409 duplicateEvent');
  });
});

describe('two voids of one event', () => {
  let voids;

  beforeEach(() => {
    const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
    voids = [eventId, eventId].map((id) =>
      lab.prepareCommand(voidEvents, { eventType: 'healthEvent', eventIds: [id] }),
    );
  });

  it('rejects the second', () => {
    expect(voids.map((result) => pushPrepared(lab, result))).toEqual([
      'accepted',
      '409 alreadyVoided',
    ]);
  });

  it('rejects a change set with both', () => {
    const events = voids.flatMap((result) => result.changeSets[0].events);
    expect(pushEntries(lab, { events })).toBe('409 alreadyVoided');
  });
});

describe('a distribution', () => {
  it('can pass a tank from the source to the new stock', () => {
    const { id } = addDistributedStock(lab, { stock, tank }, { targetTankId: tank.id, count: 10 });
    expect(findOpenAssignment(lab.state, tank.id)).toMatchObject({ stockId: id, count: 10 });
  });

  it('follows a correction of the strain of its source', () => {
    const { id } = addDistributedStock(lab, { stock, tank });
    const strainId = lab.addStrain('TU').id;
    pushEdit(lab, 'stock', stock, { strainId });
    expect(lab.getRow('stock', id).strainId).toBe(strainId);
  });

  it('keeps its initialCount', () => {
    expect(
      pushEdit(lab, 'stock', addDistributedStock(lab, { stock, tank }), { initialCount: 9 }),
    ).toBe('422 invalidEntry');
  });

  it('needs the event that takes its fish from the source', () => {
    const entries = buildSpawn(lab, stock, lab.addTank().id, {
      origin: 'distributed',
      sourceStockId: stock.id,
    });
    expect(pushEntries(lab, entries)).toBe('422 invalidEntry');
  });
});

describe('ancestry', () => {
  const addChild = (parent, ageDays) =>
    lab.addStockedTank({ femaleParentId: parent.id, ageDays }).stock;

  it.each([
    ['itself', () => stock],
    ['its grandchild', () => addChild(addChild(stock, 100), 10)],
    [
      'the child of a stock distributed from it',
      () => addChild(addDistributedStock(lab, { stock, tank }), 10),
    ],
  ])('rejects %s as the parent of a stock', (_title, getParent) => {
    expect(pushEdit(lab, 'stock', stock, { maleParentId: getParent().id })).toBe(
      '422 ancestryCycle',
    );
  });

  it('rejects two new stocks that are parents of each other', () => {
    const ids = [generateTestId(), generateTestId()];
    const records = ids.map((id, index) =>
      buildRecord('stock', { ...stock, id, maleParentId: ids[1 - index] }),
    );
    expect(pushEntries(lab, { records })).toBe('422 ancestryCycle');
  });
});
