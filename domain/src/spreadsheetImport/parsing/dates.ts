import { isExists } from 'date-fns';

import { addCalendarDays } from '../../dates';
import { normalizeSearchText } from '../../search';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
/** Excel's serial numbers of the first day of `MIN_YEAR` and the last day of `MAX_YEAR`. */
const MIN_SERIAL = 25_569;
const MAX_SERIAL = 109_574;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Nearly any `dd/mm/yy` is also a valid `yy/mm/dd`, so that reading must give recent dates. */
const MAX_YEAR_FIRST_AGE_DAYS = 3_650;

const TIME_PATTERN = /[t\s,]+\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const DATE_CHARACTERS_PATTERN = /^[a-z\d\s.,/'-]+$/;

/** Returns the calendar date of a serial number in Excel's 1900 date system. */
export function convertSerialDate(serial: number): string | undefined {
  if (serial < MIN_SERIAL || serial > MAX_SERIAL) return undefined;
  return new Date((serial - MIN_SERIAL) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

function createDate(yearText: string, monthText: string, dayText: string): string | undefined {
  if (dayText.length > 2 || monthText.length > 2) return undefined;
  const century = yearText >= '70' ? '19' : '20';
  const year = Number(yearText.length === 2 ? century + yearText : yearText);
  const isValid =
    year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, Number(monthText) - 1, Number(dayText));
  return isValid ? `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}` : undefined;
}

/** Returns the number of an English month name of three letters or more. */
function findMonthNumber(word: string): string | undefined {
  const index = word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(word));
  return index < 0 ? undefined : String(index + 1);
}

/** Returns the calendar date in `text`. `order` applies if neither a name nor the year shows it. */
export function parseDate(text: string, order: DateOrder): string | undefined {
  if (SERIAL_PATTERN.test(text)) return convertSerialDate(Number.parseInt(text, 10));
  const dateText = normalizeSearchText(text)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  if (!DATE_CHARACTERS_PATTERN.test(dateText)) return undefined;
  const [first, second, third, excessPart] = dateText.match(/\d+|[a-z]+/g) ?? [];
  if (!first || !second || !third || excessPart) return undefined;

  const leadingMonth = findMonthNumber(first);
  const middleMonth = findMonthNumber(second);
  if (leadingMonth) return createDate(third, leadingMonth, second);
  if (first.length === 4) return createDate(first, middleMonth ?? second, third);
  if (middleMonth) return createDate(third, middleMonth, first);
  if (order === 'yearFirst') return createDate(first, second, third);
  return order === 'dayFirst' ? createDate(third, second, first) : createDate(third, first, second);
}

/** Whether the order changes the date that `text` gives, or whether it gives one. */
export function isOrderDependent(text: string): boolean {
  const dayFirstDate = parseDate(text, 'dayFirst');
  const yearFirstDate = parseDate(text, 'yearFirst') ?? dayFirstDate;
  return parseDate(text, 'monthFirst') !== dayFirstDate || yearFirstDate !== dayFirstDate;
}

/**
 * Returns the orders that fit all the order-dependent `texts`, or, if the texts contradict each
 * other, the orders that fit any.
 */
export function listPossibleOrders(texts: readonly string[], today: string): DateOrder[] {
  const earliestDate = addCalendarDays(today, -MAX_YEAR_FIRST_AGE_DAYS);
  function doesOrderFit(text: string, order: DateOrder): boolean {
    const date = parseDate(text, order);
    return date !== undefined && (order !== 'yearFirst' || (date >= earliestDate && date <= today));
  }
  const orders = DATE_ORDERS.filter((order) => texts.every((text) => doesOrderFit(text, order)));
  if (orders.length > 0) return orders;
  return DATE_ORDERS.filter((order) => texts.some((text) => parseDate(text, order)));
}
