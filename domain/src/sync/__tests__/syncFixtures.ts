import { createChangeSet, createRecord, createSuccess, editRecord } from '../../commands';
import { generateTestId } from '../../testing';

/** Applies one change set, and returns `accepted` or the status and code of its rejection. */
export function pushEntries(lab, entries, user = lab.admin) {
  return pushChangeSet(lab, createChangeSet(lab.getContext(user), entries), user);
}

export function pushChangeSet(lab, changeSet, user = lab.admin) {
  const result = lab.applyChangeSet(changeSet, user);
  return result.status === 200 ? 'accepted' : `${result.status} ${result.code}`;
}

/** Pushes the one change set of a result of `TestLab.prepareCommand`. */
export function pushPrepared(lab, { changeSets: [changeSet] }, user = lab.admin) {
  return pushChangeSet(lab, changeSet, user);
}

export function pushCommand(lab, command, input, user = lab.admin) {
  return pushPrepared(lab, lab.prepareCommand(command, input, user), user);
}

/** Pushes an edit made on a device whose copy of the record is `row`. */
export function pushEdit(lab, type, row, changes, user = lab.admin) {
  return pushEntries(lab, { records: [editRecord(type, row, changes)] }, user);
}

export function buildRecord(type, data) {
  return createRecord(type, { id: generateTestId(), ...data });
}

export function buildEvent({ now }, type, data) {
  return { type, data: { id: generateTestId(), at: now, ...data } };
}

/** Returns the entries of 50 offspring of `parent` in `tankId`. */
export function buildSpawn(clock, parent, tankId, overrides = {}) {
  const stock = buildRecord('stock', {
    strainId: parent.strainId,
    ownerId: parent.ownerId,
    birthDate: clock.now.slice(0, 10),
    origin: 'spawned',
    femaleParentId: parent.id,
    maleParentId: parent.id,
    initialCount: 50,
    ...overrides,
  });
  const assignment = buildEvent(clock, 'countEvent', {
    kind: 'assign',
    stockId: stock.data.id,
    targetTankId: tankId,
  });
  return { records: [stock], events: [assignment] };
}

/** A command that distributes fish without any of the device's checks. */
export function distributeUnchecked(
  state,
  { stockId, tankId, targetTankId, count, ...overrides },
  context,
) {
  const source = state.stock.get(stockId);
  const id = generateTestId();
  const { records, events } = buildSpawn(context, source, targetTankId, {
    id,
    origin: 'distributed',
    sourceStockId: stockId,
    protocolId: source.protocolId,
    initialCount: count,
    ...overrides,
  });
  events.push(
    buildEvent(context, 'countEvent', {
      kind: 'distribute',
      stockId,
      tankId,
      count,
      targetStockId: id,
    }),
  );
  return createSuccess([createChangeSet(context, { records, events })], id);
}

/** Distributes 4 fish of a stocked tank to a new tank, and returns the new stock. */
export function addDistributedStock(lab, { stock, tank }, overrides = {}) {
  const input = {
    stockId: stock.id,
    tankId: tank.id,
    targetTankId: lab.addTank().id,
    count: 4,
    ...overrides,
  };
  return lab.getRow('stock', lab.runCommand(distributeUnchecked, input));
}

export function addProtocol(lab, overrides = {}) {
  return lab.insertRecord('protocol', { title: 'Breeding', kind: 'animalProtocol', ...overrides });
}

export function addTransfer(lab, direction, stockId) {
  return lab.insertRecord('transfer', {
    direction,
    institution: 'Other Institute',
    permitNo: '',
    stockIds: [stockId],
    fishCount: 4,
    date: lab.getDate(),
  });
}

export function buildTransferEvent(lab, transfer, kind) {
  return buildEvent(lab, 'transferEvent', { transferId: transfer.id, kind });
}
