import { getCalendarDate } from '../dates';
import type { Stock } from '../model';
import { getLab, type LabState } from '../state';
import type { CommandContext } from './command';

/** Returns the current calendar date in the lab's time zone. */
export function getToday(
  state: Pick<LabState, 'lab'>,
  { now }: Pick<CommandContext, 'now'>,
): string {
  return getCalendarDate(now, getLab(state).timeZone);
}

/** Returns the time of an event entered as "now": never before the stock's latest known event. */
export function getStockEventTime(stock: Stock, { now }: CommandContext): string {
  return stock.lastEventAt !== null && stock.lastEventAt > now ? stock.lastEventAt : now;
}
