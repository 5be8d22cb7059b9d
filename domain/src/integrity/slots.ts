import { normalizeCode, type Rack, type Tank } from '../model';
import { tanksByLabelCode, tanksByRackId, type LabState } from '../state';

/** `row` and `col` are 1-based. */
export interface SlotPosition {
  rackId: string;
  row: number;
  col: number;
}

type SlotRange = SlotPosition & { columnSpan: number };
export type PositionedTank = Tank & SlotPosition;

export function isTankPositioned(tank: Tank): tank is PositionedTank {
  return (
    !tank.deleted &&
    tank.state !== 'retired' &&
    tank.rackId !== null &&
    tank.row !== null &&
    tank.col !== null
  );
}

/** Returns the tanks that occupy slots of `rackId`, in no particular order. */
export function listRackTanks(state: Pick<LabState, 'tank'>, rackId: string): PositionedTank[] {
  return state.tank.findBy(tanksByRackId, rackId).filter(isTankPositioned);
}

export function isInsideRack(
  rack: Pick<Rack, 'rows' | 'cols'>,
  range: Omit<SlotRange, 'rackId'>,
): boolean {
  return range.row <= rack.rows && range.col + range.columnSpan - 1 <= rack.cols;
}

export function doSlotRangesOverlap(first: SlotRange, second: SlotRange): boolean {
  return (
    first.rackId === second.rackId &&
    first.row === second.row &&
    first.col < second.col + second.columnSpan &&
    second.col < first.col + first.columnSpan
  );
}

/** Whether `range` lies inside its rack and holds no tank other than `ignoredTankIds`. */
export function isSlotRangeFree(
  state: Pick<LabState, 'rack' | 'tank'>,
  range: SlotRange,
  ignoredTankIds: readonly string[] = [],
): boolean {
  const rack = state.rack.getUndeleted(range.rackId);
  if (!rack || !isInsideRack(rack, range)) return false;
  return !listRackTanks(state, rack.id).some(
    (tank) => doSlotRangesOverlap(tank, range) && !ignoredTankIds.includes(tank.id),
  );
}

/** Finds the tank, retired or not, that has `labelCode`. */
export function findTankByLabel(
  state: Pick<LabState, 'tank'>,
  labelCode: string,
): Tank | undefined {
  return state.tank.findBy(tanksByLabelCode, normalizeCode(labelCode))[0];
}

/** Whether no tank other than `ignoredTankId` has `labelCode`. */
export function isLabelFree(
  state: Pick<LabState, 'tank'>,
  labelCode: string,
  ignoredTankId?: string,
): boolean {
  return state.tank
    .findBy(tanksByLabelCode, normalizeCode(labelCode))
    .every((tank) => tank.id === ignoredTankId);
}
