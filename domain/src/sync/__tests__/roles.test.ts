import { voidEvents } from '../../commands';
import { logDeath, logSickness } from '../../health';
import {
  createTank,
  moveFish,
  moveTank,
  recountFish,
  relabelTank,
  retireTank,
  setQuarantine,
} from '../../tanks';
import { generateTestId, TestLab } from '../../testing';
import {
  addProtocol,
  addTransfer,
  buildEvent,
  buildRecord,
  buildSpawn,
  buildTransferEvent,
  distributeUnchecked,
  pushCommand,
  pushEdit,
  pushEntries,
} from './syncFixtures';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

const pushRecord = (type, data, user) =>
  pushEntries(lab, { records: [buildRecord(type, data)] }, user);
const pushEvent = (type, data, user) =>
  pushEntries(lab, { events: [buildEvent(lab, type, data)] }, user);
const pushTankCommand = (command, input, user) =>
  pushCommand(lab, command, { tankId: tank.id, ...input }, user);
const pushSpawn = (overrides, user) =>
  pushEntries(
    lab,
    buildSpawn(lab, stock, lab.addTank().id, { ownerId: user.id, ...overrides }),
    user,
  );
const pushDistribution = (overrides, user) =>
  pushTankCommand(
    distributeUnchecked,
    { stockId: stock.id, targetTankId: lab.addTank().id, count: 4, ...overrides },
    user,
  );
const buildExperiment = () => ({
  title: 'Fin regrowth',
  protocolId: addProtocol(lab).id,
  start: lab.getDate(),
});
const buildCross = () => ({
  femaleStockId: stock.id,
  maleStockId: stock.id,
  femaleTankId: tank.id,
  maleTankId: tank.id,
  setupDate: lab.getDate(),
  offspringStockId: generateTestId(),
});

function pushVoid(deathAuthor, user) {
  const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1 }, deathAuthor);
  return pushCommand(lab, voidEvents, { eventType: 'healthEvent', eventIds: [eventId] }, user);
}

const MEMBER_ACTIONS = {
  'log a death': (user) => pushTankCommand(logDeath, { count: 1 }, user),
  'log sickness': (user) => pushTankCommand(logSickness, { count: 1 }, user),
  'recount a tank': (user) => pushTankCommand(recountFish, { count: 8 }, user),
  'start a quarantine': (user) => pushTankCommand(setQuarantine, { isQuarantined: true }, user),
  'label a tank': (user) => pushTankCommand(relabelTank, { labelCode: 'NEW' }, user),
  'enter a reading': (user) =>
    pushEvent('waterReading', { rackId: tank.rackId, param: 'pH', value: 7 }, user),
  'sign a round': (user) => pushEvent('roundEvent', { rackId: tank.rackId }, user),
  'create a tank': (user) =>
    pushCommand(
      lab,
      createTank,
      { position: lab.findFreePosition(), labelCode: 'NEW', volumeL: 3, columnSpan: 1 },
      user,
    ),
  'move an empty tank': (user) =>
    pushCommand(
      lab,
      moveTank,
      { tankId: lab.addTank().id, position: lab.findFreePosition() },
      user,
    ),
  'retire an empty tank': (user) =>
    pushCommand(lab, retireTank, { tankId: lab.addTank().id }, user),
  'add a stock': (user) => pushSpawn({ origin: 'existing' }, user),
  'spawn from any parents': (user) => pushSpawn({}, user),
  'create a cross': (user) => pushRecord('cross', buildCross(), user),
  'create an experiment': (user) => pushRecord('experiment', buildExperiment(), user),
  'record a tool': (user) => pushRecord('bioTool', { kind: 'plasmid', name: 'pTol2' }, user),
  'void their own entry': (user) => pushVoid(user, user),
};

const OWNER_ACTIONS = {
  'edit a stock': (user) => pushEdit(lab, 'stock', stock, { notes: 'het' }, user),
  'delete a stock': (user) => pushEdit(lab, 'stock', stock, { deleted: true }, user),
  'hand over a stock': (user) =>
    pushEdit(lab, 'stock', stock, { ownerId: lab.otherMember.id }, user),
  'move fish': (user) =>
    pushTankCommand(moveFish, { count: 4, target: { tankId: lab.addTank().id } }, user),
  'distribute a stock': (user) => pushDistribution({ ownerId: lab.otherMember.id }, user),
  'move an occupied tank': (user) =>
    pushTankCommand(moveTank, { position: lab.findFreePosition() }, user),
  'end a quarantine': (user) => {
    lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });
    return pushTankCommand(setQuarantine, { isQuarantined: false }, user);
  },
  'edit an experiment': (user) =>
    pushEdit(
      lab,
      'experiment',
      lab.insertRecord('experiment', buildExperiment(), lab.member),
      { notes: 'Day 2' },
      user,
    ),
  'edit a cross': (user) =>
    pushEdit(
      lab,
      'cross',
      lab.insertRecord('cross', buildCross(), lab.member),
      { outcome: 'noEggs' },
      user,
    ),
  'void an entry': (user) => pushVoid(lab.member, user),
};

