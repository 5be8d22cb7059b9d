import { getTimeRange, type TimeRange } from '../dates';
import { listRacks } from '../facility';
import type { HealthEvent, Rack, RoundEvent } from '../model';
import { compareStrings } from '../search';
import { getLab, type LabState, type OrderedIndex } from '../state';
import { getRackFindings, getRackSignatures } from './roundQueries';

/** `pending` is today's unsigned rack. `notDue` is before its first round or after its deletion. */
export type RackCheckStatus = 'fed' | 'notFed' | 'pending' | 'missed' | 'notDue';

/** One rack on one day. */
export interface RackCheck {
  rack: Rack;
  status: RackCheckStatus;
  /** Both are unvoided, oldest first. */
  signatures: RoundEvent[];
  findings: HealthEvent[];
}

/** The order is descending, so the last signature of a rack is its earliest. */
const unvoidedSignaturesByRackId: OrderedIndex<RoundEvent> = {
  getKeys: (signature) => (signature.voidedAt === null ? signature.rackId : null),
  compare: (first, second) => compareStrings(second.at, first.at),
};

export function isRackSigned({ signatures }: RackCheck): boolean {
  return signatures.length > 0;
}

function wasRackDue(state: LabState, rack: Rack, day: TimeRange): boolean {
  if (rack.deleted && rack.updatedAt < day.end) return false;
  const firstSignature = state.roundEvent.findLastBy(unvoidedSignaturesByRackId, rack.id);
  return firstSignature !== undefined && firstSignature.at < day.end;
}

/** Returns the check of each of `racks` on `date`, which is `today` or earlier. */
export function listRackChecks(
  state: LabState,
  racks: readonly Rack[],
  date: string,
  today: string,
): RackCheck[] {
  const day = getTimeRange({ from: date, to: date }, getLab(state).timeZone);
  const signaturesByRackId = getRackSignatures(state, date);
  const findingsByRackId = getRackFindings(state, date);

  function getStatus(rack: Rack, signatures: readonly RoundEvent[]): RackCheckStatus {
    if (signatures.length > 0) return signatures.some(({ isFed }) => isFed) ? 'fed' : 'notFed';
    if (date === today && !rack.deleted) return 'pending';
    return wasRackDue(state, rack, day) ? 'missed' : 'notDue';
  }

  return racks.map((rack) => {
    const signatures = signaturesByRackId.get(rack.id) ?? [];
    const findings = findingsByRackId.get(rack.id) ?? [];
    return { rack, status: getStatus(rack, signatures), signatures, findings };
  });
}

/** Returns today's round, in floor-plan order. */
export function listTodaysChecks(state: LabState, today: string): RackCheck[] {
  return listRackChecks(state, listRacks(state), today, today);
}

/** Returns the first unsigned rack after `rackId`, wrapping around; never `rackId` itself. */
export function findNextRackId(checks: readonly RackCheck[], rackId?: string): string | undefined {
  const nextIndex = checks.findIndex(({ rack }) => rack.id === rackId) + 1;
  return [...checks.slice(nextIndex), ...checks.slice(0, nextIndex)].find(
    (check) => check.rack.id !== rackId && !isRackSigned(check),
  )?.rack.id;
}
