import { groupBy } from '../../collections';
import {
  areStockEventsLoaded,
  canResumeFold,
  computeStockCounts,
  listOpenAssignments,
  listStockEvents,
  resumeStockCounts,
  type StockCounts,
} from '../../counts';
import { countEventSchema, type Stock, type StockEvent, type TankAssignment } from '../../model';
import { byStockId } from '../../state';
import { listChangedFields } from '../listChangedFields';
import { deriveTankState } from '../rules/facilityRules';
import type { Transaction } from '../Transaction';

interface StockFold {
  stock: Stock;
  counts: StockCounts;
  /** The stored assignments that `counts.assignments` replace. */
  replacedAssignments: readonly TankAssignment[];
}

/** Recomputes the counts, assignments and tanks of every stock that the change set affects. */
export function deriveStockCounts(transaction: Transaction): void {
  const folds = foldAffectedStocks(transaction);

  // One change set can pass a tank from one stock to another, so all releases precede all claims.
  for (const { stock, counts } of folds) releaseTanks(transaction, stock, counts);
  for (const { stock, counts, replacedAssignments } of folds) {
    const occupiedTankIds = claimTanks(transaction, stock, counts);
    occupiedTankIds.forEach((tankId) => appendDisplacement(transaction, stock, counts, tankId));
    const finalCounts = occupiedTankIds.length === 0 ? counts : computeCounts(transaction, stock);
    writeStockFields(transaction, stock, finalCounts);
    writeAssignments(transaction, { stock, counts: finalCounts, replacedAssignments });
    writeRecountDifferences(transaction, finalCounts);
  }
}

function foldAffectedStocks(transaction: Transaction): StockFold[] {
  const { state } = transaction;
  const eventsByStockId = groupBy(transaction.listWrittenStockEvents(), (event) => event.stockId);
  const editedStockIds = transaction
    .listWrittenRows('stock')
    .filter((stock) => {
      const stored = transaction.getStoredRow('stock', stock.id);
      return stock.initialCount !== stored?.initialCount || stock.deleted !== stored.deleted;
    })
    .map((stock) => stock.id);

  return [...new Set([...eventsByStockId.keys(), ...editedStockIds])].map((stockId) => {
    const stock = state.stock.getOrThrow(stockId);
    const events = eventsByStockId.get(stockId) ?? [];
    if (editedStockIds.includes(stockId) || !canResumeFold(state, stock, events))
      return foldAllEvents(transaction, stock, events);
    const openAssignments = listOpenAssignments(state, stockId);
    const counts = resumeStockCounts(stock, openAssignments, events);
    return { stock, counts, replacedAssignments: openAssignments };
  });
}

function foldAllEvents(
  transaction: Transaction,
  stock: Stock,
  writtenEvents: readonly StockEvent[],
): StockFold {
  const { state } = transaction;
  const newEvents = writtenEvents.filter((event) => event.arrivalIndex >= stock.eventCount);
  if (
    !areStockEventsLoaded(state, { id: stock.id, eventCount: stock.eventCount + newEvents.length })
  )
    throw new Error(`state must contain all ${stock.eventCount} events of stock ${stock.id}`);
  return {
    stock,
    counts: computeCounts(transaction, stock),
    replacedAssignments: state.tankAssignment.findBy(byStockId, stock.id),
  };
}

function computeCounts({ state }: Transaction, stock: Stock): StockCounts {
  const counts = computeStockCounts(stock, listStockEvents(state, stock.id));
  if (!stock.deleted) return counts;
  return { ...counts, currentCount: 0, unassignedCount: 0, status: 'archived', assignments: [] };
}

function listOpenTankIds({ assignments }: StockCounts): string[] {
  return assignments
    .filter((assignment) => assignment.to === null)
    .map((assignment) => assignment.tankId);
}

function releaseTanks(transaction: Transaction, stock: Stock, counts: StockCounts): void {
  const openTankIds = listOpenTankIds(counts);
  for (const { tankId } of listOpenAssignments(transaction.state, stock.id)) {
    const tank = transaction.state.tank.get(tankId);
    if (!tank || openTankIds.includes(tankId)) continue;
    transaction.put('tank', { ...tank, stockId: null, state: deriveTankState(tank.state, null) });
  }
}

/** Claims the free tanks, restoring retired ones. Returns the tanks that another stock occupies. */
function claimTanks(transaction: Transaction, stock: Stock, counts: StockCounts): string[] {
  const occupiedTankIds: string[] = [];
  for (const tankId of listOpenTankIds(counts)) {
    const tank = transaction.state.tank.get(tankId);
    if (!tank || tank.stockId === stock.id) continue;
    if (tank.stockId === null) {
      const state = tank.state === 'quarantine' ? 'quarantine' : 'active';
      transaction.put('tank', { ...tank, stockId: stock.id, state, deleted: false });
    } else {
      occupiedTankIds.push(tankId);
    }
  }
  return occupiedTankIds;
}

/** Stored as an event, so that the fish do not reappear in `tankId` when it becomes free. */
function appendDisplacement(
  transaction: Transaction,
  stock: Stock,
  counts: StockCounts,
  tankId: string,
): void {
  const displacement = countEventSchema.parse({
    id: transaction.context.generateId(),
    kind: 'displace',
    stockId: stock.id,
    tankId,
    at: counts.lastEventAt,
    arrivalIndex: listStockEvents(transaction.state, stock.id).length,
    userId: transaction.author.id,
  });
  transaction.put('countEvent', displacement);
}

function writeStockFields(transaction: Transaction, stock: Stock, counts: StockCounts): void {
  const { currentCount, unassignedCount, status, eventCount, firstEventAt, lastEventAt } = counts;
  transaction.put('stock', {
    ...stock,
    currentCount,
    unassignedCount,
    status,
    eventCount,
    firstEventAt,
    lastEventAt,
  });
}

function writeAssignments(
  transaction: Transaction,
  { stock, counts: { assignments }, replacedAssignments }: StockFold,
): void {
  const { updatedAt, updatedBy } = transaction.getUpdateFields();
  for (const { id, tankId, count, femaleCount, maleCount, from, to } of assignments) {
    const stored = transaction.getStoredRow('tankAssignment', id);
    const next = {
      id,
      version: 1,
      deleted: false,
      updatedAt,
      updatedBy,
      stockId: stock.id,
      tankId,
      count,
      femaleCount,
      maleCount,
      from,
      to,
    };
    if (!stored || listChangedFields(stored, next).length > 0)
      transaction.put('tankAssignment', next);
  }
  for (const stored of replacedAssignments) {
    if (assignments.some((assignment) => assignment.id === stored.id)) continue;
    transaction.put('tankAssignment', { ...stored, updatedAt, updatedBy, deleted: true });
  }
}

function writeRecountDifferences(transaction: Transaction, { ledger }: StockCounts): void {
  for (const { event, countChange } of ledger) {
    if (event.kind === 'recount' && event.recountDifference !== countChange) {
      transaction.put('countEvent', { ...event, recountDifference: countChange });
    }
  }
}
