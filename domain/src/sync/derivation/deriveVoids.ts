import type { Stock, VoidableEventType, VoidEvent } from '../../model';
import { byStockId } from '../../state';
import { RejectionError } from '../rejections';
import type { Transaction } from '../Transaction';

/** Sets `voidedAt` and `voidedBy` on the events that the change set cancels. */
export function deriveVoids(transaction: Transaction): void {
  for (const voidEvent of transaction.listWrittenRows('voidEvent')) {
    markVoided(transaction, voidEvent.eventType, voidEvent);
  }
  for (const stock of transaction.listWrittenRows('stock')) updateDistribution(transaction, stock);
}

function markVoided<Type extends VoidableEventType>(
  transaction: Transaction,
  type: Type,
  voidEvent: VoidEvent,
): void {
  const event = transaction.state[type].get(voidEvent.eventId);
  if (event?.voidedAt !== null) {
    throw new RejectionError('alreadyVoided', `${type} ${voidEvent.eventId} is already voided`);
  }
  transaction.put(type, { ...event, voidedAt: voidEvent.at, voidedBy: voidEvent.userId });
}

/** A distribution is void while the stock that it created is deleted, which returns its fish. */
function updateDistribution(transaction: Transaction, stock: Stock): void {
  if (stock.sourceStockId === null) return;
  const distribution = transaction.state.countEvent
    .findBy(byStockId, stock.sourceStockId)
    .find((event) => event.targetStockId === stock.id);
  if (!distribution || stock.deleted === (distribution.voidedAt !== null)) return;
  transaction.put('countEvent', {
    ...distribution,
    voidedAt: stock.deleted ? transaction.context.now : null,
    voidedBy: stock.deleted ? transaction.author.id : null,
  });
}
