import { getDaysInMonth, parseISO } from 'date-fns';

import { addCalendarDays, type DateRange } from '../dates';
import { listRacks } from '../facility';
import type { HealthEvent } from '../model';
import type { LabState } from '../state';
import { isRackSigned, listRackChecks, type RackCheck } from './rackChecks';
import { listFindings } from './roundQueries';

export interface RoundDay {
  date: string;
  /** `missed` if any rack was missed. */
  status: 'complete' | 'missed' | 'pending' | 'notDue';
  /** The racks that were due or signed. */
  checks: RackCheck[];
  findings: HealthEvent[];
}

/** Returns the calendar month of `date`. */
export function getMonthRange(date: string): DateRange {
  const month = date.slice(0, 7);
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(date))}` };
}

function getDayStatus(checks: readonly RackCheck[]): RoundDay['status'] {
  if (checks.length === 0) return 'notDue';
  if (checks.every(isRackSigned)) return 'complete';
  return checks.some((check) => check.status === 'missed') ? 'missed' : 'pending';
}

/** Returns each day of `dateRange`, whose events must be loaded. A null `rackId` is every rack. */
export function listRoundDays(
  state: LabState,
  { from, to }: DateRange,
  today: string,
  rackId: string | null = null,
): RoundDay[] {
  const deletedRacks = state.rack.getAllIncludingDeleted().filter((rack) => rack.deleted);
  const racks = [...listRacks(state), ...deletedRacks].filter(
    (rack) => rackId === null || rack.id === rackId,
  );

  const days: RoundDay[] = [];
  for (let date = from; date <= to; date = addCalendarDays(date, 1)) {
    const allChecks = date > today ? [] : listRackChecks(state, racks, date, today);
    const checks = allChecks.filter((check) => check.status !== 'notDue');
    const findings =
      rackId === null ? listFindings(state, date) : allChecks.flatMap((check) => check.findings);
    days.push({ date, status: getDayStatus(checks), checks, findings });
  }
  return days;
}
