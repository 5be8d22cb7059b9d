import { groupBy } from '../collections';
import { formatPosition, getQualifiedRackName, listRacks } from '../facility';
import { isTankPositioned } from '../integrity';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type Tank } from '../model';
import type { LabState } from '../state';
import type { ReportRow } from './reportRows';

export const NO_TANK_TEXT = 'No tank';
const NO_POSITION_TEXT = 'No position';

/** Ranks tanks by the floor plan, then by shelf and slot. Tanks without a position are last. */
export function createTankOrderLookup(state: LabState): (tank: Tank) => number {
  const rackIndexes = new Map(listRacks(state).map((rack, index) => [rack.id, index]));
  return (tank) => {
    if (!isTankPositioned(tank)) return Number.MAX_SAFE_INTEGER;
    const rackIndex = rackIndexes.get(tank.rackId) ?? 0;
    return (rackIndex * MAX_ROW_COUNT + tank.row) * MAX_COLUMN_COUNT + tank.col;
  };
}

/** Ranks rows by their first tank. Rows without a tank are last. */
export function getLocationOrder(row: ReportRow): number {
  return row.tanks.reduce((minimum, { order }) => Math.min(minimum, order), Infinity);
}

/** Returns the location of a tank's row, whose label has a column of its own. */
export function formatTankRowLocation(row: ReportRow, state: LabState): string {
  const isPositioned = row.tanks.every(({ tank }) => isTankPositioned(tank));
  return isPositioned ? formatLocations(row, state) : NO_POSITION_TEXT;
}

/** Returns `Rack A · B1, B2; Rack C · A4`. A tank without a position is named by its label. */
export function formatLocations(row: ReportRow, state: LabState): string {
  const tanks = [...row.tanks]
    .sort((first, second) => first.order - second.order)
    .map(({ tank }) => tank);
  const locations = [...groupBy(tanks, (tank) => tank.rackId)].map(([rackId, rackTanks]) => {
    const tankNames = rackTanks.map((tank) =>
      isTankPositioned(tank) ? formatPosition(tank) : (tank.labelCode ?? 'unlabelled'),
    );
    const rack = state.rack.get(rackId);
    const rackName = rack ? getQualifiedRackName(state, rack) : NO_POSITION_TEXT;
    return `${rackName} · ${tankNames.join(', ')}`;
  });
  if (row.unassignedCount > 0) locations.push(NO_TANK_TEXT);
  return locations.join('; ');
}
