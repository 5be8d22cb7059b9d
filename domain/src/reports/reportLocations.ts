import { formatPosition, listRacks } from '../facility';
import { isTankPositioned } from '../integrity';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type Tank } from '../model';
import { memoizeByObject, type LabState } from '../state';
import type { ReportRow } from './reportRows';

export const NO_TANK_TEXT = 'No tank';

const getRackIndexes = memoizeByObject(
  (state: LabState) => new Map(listRacks(state).map((rack, index) => [rack.id, index])),
);

/** Orders tanks by the floor plan, then by shelf and slot. Tanks without a position are last. */
function getTankOrder(state: LabState, tank: Tank | undefined): number {
  if (!tank || !isTankPositioned(tank)) return Number.MAX_SAFE_INTEGER;
  const rackIndex = getRackIndexes(state).get(tank.rackId) ?? 0;
  return (rackIndex * MAX_ROW_COUNT + tank.row) * MAX_COLUMN_COUNT + tank.col;
}

/** Orders rows by their first tank. Rows without a tank are last. */
export function getLocationOrder(row: ReportRow, state: LabState): number {
  return row.assignments.reduce(
    (order, { tankId }) => Math.min(order, getTankOrder(state, state.tank.get(tankId))),
    Infinity,
  );
}

/** Returns `Rack A · B1, B2; Rack C · A4`. A tank without a position is named by its label. */
export function formatLocations(row: ReportRow, state: LabState): string {
  const tanks = row.assignments
    .flatMap(({ tankId }) => state.tank.get(tankId) ?? [])
    .sort((first, second) => getTankOrder(state, first) - getTankOrder(state, second));
  const rackIds = [...new Set(tanks.map((tank) => tank.rackId))];
  const locations = rackIds.map((rackId) => {
    const tankNames = tanks
      .filter((tank) => tank.rackId === rackId)
      .map((tank) =>
        isTankPositioned(tank) ? formatPosition(tank) : (tank.labelCode ?? 'unlabelled'),
      );
    return `${state.rack.get(rackId)?.name ?? 'No position'} · ${tankNames.join(', ')}`;
  });
  if (row.unassignedCount > 0) locations.push(NO_TANK_TEXT);
  return locations.join('; ');
}
