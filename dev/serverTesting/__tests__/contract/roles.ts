import { voidEvents } from '@tankside/domain/commands';
import { logDeath, logSickness } from '@tankside/domain/health';
import {
  createTank,
  moveFish,
  moveTank,
  recountFish,
  relabelTank,
  retireTank,
  setQuarantine,
} from '@tankside/domain/tanks';

/** `lab.member` owns the stock and created the experiment, the cross and the death. */
export function describeRoles(createLab) {
  let lab, tank, stock, emptyTank, protocol, otherProtocol, experiment, cross, deathId;

  beforeEach(() => {
    lab = createLab();
    protocol = lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol' });
    otherProtocol = lab.insertRecord('protocol', { title: 'Renewal', kind: 'animalProtocol' });
    ({ tank, stock } = lab.addStockedTank({ protocolId: protocol.id }));
    emptyTank = lab.addTank();
    experiment = lab.insertRecord('experiment', getExperimentFields(), lab.member);
    cross = lab.insertRecord('cross', getCrossFields(), lab.member);
    deathId = lab.runCommand(logDeath, { tankId: tank.id, count: 1 }, lab.member).eventId;
  });

  const getExperimentFields = () => ({
    title: 'Fin clip',
    protocolId: protocol.id,
    start: lab.getDate(),
  });
  const getCrossFields = () => ({
    femaleStockId: stock.id,
    maleStockId: stock.id,
    femaleTankId: tank.id,
    maleTankId: tank.id,
    setupDate: lab.getDate(),
    offspringStockId: lab.generateId(),
  });
  const getStockFields = (fields) => ({
    strainId: stock.strainId,
    birthDate: lab.getDate(),
    initialCount: 4,
    ownerId: lab.otherMember.id,
    ...fields,
  });
  const buildRecord = (type, data) => lab.buildChangeSet({ records: [[type, data]] });
  const buildEvent = (type, data) => lab.buildChangeSet({ events: [[type, data]] });

  function buildDistribution() {
    const id = lab.generateId();
    return lab.buildChangeSet({
      records: [
        [
          'stock',
          getStockFields({
            id,
            origin: 'distributed',
            sourceStockId: stock.id,
            protocolId: protocol.id,
          }),
        ],
      ],
      events: [
        [
          'countEvent',
          { kind: 'distribute', stockId: stock.id, tankId: tank.id, targetStockId: id, count: 4 },
        ],
      ],
    });
  }

  async function pushAs(user, changeSet) {
    const client = await lab.connectAs(user);
    return (await client.pushChangeSets([changeSet])).results[0];
  }

  const memberActions = {
    'log a death': () => lab.buildCommand(logDeath, { tankId: tank.id, count: 1 }),
    'log a sickness': () => lab.buildCommand(logSickness, { tankId: tank.id, count: 1 }),
    'recount a tank': () => lab.buildCommand(recountFish, { tankId: tank.id, count: 8 }),
    'start a quarantine': () =>
      lab.buildCommand(setQuarantine, { tankId: tank.id, isQuarantined: true }),
    'enter a reading': () =>
      buildEvent('waterReading', { rackId: tank.rackId, param: 'pH', value: 7 }),
    'sign a round': () => buildEvent('roundEvent', { rackId: tank.rackId }),
    'create a tank': () =>
      lab.buildCommand(createTank, {
        position: lab.findFreePosition(),
        labelCode: 'T-9',
        volumeL: 3.5,
        columnSpan: 1,
      }),
    'label a tank': () => lab.buildCommand(relabelTank, { tankId: tank.id, labelCode: 'T-9' }),
    'move an empty tank': () =>
      lab.buildCommand(moveTank, { tankId: emptyTank.id, position: lab.findFreePosition() }),
    'retire an empty tank': () => lab.buildCommand(retireTank, { tankId: emptyTank.id }),
    'add a stock': () => buildRecord('stock', getStockFields({ origin: 'existing' })),
    'spawn a stock': () =>
      buildRecord(
        'stock',
        getStockFields({ origin: 'spawned', femaleParentId: stock.id, maleParentId: stock.id }),
      ),
    'create a cross': () => buildRecord('cross', getCrossFields()),
    'create an experiment': () => buildRecord('experiment', getExperimentFields()),
    'record a tool': () => buildRecord('bioTool', { kind: 'plasmid', name: 'pCS2' }),
  };

  const ownerActions = {
    'void an entry': () =>
      lab.buildCommand(voidEvents, { eventType: 'healthEvent', eventIds: [deathId] }),
    'edit a stock': () => lab.buildEdit('stock', stock, { notes: 'Shy' }),
    'split a stock': () =>
      lab.buildCommand(moveFish, { tankId: tank.id, count: 4, target: { tankId: emptyTank.id } }),
    'distribute a stock': buildDistribution,
    'hand a stock over': () => lab.buildEdit('stock', stock, { ownerId: lab.otherMember.id }),
    'swap a stocked tank': () =>
      lab.buildCommand(moveTank, { tankId: tank.id, position: emptyTank }),
    'edit an experiment': () => lab.buildEdit('experiment', experiment, { notes: 'Done' }),
    'edit a cross': () => lab.buildEdit('cross', cross, { outcome: 'noEggs' }),
  };

  const managerActions = {
    'add a room': () => buildRecord('room', { name: 'Annex', gridX: 0, gridY: 1 }),
    'rename a rack': () => lab.buildEdit('rack', { id: tank.rackId }, { name: 'Rack Z' }),
    'add a water system': () => buildRecord('waterSystem', { name: 'Main loop' }),
    'set a range': () => buildRecord('paramRange', { param: 'pH', min: 6.8, max: 7.8 }),
    'add a strain': () => buildRecord('strain', { name: 'TU' }),
    'edit a protocol': () => lab.buildEdit('protocol', protocol, { approvedFishLimit: 500 }),
    'record a transfer': () =>
      buildRecord('transfer', {
        direction: 'export',
        institution: 'Stock Centre',
        permitNo: '',
        stockIds: [stock.id],
        fishCount: 2,
        date: lab.getDate(),
      }),
    'add a stock for someone else': () =>
      buildRecord('stock', getStockFields({ origin: 'existing' })),
    'change lab settings': () =>
      lab.buildEdit('lab', { id: lab.admin.labId }, { timeZone: 'Asia/Tokyo' }),
    'move a stock to another protocol': () =>
      lab.buildEdit('stock', stock, { protocolId: otherProtocol.id }),
  };

  const adminActions = {
    'change a role': () => lab.buildEdit('user', lab.manager, { role: 'admin' }),
    'deactivate a member': () => lab.buildEdit('user', lab.member, { active: false }),
  };

  it.each(Object.entries(memberActions))('lets every member %s', async (_action, buildAction) => {
    expect(await pushAs(lab.otherMember, buildAction())).toMatchObject({ status: 200 });
  });

  it.each(Object.entries(ownerActions))(
    'lets a manager %s for anyone',
    async (_action, buildAction) => {
      expect(await pushAs(lab.manager, buildAction())).toMatchObject({ status: 200 });
    },
  );

  describe.each([
    ['the owner but no other member', 'member', 'otherMember', ownerActions],
    ['a manager but no member', 'manager', 'member', managerActions],
    ['an admin but no manager', 'admin', 'manager', adminActions],
  ])('%s', (_description, permittedUser, refusedUser, actions) => {
    it.each(Object.entries(actions))('may %s', async (_action, buildAction) => {
      const changeSet = buildAction();

      expect(await pushAs(lab[refusedUser], changeSet)).toMatchObject({
        status: 403,
        code: 'forbidden',
      });
      expect(await pushAs(lab[permittedUser], changeSet)).toMatchObject({ status: 200 });
    });
  });

  it.each([{ role: 'manager' }, { active: false }])(
    'refuses %j for the last active admin',
    async (changes) => {
      expect(await pushAs(lab.admin, lab.buildEdit('user', lab.admin, changes))).toMatchObject({
        status: 422,
        code: 'lastAdmin',
      });
    },
  );
}
