import type { RoundEvent } from '@tankside/domain/model';
import { isRackSigned, type RackCheck, type RackCheckStatus } from '@tankside/domain/rounds';
import { getLab, type LabState } from '@tankside/domain/state';
import { format, parseISO } from 'date-fns';

import type { PillProps } from '@/components/ui';
import { formatCount, formatTime } from '@/utils';

export const CHECK_APPEARANCES: Record<RackCheckStatus, Required<PillProps>> = {
  fed: { label: 'Checked and fed', icon: 'checkmark', tone: 'success' },
  notFed: { label: 'Checked, not fed', icon: 'checkmark', tone: 'warning' },
  pending: { label: 'Not checked yet', icon: 'ellipse-outline', tone: 'neutral' },
  missed: { label: 'Missed', icon: 'close', tone: 'error' },
  notDue: { label: 'No round due', icon: 'remove', tone: 'neutral' },
};

/** Returns `Facility Manager at 08:40`. */
export function formatSignature(state: LabState, { userId, at }: RoundEvent): string {
  return `${state.user.get(userId)?.displayName ?? ''} at ${formatTime(at, getLab(state).timeZone)}`;
}

/** Returns `3 of 7 racks checked`. */
export function formatProgress(checks: readonly RackCheck[]): string {
  return `${checks.filter(isRackSigned).length} of ${formatCount(checks.length, 'rack')} checked`;
}

/** Returns `Friday 8 January`. */
export function formatDayName(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

/** Returns `January 2027`. */
export function formatMonthName(date: string): string {
  return format(parseISO(date), 'MMMM yyyy');
}
