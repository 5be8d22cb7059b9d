import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getDayStart,
  getRecentDateRange,
  getTimeRange,
  isInTimeRange,
} from '..';

describe.each([
  ['2027-01-08', '2027-01-08', 0],
  ['2027-03-13', '2027-03-15', 2],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-01-01', '2026-12-31', -1],
])('from %s to %s', (startDate, endDate, dayCount) => {
  it(`counts ${dayCount} days`, () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });

  it(`adds ${dayCount} days`, () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });
});

it.each([
  ['2027-01-08T03:00:00.000Z', 'America/Los_Angeles', '2027-01-07'],
  ['2027-01-08T11:00:00.000Z', 'Pacific/Auckland', '2027-01-09'],
  ['2027-01-08T18:29:59.999Z', 'Asia/Kolkata', '2027-01-08'],
  ['2027-07-01T22:30:00.000Z', 'Europe/Berlin', '2027-07-02'],
])('dates %s in %s as %s', (timestamp, timeZone, expected) => {
  expect(getCalendarDate(timestamp, timeZone)).toBe(expected);
});

// The last four skip or repeat midnight when daylight saving time changes.
it.each([
  'America/New_York',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Atlantic/Azores',
])('starts each day of a year at its first millisecond in %s', (timeZone) => {
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const dates = Array.from({ length: 365 }, (_value, index) =>
    addCalendarDays('2024-01-01', index),
  );
  const incorrectDates = dates.filter((date) => {
    const start = Date.parse(getDayStart(date, timeZone));
    return format(start) !== date || format(start - 1) === date;
  });
  expect(incorrectDates).toEqual([]);
});

it('spans 23 hours on the day that daylight saving time starts', () => {
  expect(getTimeRange({ from: '2027-03-14', to: '2027-03-14' }, 'America/New_York')).toEqual({
    start: '2027-03-14T05:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
});

it('includes the start of a time range and not its end', () => {
  const range = getTimeRange({ from: '2027-01-01', to: '2027-01-08' }, 'UTC');
  expect(isInTimeRange(range.start, range)).toBe(true);
  expect(isInTimeRange(range.end, range)).toBe(false);
});

it('counts today among the recent days', () => {
  expect(getRecentDateRange('2027-01-08', 7)).toEqual({ from: '2027-01-02', to: '2027-01-08' });
});