const MANAGER_ACTIONS = {
  'add a room': (user) => pushRecord('room', { name: 'Nursery', gridX: 1, gridY: 0 }, user),
  'edit a rack': (user) =>
    pushEdit(lab, 'rack', lab.getRow('rack', tank.rackId), { name: 'North' }, user),
  'add a water system': (user) => pushRecord('waterSystem', { name: 'Main' }, user),
  'set a range': (user) => pushRecord('paramRange', { param: 'pH', min: 6.8, max: 7.8 }, user),
  'add a strain': (user) => pushRecord('strain', { name: 'casper' }, user),
  'add a protocol': (user) => pushRecord('protocol', { title: 'Feeding', kind: 'SOP' }, user),
  'edit a transfer': (user) =>
    pushEdit(lab, 'transfer', addTransfer(lab, 'export', stock.id), { permitNo: 'P-1' }, user),
  'close a transfer': (user) =>
    pushEntries(
      lab,
      { events: [buildTransferEvent(lab, addTransfer(lab, 'export', stock.id), 'cancel')] },
      user,
    ),
  'add an imported stock': (user) => pushSpawn({ origin: 'imported' }, user),
  'add a stock for another owner': (user) => pushSpawn({ ownerId: lab.otherMember.id }, user),
  'edit the lab': (user) =>
    pushEdit(lab, 'lab', lab.getRow('lab', user.labId), { timeZone: 'Asia/Tokyo' }, user),
  'correct initialCount': (user) => pushEdit(lab, 'stock', stock, { initialCount: 12 }, user),
  'distribute to another protocol': (user) =>
    pushDistribution({ protocolId: addProtocol(lab).id }, user),
  'replace protocolId': (user) =>
    pushEdit(
      lab,
      'stock',
      lab.addStockedTank({ protocolId: addProtocol(lab).id }).stock,
      { protocolId: addProtocol(lab).id },
      user,
    ),
};

const ADMIN_ACTIONS = {
  'change a role': (user) => pushEdit(lab, 'user', lab.manager, { role: 'admin' }, user),
  'deactivate a member': (user) => pushEdit(lab, 'user', lab.member, { active: false }, user),
};

// `member` owns the stock, and `otherMember` owns nothing.
describe.each([
  ['every member', MEMBER_ACTIONS, ['otherMember'], []],
  ['the owner or creator', OWNER_ACTIONS, ['member', 'manager'], ['otherMember']],
  ['a manager', MANAGER_ACTIONS, ['manager', 'admin'], ['member']],
  ['an admin', ADMIN_ACTIONS, ['admin'], ['manager', 'member']],
])('actions of %s', (_title, actions, permittedUsers, forbiddenUsers) => {
  describe.each(Object.entries(actions))('%s', (_actionName, pushAction) => {
    it.each([
      ...permittedUsers.map((userName) => [userName, 'accepted']),
      ...forbiddenUsers.map((userName) => [userName, '403 forbidden']),
    ])('as %s is %s', (userName, expected) => {
      expect(pushAction(lab[userName])).toBe(expected);
    });
  });
});

it('lets members change their own name', () => {
  expect(pushEdit(lab, 'user', lab.member, { displayName: 'Researcher' }, lab.member)).toBe(
    'accepted',
  );
});

it.each([{ role: 'manager' }, { active: false }])(
  'rejects %j for the last active admin',
  (changes) => {
    expect(pushEdit(lab, 'user', lab.admin, changes)).toBe('422 lastAdmin');
  },
);

it('rejects a deactivated author', () => {
  pushEdit(lab, 'user', lab.member, { active: false });
  expect(pushTankCommand(logDeath, { count: 1 }, lab.member)).toBe('403 forbidden');
});

it('rejects a pushed new user', () => {
  expect(pushRecord('user', { ...lab.member, id: generateTestId() }, lab.admin)).toBe(
    '403 forbidden',
  );
});
