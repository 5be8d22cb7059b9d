import { getDateOrderOptions, parseDate } from '..';
import { readLines, TODAY } from './importFixtures';

it.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '2026-03-04T23:30:00Z',
  '04.03.2026',
  '4/3/26 9:15 AM',
  '04-Mar-26',
  'March 4th, 2026',
  'Wednesday, 4 March 2026',
  '46085',
])('reads %s as 4 March 2026', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2026-03-04');
});

it.each(['2026-02-29', 'March 2026', '4 March', '2026', '04.03.2026?', '04.03.0226'])(
  'finds no date in %s',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeUndefined();
  },
);

it.each([
  [['05/06/2026', '25/06/2026'], ['dayFirst']],
  [['05/06/2026', '06/25/2026', '31/31/2026'], ['monthFirst']],
  [
    ['05/06/2026', '07/08/2026'],
    ['dayFirst', 'monthFirst'],
  ],
  [
    ['25/06/2026', '06/25/2026'],
    ['dayFirst', 'monthFirst'],
  ],
  [
    ['25-06-10', '26-01-15'],
    ['dayFirst', 'yearFirst'],
  ],
  [['25/06/26', '03/01/26'], ['dayFirst']],
])('allows for the column %j the orders %j', (dates, expectedOrders) => {
  const { table, columns } = readLines(['Strain,Born', ...dates.map((date) => `AB,${date}`)]);

  expect(getDateOrderOptions(table, columns, TODAY).orders).toEqual(expectedOrders);
});

it('asks nothing about dates that read the same in both orders', () => {
  const { table, columns } = readLines(['Strain,Born', 'AB,05/05/2026', 'AB,2026-03-04']);

  expect(getDateOrderOptions(table, columns, TODAY).orders).toHaveLength(1);
});
