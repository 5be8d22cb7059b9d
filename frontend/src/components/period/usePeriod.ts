import {
  getRecentDateRange,
  getTimeRange,
  type DateRange,
  type TimeRange,
} from '@tankside/domain/dates';
import { format, parseISO, subMonths } from 'date-fns';
import { useMemo, useState } from 'react';

import { useLabCalendar } from '@/hooks';

export type PeriodPreset = 'thirtyDays' | 'quarter' | 'twelveMonths';

/** A preset, which ends today, or custom dates. */
export type PeriodSelection = PeriodPreset | DateRange;

export interface Period {
  selection: PeriodSelection;
  setSelection: (selection: PeriodSelection) => void;
  /** Both ranges keep their identity until the period changes. */
  dateRange: DateRange;
  timeRange: TimeRange;
}

/** A quarter is this calendar month and the two before it. */
function getDateRange(selection: PeriodSelection, today: string): DateRange {
  if (typeof selection !== 'string') return selection;
  if (selection === 'thirtyDays') return getRecentDateRange(today, 30);
  const monthCount = selection === 'quarter' ? 3 : 12;
  return { from: format(subMonths(parseISO(today), monthCount - 1), 'yyyy-MM-01'), to: today };
}

/** Holds the state of a `PeriodPicker`. */
export function usePeriod(initialSelection: PeriodSelection = 'thirtyDays'): Period {
  const { today, timeZone } = useLabCalendar();
  const [selection, setSelection] = useState(initialSelection);
  return useMemo(() => {
    const dateRange = getDateRange(selection, today);
    return { selection, setSelection, dateRange, timeRange: getTimeRange(dateRange, timeZone) };
  }, [selection, today, timeZone]);
}
