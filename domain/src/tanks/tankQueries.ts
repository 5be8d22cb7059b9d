import { compareStockEvents, findOpenAssignment } from '../counts';
import { getRecentDateRange, getTimeRange } from '../dates';
import { comparePositions, formatPosition } from '../facility';
import { isTankPositioned, listRackTanks, type PositionedTank } from '../integrity';
import type { Protocol, Rack, Stock, Strain, Tank, TankAssignment, User } from '../model';
import { byTankId, getLab, type LabState, type TableIndex } from '../state';

export interface TankContents {
  assignment: TankAssignment;
  stock: Stock;
  strain: Strain;
  owner: User;
  protocol: Protocol | undefined;
}

export interface TankDetail {
  tank: Tank;
  /** Undefined, like `position`, for a retired tank and for a tank without a position. */
  rack: Rack | undefined;
  position: string | undefined;
  /** Undefined for an empty tank. */
  contents: TankContents | undefined;
}

export function getTankContents(state: LabState, tankId: string): TankContents | undefined {
  const assignment = findOpenAssignment(state, tankId);
  const stock = state.stock.get(assignment?.stockId);
  const strain = state.strain.get(stock?.strainId);
  const owner = state.user.get(stock?.ownerId);
  if (!assignment || !stock || !strain || !owner) return undefined;
  return { assignment, stock, strain, owner, protocol: state.protocol.get(stock.protocolId) };
}

export function getTankDetail(state: LabState, tankId: string): TankDetail | undefined {
  const tank = state.tank.getUndeleted(tankId);
  if (!tank) return undefined;
  const isPositioned = isTankPositioned(tank);
  return {
    tank,
    rack: isPositioned ? state.rack.get(tank.rackId) : undefined,
    position: isPositioned ? formatPosition(tank) : undefined,
    contents: getTankContents(state, tankId),
  };
}

/** Within the period whose events every device has loaded. */
const PREVIOUS_STOCK_DAYS = 30;

/** Returns the stock that last died out in the empty `tankId`, or left it, in `PREVIOUS_STOCK_DAYS`. */
export function findPreviousStock(
  state: LabState,
  tankId: string,
  today: string,
): Stock | undefined {
  const { start } = getTimeRange(
    getRecentDateRange(today, PREVIOUS_STOCK_DAYS),
    getLab(state).timeZone,
  );
  const lastEvent = [
    ...state.healthEvent.findBy(byTankId, tankId),
    ...state.countEvent.findBy(byTankId, tankId),
  ]
    .filter((event) => event.voidedAt === null && event.at >= start)
    .sort(compareStockEvents)
    .at(-1);
  return state.stock.getUndeleted(lastEvent?.stockId);
}

interface AdjacentTanks {
  previous: PositionedTank | undefined;
  next: PositionedTank | undefined;
}

/** Returns the neighbours of `tankId` on its rack, shelf by shelf and skipping free slots. */
export function getAdjacentTanks(state: LabState, tankId: string): AdjacentTanks {
  const tank = state.tank.get(tankId);
  if (!tank || !isTankPositioned(tank)) return { previous: undefined, next: undefined };
  const tanks = listRackTanks(state, tank.rackId).sort(comparePositions);
  const index = tanks.indexOf(tank);
  return { previous: tanks[index - 1], next: tanks[index + 1] };
}

const unpositionedTanks: TableIndex<Tank> = (tank) =>
  tank.rackId === null && tank.state !== 'retired' ? 'unpositioned' : null;

/** Returns the tanks in service that have no position. */
export function listUnpositionedTanks(state: LabState): readonly Tank[] {
  return state.tank.findBy(unpositionedTanks, 'unpositioned');
}
