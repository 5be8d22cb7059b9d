import { getCalendarDate } from '../../dates';
import { getLab } from '../../state';
import { RejectionError } from '../rejections';
import type { Transaction } from '../Transaction';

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
    const isCompletedEarly = event.kind === 'complete' && closingDate < transfer.date;
    transaction.put('transfer', {
      ...transfer,
      date: isCompletedEarly ? closingDate : transfer.date,
      state: event.kind === 'complete' ? 'completed' : 'cancelled',
      closedAt: event.at,
      closedBy: event.userId,
    });
  }
}
