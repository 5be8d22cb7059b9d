import { listLiveStocks, listOpenAssignments } from '../counts';
import { countDaysBetween } from '../dates';
import type { Stock, TankAssignment } from '../model';
import type { LabState } from '../state';

export type ReportType = 'tank' | 'stock' | 'strain';

/** Both age limits are inclusive. Null is no limit, or any owner. */
export interface ReportFilter {
  minAgeDays: number | null;
  maxAgeDays: number | null;
  ownerId: string | null;
}

/** The live fish of one tank, stock or strain. All reports group the same fish, so totals agree. */
export interface ReportRow {
  id: string;
  /** The youngest of `stocks`. Only a strain's row has several. */
  stock: Stock;
  stocks: Stock[];
  /** The age of `stock`. */
  ageDays: number;
  oldestAgeDays: number;
  /** One per tank. */
  assignments: TankAssignment[];
  fishCount: number;
  /** The part of `fishCount` that has no tank. */
  unassignedCount: number;
}

function createRow(
  id: string,
  stock: Stock,
  ageDays: number,
  assignments: TankAssignment[],
  unassignedCount: number,
): ReportRow {
  const fishCount = assignments.reduce((sum, { count }) => sum + count, unassignedCount);
  return {
    id,
    stock,
    stocks: [stock],
    ageDays,
    oldestAgeDays: ageDays,
    assignments,
    fishCount,
    unassignedCount,
  };
}

function listStockRows(state: LabState, filter: ReportFilter, today: string): ReportRow[] {
  const { minAgeDays, maxAgeDays, ownerId } = filter;
  const rows: ReportRow[] = [];
  for (const stock of listLiveStocks(state)) {
    if (ownerId !== null && stock.ownerId !== ownerId) continue;
    const ageDays = countDaysBetween(stock.birthDate, today);
    if (minAgeDays !== null && ageDays < minAgeDays) continue;
    if (maxAgeDays !== null && ageDays > maxAgeDays) continue;
    const assignments = listOpenAssignments(state, stock.id).slice();
    rows.push(createRow(stock.id, stock, ageDays, assignments, Math.max(0, stock.unassignedCount)));
  }
  return rows;
}

/** A stock's fish without a tank get a row of their own, which has no assignment. */
function splitByTank(stockRows: readonly ReportRow[]): ReportRow[] {
  const rows: ReportRow[] = [];
  for (const { stock, ageDays, assignments, unassignedCount } of stockRows) {
    for (const assignment of assignments) {
      rows.push(createRow(assignment.tankId, stock, ageDays, [assignment], 0));
    }
    if (unassignedCount > 0) rows.push(createRow(stock.id, stock, ageDays, [], unassignedCount));
  }
  return rows;
}

function groupByStrain(stockRows: readonly ReportRow[]): ReportRow[] {
  const rowsByStrainId = new Map<string, ReportRow>();
  for (const { stock, ageDays, assignments, fishCount, unassignedCount } of stockRows) {
    const { strainId } = stock;
    const row = rowsByStrainId.get(strainId);
    if (!row) {
      rowsByStrainId.set(
        strainId,
        createRow(strainId, stock, ageDays, [...assignments], unassignedCount),
      );
      continue;
    }
    row.stocks.push(stock);
    row.assignments.push(...assignments);
    row.fishCount += fishCount;
    row.unassignedCount += unassignedCount;
    row.oldestAgeDays = Math.max(row.oldestAgeDays, ageDays);
    if (ageDays < row.ageDays) {
      row.stock = stock;
      row.ageDays = ageDays;
    }
  }
  return [...rowsByStrainId.values()];
}

/** Returns the rows in no particular order. */
export function listReportRows(
  state: LabState,
  type: ReportType,
  filter: ReportFilter,
  today: string,
): ReportRow[] {
  const stockRows = listStockRows(state, filter, today);
  switch (type) {
    case 'tank':
      return splitByTank(stockRows);
    case 'stock':
      return stockRows;
    case 'strain':
      return groupByStrain(stockRows);
  }
}

export interface ReportTotals {
  fishCount: number;
  unassignedCount: number;
  tankCount: number;
}

export function getReportTotals(rows: readonly ReportRow[]): ReportTotals {
  const totals = { fishCount: 0, unassignedCount: 0, tankCount: 0 };
  for (const row of rows) {
    totals.fishCount += row.fishCount;
    totals.unassignedCount += row.unassignedCount;
    totals.tankCount += row.assignments.length;
  }
  return totals;
}
