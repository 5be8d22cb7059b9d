import { groupBy, sortByStringKey } from '../collections';
import { listLiveStocks, listOpenAssignments } from '../counts';
import { countDaysBetween } from '../dates';
import type { Stock, Tank, TankAssignment } from '../model';
import type { LabState } from '../state';
import { createTankOrderLookup } from './reportLocations';

export type ReportType = 'tank' | 'stock' | 'strain';

/** Both age limits are inclusive. Null is no limit, or any owner. */
export interface ReportFilter {
  minAgeDays: number | null;
  maxAgeDays: number | null;
  ownerId: string | null;
}

/** A tank with fish in it. */
export interface ReportTank {
  tank: Tank;
  assignment: TankAssignment;
  /** The tank's rank in the floor plan. */
  order: number;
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
  tanks: ReportTank[];
  fishCount: number;
  /** The part of `fishCount` that has no tank. */
  unassignedCount: number;
}

function createRow(
  id: string,
  stock: Stock,
  ageDays: number,
  tanks: ReportTank[],
  unassignedCount: number,
): ReportRow {
  const fishCount = tanks.reduce((sum, { assignment }) => sum + assignment.count, unassignedCount);
  return {
    id,
    stock,
    stocks: [stock],
    ageDays,
    oldestAgeDays: ageDays,
    tanks,
    fishCount,
    unassignedCount,
  };
}

function createTankLookup(state: LabState): (stock: Stock) => ReportTank[] {
  const getTankOrder = createTankOrderLookup(state);
  function createReportTank(assignment: TankAssignment): ReportTank {
    const tank = state.tank.getOrThrow(assignment.tankId);
    return { tank, assignment, order: getTankOrder(tank) };
  }
  return (stock) => listOpenAssignments(state, stock.id).map(createReportTank);
}

function createStockRows(state: LabState, stocks: readonly Stock[], today: string): ReportRow[] {
  const listTanks = createTankLookup(state);
  return stocks.map((stock) => {
    const ageDays = countDaysBetween(stock.birthDate, today);
    return createRow(
      stock.id,
      stock,
      ageDays,
      listTanks(stock),
      Math.max(0, stock.unassignedCount),
    );
  });
}

/** A stock's fish without a tank get a row of their own. */
function createTankRows(state: LabState, stocks: readonly Stock[], today: string): ReportRow[] {
  const listTanks = createTankLookup(state);
  const rows: ReportRow[] = [];
  stocks.forEach((stock) => {
    const { id, birthDate, unassignedCount } = stock;
    const ageDays = countDaysBetween(birthDate, today);
    listTanks(stock).forEach((reportTank) =>
      rows.push(createRow(reportTank.tank.id, stock, ageDays, [reportTank], 0)),
    );
    if (unassignedCount > 0) rows.push(createRow(id, stock, ageDays, [], unassignedCount));
  });
  return rows;
}

function groupByStrain(stockRows: readonly ReportRow[]): ReportRow[] {
  return [...groupBy(stockRows, (row) => row.stock.strainId)].map(([strainId, rows]) => {
    const { stock, ageDays } = rows.reduce((youngest, row) =>
      row.ageDays < youngest.ageDays ? row : youngest,
    );
    const { fishCount, unassignedCount } = getReportTotals(rows);
    return {
      id: strainId,
      stock,
      stocks: rows.map((row) => row.stock),
      ageDays,
      oldestAgeDays: rows.reduce((maximum, row) => Math.max(maximum, row.ageDays), ageDays),
      tanks: rows.flatMap((row) => row.tanks),
      fishCount,
      unassignedCount,
    };
  });
}

/** Returns the rows in order of stock code. */
export function listReportRows(
  state: LabState,
  type: ReportType,
  { minAgeDays, maxAgeDays, ownerId }: ReportFilter,
  today: string,
): ReportRow[] {
  const matchingStocks = listLiveStocks(state).filter((stock) => {
    const ageDays = countDaysBetween(stock.birthDate, today);
    return (
      (minAgeDays === null || ageDays >= minAgeDays) &&
      (maxAgeDays === null || ageDays <= maxAgeDays) &&
      (ownerId === null || stock.ownerId === ownerId)
    );
  });
  const stocks = sortByStringKey(matchingStocks, (stock) => stock.code);
  if (type === 'tank') return createTankRows(state, stocks, today);
  const stockRows = createStockRows(state, stocks, today);
  return type === 'stock' ? stockRows : groupByStrain(stockRows);
}

interface ReportTotals {
  fishCount: number;
  unassignedCount: number;
  tankCount: number;
}

export function getReportTotals(rows: readonly ReportRow[]): ReportTotals {
  const totals = { fishCount: 0, unassignedCount: 0, tankCount: 0 };
  for (const row of rows) {
    totals.fishCount += row.fishCount;
    totals.unassignedCount += row.unassignedCount;
    totals.tankCount += row.tanks.length;
  }
  return totals;
}
