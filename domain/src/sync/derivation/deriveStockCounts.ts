import {
  areStockEventsLoaded,
  computeStockCounts,
  listOpenAssignments,
  listStockEvents,
  type StockCounts,
} from '../../counts';
import { countEventSchema, type Stock } from '../../model';
import { byStockId } from '../../state';
import { deriveTankState } from '../rules/facilityRules';
import { listChangedFields } from '../rules/ruleTypes';
import type { Transaction } from '../Transaction';

/** Recomputes the counts, assignments and tanks of every stock that the change set affects. */
export function deriveStockCounts(transaction: Transaction): void {
  const results = listAffectedStocks(transaction).map((stock) => ({
    stock,
    counts: computeCounts(transaction, stock),
  }));

  // One change set can pass a tank from one stock to another, so all releases precede all claims.
  for (const { stock, counts } of results) releaseTanks(transaction, stock, counts);
  for (const { stock, counts } of results) {
    const occupiedTankIds = claimTanks(transaction, stock, counts);
    occupiedTankIds.forEach((tankId) => appendDisplacement(transaction, stock, counts, tankId));
    const finalCounts = occupiedTankIds.length === 0 ? counts : computeCounts(transaction, stock);
    writeStockFields(transaction, stock, finalCounts);
    writeAssignments(transaction, stock, finalCounts);
    writeRecountDifferences(transaction, finalCounts);
  }
}

function listAffectedStocks(transaction: Transaction): Stock[] {
  const { initialState, state } = transaction;
  const events = [
    ...transaction.listWrittenRows('healthEvent'),
    ...transaction.listWrittenRows('countEvent'),
  ];
  const stockIds = new Set(events.map((event) => event.stockId));
  for (const stock of transaction.listWrittenRows('stock')) {
    const stored = initialState.stock.get(stock.id);
    if (stock.initialCount !== stored?.initialCount || stock.deleted !== stored.deleted)
      stockIds.add(stock.id);
  }
  for (const stockId of stockIds) {
    const stored = initialState.stock.get(stockId);
    if (stored && !areStockEventsLoaded(initialState, stored)) {
      throw new Error(`state must contain all ${stored.eventCount} events of stock ${stockId}`);
    }
  }
  return [...stockIds].flatMap((stockId) => state.stock.get(stockId) ?? []);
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
  for (const { tankId } of listOpenAssignments(transaction.initialState, stock.id)) {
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
    at: counts.ledger.at(-1)?.event.at,
    arrivalIndex: listStockEvents(transaction.state, stock.id).length,
    userId: transaction.author.id,
  });
  transaction.put('countEvent', displacement);
}

function writeStockFields(transaction: Transaction, stock: Stock, counts: StockCounts): void {
  const { currentCount, unassignedCount, status, ledger } = counts;
  transaction.put('stock', {
    ...stock,
    currentCount,
    unassignedCount,
    status,
    eventCount: ledger.length,
    firstEventAt: ledger.at(0)?.event.at ?? null,
    lastEventAt: ledger.at(-1)?.event.at ?? null,
  });
}

function writeAssignments(
  transaction: Transaction,
  stock: Stock,
  { assignments }: StockCounts,
): void {
  const storedAssignments = transaction.initialState.tankAssignment;
  const syncMeta = { ...transaction.getUpdateFields(), version: 1, deleted: false };
  for (const assignment of assignments) {
    const stored = storedAssignments.get(assignment.id);
    const next = { ...assignment, ...syncMeta, stockId: stock.id };
    if (!stored || listChangedFields(stored, next).length > 0)
      transaction.put('tankAssignment', next);
  }
  for (const stored of storedAssignments.findBy(byStockId, stock.id)) {
    if (assignments.some((assignment) => assignment.id === stored.id)) continue;
    transaction.put('tankAssignment', { ...stored, ...syncMeta, deleted: true });
  }
}

function writeRecountDifferences(transaction: Transaction, { ledger }: StockCounts): void {
  for (const { event, countChange } of ledger) {
    if (event.kind === 'recount' && event.recountDifference !== countChange) {
      transaction.put('countEvent', { ...event, recountDifference: countChange });
    }
  }
}
