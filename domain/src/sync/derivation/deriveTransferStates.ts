import { getCalendarDate } from '../../dates';
import type { Transfer } from '../../model';
import { getLab } from '../../state';
import { RejectionError } from '../rejections';
import type { Transaction } from '../Transaction';

/** Returns the date that `transfer` has once it is completed on `today`. */
export function getCompletionDate(transfer: Transfer, today: string): string {
  return transfer.date > today ? today : transfer.date;
}

/** Closes the transfers that the change set completes or cancels. A transfer closes only once. */
export function deriveTransferStates(transaction: Transaction): void {
  for (const event of transaction.listWrittenRows('transferEvent')) {
    const transfer = transaction.state.transfer.get(event.transferId);
    if (transfer?.state !== 'pending') {
      throw new RejectionError(
        'transferClosed',
        `transfer ${event.transferId} is already ${transfer?.state}`,
      );
    }
    const closingDate = getCalendarDate(event.at, getLab(transaction.state).timeZone);
    transaction.put('transfer', {
      ...transfer,
      date: event.kind === 'complete' ? getCompletionDate(transfer, closingDate) : transfer.date,
      state: event.kind === 'complete' ? 'completed' : 'cancelled',
      closedAt: event.at,
      closedBy: event.userId,
    });
  }
}
