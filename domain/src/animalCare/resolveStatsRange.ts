import { ApiError, type ProtocolStatsQuery } from '../api';
import { getRecentDateRange, type DateRange } from '../dates';

const DEFAULT_DAY_COUNT = 30;

/** Fills in the defaults of `GET /stats/protocols`. Throws an `ApiError` for an inverted range. */
export function resolveStatsRange(query: ProtocolStatsQuery, today: string): DateRange {
  const { to = today, from = getRecentDateRange(to, DEFAULT_DAY_COUNT).from } = query;
  if (from > to) throw new ApiError('invalidRequest', `from must not be after ${to}, got ${from}`);
  return { from, to };
}
