import type { LabState } from '@tankside/domain/state';

import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { formatRecordName } from '@/components/lab';
import type { PendingChange, RejectedChange } from '@/store';
import type { ToneName } from '@/theme';
import { formatTimestamp, joinDetails, type LabCalendar } from '@/utils';

export type ListedChange = PendingChange | RejectedChange;

export function isChangeRejected(change: ListedChange): change is RejectedChange {
  return 'rejection' in change;
}

export function isChangeReplaced(change: ListedChange): boolean {
  return isChangeRejected(change) && change.rejection.status === 409;
}

/** Returns `Researcher One · Today 08:40`. */
export function formatAuthorship(
  state: LabState,
  change: ListedChange,
  calendar: LabCalendar,
): string {
  return joinDetails(
    formatRecordName(state, 'user', change.userId),
    formatTimestamp(change.createdAt, calendar),
  );
}

/** Says why `change` needs a person; undefined if it only waits for the connection. */
export function findChangeProblem(
  state: LabState,
  change: ListedChange,
): { tone: ToneName; message: string } | undefined {
  const authorName = formatRecordName(state, 'user', change.userId);
  if (!isChangeRejected(change)) {
    return change.isOrphaned
      ? { tone: 'warning', message: `Waiting for ${authorName} to sign in on this device.` }
      : undefined;
  }
  const { code } = change.rejection;
  return {
    tone: isChangeReplaced(change) ? 'warning' : 'error',
    message:
      code === 'forbidden'
        ? `${authorName}’s role did not allow this change.`
        : SAVE_ERROR_MESSAGES[code],
  };
}

/** `change.id` is not unique in the list: an action can be partly rejected and partly pending. */
export function getChangeKey(change: ListedChange): string {
  return `${isChangeRejected(change) ? 'rejected' : 'pending'}:${change.id}`;
}
