import { isHealthEvent, type Stock, type StockEvent } from '../model';
import type { LabState } from '../state';
import { listOpenAssignments } from './countQueries';

/**
 * Whether `resumeStockCounts` can fold `newEvents` without the earlier events of `stock`. Each must
 * be a death or a sickness, later than every event before it, in a tank that still holds the stock.
 * If that holds for `newEvents`, it holds for every subsequence of them.
 */
export function canResumeFold(
  state: Pick<LabState, 'tankAssignment'>,
  stock: Stock,
  newEvents: readonly StockEvent[],
): boolean {
  const countsByTankId = new Map<string | null, number>();
  for (const { tankId, count } of listOpenAssignments(state, stock.id))
    countsByTankId.set(tankId, count);

  let lastEventAt = stock.lastEventAt ?? '';
  for (const event of newEvents) {
    const tankCount = countsByTankId.get(event.tankId) ?? 0;
    if (!isHealthEvent(event) || event.at <= lastEventAt || tankCount <= 0) return false;
    if (event.kind === 'death') countsByTankId.set(event.tankId, tankCount - event.count);
    lastEventAt = event.at;
  }
  return true;
}
