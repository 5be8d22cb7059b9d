import { renderPrintDocument, wrapText } from '..';

const CONTEXT = {
  labName: 'Test Lab',
  timeZone: 'Europe/Oslo',
  today: '2027-01-08',
  colors: {},
  formatDate: (date) => `date(${date})`,
  formatNumber: String,
};

function renderTable(table, context = CONTEXT) {
  const tables = [{ columns: [{ header: 'Strain' }], rows: [], ...table }];
  const details = [{ label: 'Owner', value: 'Researcher One' }];
  return renderPrintDocument({ title: 'Stock report', details, tables }, context);
}

const createRows = (rowCount) => Array.from({ length: rowCount }, (_, index) => [`row${index}`]);
const listPages = ({ html }) => html.split('<section>').slice(1);

it.each(['Stock report', 'Test Lab', 'date(2027-01-08)', 'Researcher One'])(
  'has "%s" above the table',
  async (text) => {
    const [heading] = listPages(await renderTable({}))[0].split('<table>');

    expect(heading).toContain(text);
  },
);

it('repeats the column headers on every page', async () => {
  const pages = listPages(await renderTable({ rows: createRows(100) }));

  expect(pages.map((page) => page.includes('>Strain</th>'))).toEqual([true, true, true]);
});

it('prints every row once, in order', async () => {
  const rows = createRows(100);

  expect((await renderTable({ rows })).html.match(/row\d+/g)).toEqual(rows.flat());
});

it('numbers the pages', async () => {
  const { html } = await renderTable({ rows: createRows(50) });

  expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

it('keeps the totals on the page of the last row', async () => {
  for (let rowCount = 30; rowCount < 50; rowCount += 1) {
    const lastPage = listPages(
      await renderTable({ rows: createRows(rowCount), totals: ['Total'] }),
    ).at(-1);

    expect(lastPage).toMatch(new RegExp(`row${rowCount - 1}<.*>Total<`));
  }
});

it('keeps a short titled table on one page', async () => {
  const columns = [{ header: 'Strain' }];
  const shortTable = { title: 'Unassigned', columns, rows: [['casper'], ['nacre']] };
  for (let rowCount = 30; rowCount < 45; rowCount += 1) {
    const tables = [{ columns, rows: createRows(rowCount) }, shortTable];

    const document = await renderPrintDocument({ title: 'Report', details: [], tables }, CONTEXT);

    expect(listPages(document).at(-1)).toMatch(/Unassigned.*casper.*nacre/);
  }
});

it('continues a cell that is taller than a page on the next page', async () => {
  const pages = listPages(await renderTable({ rows: [[createRows(100).join('\n')]] }));

  expect(pages[1]).toContain('row99');
});

it('keeps markup in a cell as text', async () => {
  expect((await renderTable({ rows: [['<b>&amp;']] })).html).toContain('>&lt;b&gt;&amp;amp;<');
});

it('omits CSV-only columns', async () => {
  const columns = [{ header: 'Notes', isCsvOnly: true }, { header: 'Strain' }];

  const { html } = await renderTable({ columns, rows: [['bleached', 'casper']] });

  expect(html.match(/Notes|Strain|bleached|casper/g)).toEqual(['Strain', 'casper']);
});

it.each([
  ['America/Chicago', 612],
  ['Europe/Oslo', 595],
])('uses the paper size of %s', async (timeZone, pageWidth) => {
  expect((await renderTable({}, { ...CONTEXT, timeZone })).pageWidth).toBe(pageWidth);
});

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('golden long fin', 6)).toEqual(['golden long', 'fin']);
  });

  it('breaks within a word that is wider than the line', () => {
    expect(wrapText('0123456789', 2.5)).toEqual(['0123', '4567', '89']);
  });
});
