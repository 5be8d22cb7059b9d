import { deleteStock, getSpawnDefaults, spawnStock } from '..';
import { setRecordDeleted } from '../../commands';
import { logDeath } from '../../health';
import { TestLab } from '../../testing';

let lab, female, male;

beforeEach(() => {
  lab = new TestLab();
  female = lab.addStockedTank({ strainName: 'AB' });
  male = lab.addStockedTank({ strainName: 'TU' });
});

const buildInput = (overrides = {}) => ({
  femaleParentId: female.stock.id,
  maleParentId: male.stock.id,
  strainId: female.stock.strainId,
  birthDate: lab.getDate(),
  count: 200,
  target: { position: lab.findFreePosition() },
  ...overrides,
});
const spawnAndGetStock = (overrides = {}, user = lab.admin) =>
  lab.getRow('stock', lab.runCommand(spawnStock, buildInput(overrides), user).stockId);
const getErrorCode = (overrides = {}) => lab.getErrorCode(spawnStock, buildInput(overrides));
const addProtocol = (fields = {}) =>
  lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol', ...fields }).id;

it("lets a member spawn a stock of their own from another member's parents", () => {
  expect(spawnAndGetStock({}, lab.otherMember)).toMatchObject({
    origin: 'spawned',
    femaleParentId: female.stock.id,
    maleParentId: male.stock.id,
    ownerId: lab.otherMember.id,
    currentCount: 200,
    unassignedCount: 0,
  });
});

it('accepts one stock as both parents', () => {
  expect(spawnAndGetStock({ maleParentId: female.stock.id }).maleParentId).toBe(female.stock.id);
});

it.each([
  ['femaleParentNotLive', () => female],
  ['maleParentNotLive', () => male],
])('fails with %s', (expected, getParent) => {
  lab.runCommand(logDeath, { tankId: getParent().tank.id, count: 10 });
  expect(getErrorCode()).toBe(expected);
});

it("refuses a spawn date that is not after the parents' birth", () => {
  expect(getErrorCode({ birthDate: female.stock.birthDate })).toBe('parentNotOlder');
});

describe('defaults', () => {
  it('has the strain that the parents share', () => {
    male = lab.addStockedTank({ strainName: 'AB' });
    expect(getSpawnDefaults(lab.state, buildInput()).strainId).toBe(female.stock.strainId);
  });

  it('has no strain for parents of two strains', () => {
    expect(getSpawnDefaults(lab.state, buildInput()).strainId).toBeNull();
  });

  it("has the female parent's protocol", () => {
    female = lab.addStockedTank({ protocolId: addProtocol() });
    male = lab.addStockedTank({ protocolId: addProtocol() });
    expect(spawnAndGetStock().protocolId).toBe(female.stock.protocolId);
  });
});

describe('on a protocol', () => {
  it.each([
    [99, undefined],
    [100, 'protocolLimitReached'],
  ])('with %i of 100 fish used gives %s', (count, expected) => {
    const protocolId = addProtocol({ approvedFishLimit: 100 });
    lab.addStockedTank({ protocolId, count });
    expect(getErrorCode({ protocolId })).toBe(expected);
  });

  it.each([
    [0, undefined],
    [-1, 'protocolExpired'],
  ])('valid until %i days from today gives %s', (dayOffset, expected) => {
    const protocolId = addProtocol({ validUntil: lab.getDate(dayOffset) });
    expect(getErrorCode({ protocolId, birthDate: lab.getDate(-5) })).toBe(expected);
  });
});

describe('from a cross', () => {
  const addCross = (outcome = 'eggs') =>
    lab.insertRecord('cross', {
      femaleStockId: female.stock.id,
      maleStockId: male.stock.id,
      femaleTankId: female.tank.id,
      maleTankId: male.tank.id,
      setupDate: lab.getDate(-1),
      offspringStockId: lab.generateId(),
      outcome,
    });

  it('uses the ID that the cross allocated', () => {
    const cross = addCross();
    expect(spawnAndGetStock({ crossId: cross.id }).id).toBe(cross.offspringStockId);
  });

  it.each([
    ['female', () => female],
    ['male', () => male],
  ])('raises a clutch whose %s parent was archived after the spawn', (_sex, getParent) => {
    const crossId = addCross().id;
    lab.runCommand(logDeath, { tankId: getParent().tank.id, count: 10 });
    expect(spawnAndGetStock({ crossId }).currentCount).toBe(200);
  });

  it('restores a deleted clutch without a tank if another stock has taken it', () => {
    const target = { tankId: lab.addTank().id };
    const { id } = spawnAndGetStock({ crossId: addCross().id, target });
    lab.runCommand(deleteStock, { stockId: id });
    spawnAndGetStock({ target });

    lab.runCommand(setRecordDeleted, { type: 'stock', id, isDeleted: false });

    expect(lab.getRow('stock', id)).toMatchObject({ status: 'live', unassignedCount: 200 });
  });

  it('refuses a cross without eggs', () => {
    expect(getErrorCode({ crossId: addCross('noEggs').id })).toBe('crossHasNoEggs');
  });

  it('refuses a clutch that is already raised', () => {
    const crossId = addCross().id;
    spawnAndGetStock({ crossId });
    expect(getErrorCode({ crossId })).toBe('clutchAlreadyRaised');
  });

  it("keeps a second offline device's new tank, and rejects its duplicate stock", () => {
    const crossId = addCross().id;
    const target = { position: { rackId: female.tank.rackId, row: 3, col: 1 } };
    const { changeSets } = lab.prepareCommand(spawnStock, buildInput({ crossId, target }));
    spawnAndGetStock({ crossId });

    const statuses = changeSets.map((changeSet) => lab.applyChangeSet(changeSet).status);

    expect(statuses).toEqual([200, 409]);
  });
});
