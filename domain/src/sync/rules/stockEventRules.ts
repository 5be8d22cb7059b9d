import type { CountEvent, HealthEvent, StockEvent } from '../../model';
import { canEditStock, canManageFacility } from '../../permissions';
import { assertEntryValid } from '../rejections';
import type { Transaction, Write } from '../Transaction';
import { permitEveryMember, type EntryRule } from './EntryRule';

function getStockEventFields(event: StockEvent, transaction: Transaction) {
  const storedEventCount = transaction.getStoredRow('stock', event.stockId)?.eventCount ?? 0;
  const writtenEvents = transaction
    .listWrittenStockEvents()
    .filter(({ stockId }) => stockId === event.stockId);
  return {
    arrivalIndex: storedEventCount + writtenEvents.length,
    voidedAt: null,
    voidedBy: null,
  };
}

export const healthEventRule: EntryRule<HealthEvent> = {
  getAssignedFields: ({ next }, transaction) => ({
    ...getStockEventFields(next, transaction),
    cause: next.kind === 'death' ? (next.cause ?? 'foundDead') : null,
    rackId: transaction.state.tank.get(next.tankId)?.rackId ?? null,
  }),
  isPermitted: permitEveryMember,
  listReferences: (event) => [
    ['stock', event.stockId],
    ['tank', event.tankId],
  ],
};

function isCountEventPermitted({ next }: Write<CountEvent>, transaction: Transaction): boolean {
  const { author } = transaction;
  if (next.kind === 'recount') return true;
  if (next.kind === 'export') return canManageFacility(author);
  // The stock rule has already checked a stock that this change set creates.
  const stock = transaction.getStoredRow('stock', next.stockId);
  return stock === undefined || canEditStock(author, stock);
}

function validateCountEventFields(event: CountEvent): void {
  const { kind } = event;
  const isMove = kind === 'assign' || kind === 'move';
  assertEntryValid(kind !== 'displace', 'countEvent.kind displace cannot be pushed');
  assertEntryValid(
    isMove === (event.targetTankId !== null),
    'countEvent.targetTankId must be set if and only if kind is assign or move',
  );
  assertEntryValid(
    (kind === 'distribute') === (event.targetStockId !== null),
    'countEvent.targetStockId must be set if and only if kind is distribute',
  );
  assertEntryValid(
    (kind === 'export') === (event.transferId !== null),
    'countEvent.transferId must be set if and only if kind is export',
  );
  assertEntryValid(isMove || event.count !== null, `countEvent.count is required for kind ${kind}`);
  assertEntryValid(
    kind === 'recount' || event.count !== 0,
    `countEvent.count must be positive for kind ${kind}`,
  );
  assertEntryValid(
    !isMove || event.tankId !== event.targetTankId,
    'countEvent.targetTankId must differ from tankId',
  );
}

function validateDistribution(event: CountEvent, transaction: Transaction): void {
  const target = transaction
    .listWrittenRows('stock')
    .find((stock) => stock.id === event.targetStockId);
  assertEntryValid(
    target?.sourceStockId === event.stockId && target.initialCount === event.count,
    'A distribute event must create its targetStockId, with the same source and count',
  );
}

function validateExport(event: CountEvent, transaction: Transaction): void {
  assertEntryValid(
    transaction
      .listWrittenRows('transferEvent')
      .some(({ transferId, kind }) => transferId === event.transferId && kind === 'complete'),
    'An export event must be in the change set that completes its transferId',
  );
}

export const countEventRule: EntryRule<CountEvent> = {
  getAssignedFields: ({ next }, transaction) => ({
    ...getStockEventFields(next, transaction),
    recountDifference: 0,
  }),
  isPermitted: isCountEventPermitted,
  listReferences: (event) => [
    ['stock', event.stockId],
    ['tank', event.tankId],
    ['tank', event.targetTankId],
    ['transfer', event.transferId],
  ],
  validate({ next }, transaction) {
    validateCountEventFields(next);
    if (next.kind === 'distribute') validateDistribution(next, transaction);
    if (next.kind === 'export') validateExport(next, transaction);
  },
};
