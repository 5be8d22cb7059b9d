import type { CountEvent, Stock, StockEvent } from '../model';
import { addFish, FishLocations, type ComputedAssignment } from './FishLocations';

export interface LedgerLine {
  event: StockEvent;
  /** How the event changed the stock's count; 0 if it is voided. */
  countChange: number;
  countAfter: number;
}

export interface StockCounts {
  currentCount: number;
  unassignedCount: number;
  status: Stock['status'];
  eventCount: number;
  firstEventAt: string | null;
  lastEventAt: string | null;
  assignments: ComputedAssignment[];
  /** Every event, in the order of the fold. */
  ledger: LedgerLine[];
}

/** Orders the events of one stock by time, then by arrival. */
export function compareStockEvents(first: StockEvent, second: StockEvent): number {
  if (first.at !== second.at) return first.at < second.at ? -1 : 1;
  return first.arrivalIndex - second.arrivalIndex;
}

/** Folds the unvoided `events` of `stock`, starting from its `initialCount`. */
export function computeStockCounts(
  stock: Pick<Stock, 'initialCount'>,
  events: readonly StockEvent[],
): StockCounts {
  const start = {
    currentCount: stock.initialCount,
    unassignedCount: stock.initialCount,
    eventCount: 0,
    firstEventAt: null,
    lastEventAt: null,
  };
  return resumeStockCounts(start, [], events);
}

/**
 * Continues the fold whose result is `start` and `openAssignments`. After the beginning, `events`
 * must pass `canResumeFold`. The result leaves out the earlier ledger and closed assignments.
 */
export function resumeStockCounts(
  start: Omit<StockCounts, 'status' | 'assignments' | 'ledger'>,
  openAssignments: readonly ComputedAssignment[],
  events: readonly StockEvent[],
): StockCounts {
  const locations = new FishLocations(start.unassignedCount, openAssignments);
  const ledger: LedgerLine[] = [];
  let { currentCount } = start;

  for (const event of [...events].sort(compareStockEvents)) {
    const countChange = event.voidedAt === null ? applyEvent(locations, event) : 0;
    locations.closeEmptyAssignments(event.at);
    currentCount += countChange;
    ledger.push({ event, countChange, countAfter: currentCount });
  }

  const { assignments } = locations;
  const unassignedCount = locations.getUnassignedCount();
  const hasFish = unassignedCount > 0 || assignments.some((assignment) => assignment.to === null);
  return {
    currentCount,
    unassignedCount,
    status: hasFish ? 'live' : 'archived',
    eventCount: start.eventCount + ledger.length,
    firstEventAt: start.firstEventAt ?? ledger.at(0)?.event.at ?? null,
    lastEventAt: ledger.at(-1)?.event.at ?? start.lastEventAt,
    assignments,
    ledger,
  };
}

/** Applies `event` to `locations`, and returns the change of the stock's count. */
function applyEvent(locations: FishLocations, event: StockEvent): number {
  switch (event.kind) {
    case 'death':
    case 'distribute':
    case 'export':
      return removeFish(locations, event.tankId, event.count ?? 0);
    case 'recount':
      return applyRecount(locations, event);
    case 'assign':
    case 'move':
      applyMove(locations, event);
      return 0;
    case 'displace':
      if (event.tankId !== null) locations.displaceFish(event.tankId);
      return 0;
    case 'sickness':
      return 0;
  }
}

function removeFish(locations: FishLocations, tankId: string | null, count: number): number {
  locations.getRemovalGroup(tankId).count -= count;
  return -count;
}

function applyRecount(locations: FishLocations, event: CountEvent): number {
  const count = event.count ?? 0;
  let previousCount = 0;
  for (const closedAssignment of locations.listClosedAssignments(event.tankId)) {
    previousCount += closedAssignment.count;
    closedAssignment.count = 0;
  }

  let group = locations.findGroup(event.tankId);
  if (!group && event.tankId !== null && count > 0) {
    group = locations.openAssignment(event.tankId, event);
  }
  if (group) {
    previousCount += group.count;
    group.count = count;
    group.femaleCount = event.femaleCount;
    group.maleCount = event.maleCount;
  }
  return count - previousCount;
}

function applyMove(locations: FishLocations, event: CountEvent): void {
  const source = locations.findGroup(event.tankId);
  if (!source || source.count <= 0 || event.targetTankId === null) return;

  const count = Math.min(event.count ?? source.count, source.count);
  const isWholeGroup = count === source.count;
  const femaleCount = event.femaleCount ?? (isWholeGroup ? source.femaleCount : null);
  const maleCount = event.maleCount ?? (isWholeGroup ? source.maleCount : null);

  source.count -= count;
  source.femaleCount = isWholeGroup ? null : subtractSexCount(source.femaleCount, femaleCount);
  source.maleCount = isWholeGroup ? null : subtractSexCount(source.maleCount, maleCount);
  addFish(locations.openAssignment(event.targetTankId, event), { count, femaleCount, maleCount });
}

function subtractSexCount(sourceCount: number | null, movedCount: number | null): number | null {
  return sourceCount === null ? null : Math.max(0, sourceCount - (movedCount ?? 0));
}
