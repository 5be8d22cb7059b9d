import fc from 'fast-check';
import Papa from 'papaparse';

import { renderCsv, unescapeCsvText } from '..';

async function renderCell(cell) {
  const csv = await renderCsv([
    { columns: [{ header: 'Value' }, { header: 'Fish' }], rows: [[cell, 1]] },
  ]);
  return Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[1][0];
}

it('starts with a byte order mark and ends each row with CRLF', async () => {
  const csv = await renderCsv([
    { columns: [{ header: 'Strain' }, { header: 'Fish' }], rows: [['Tübingen', 1200]] },
  ]);

  expect(csv).toBe('\uFEFFStrain,Fish\r\nTübingen,1200\r\n');
});

it('writes each row of a long table once, in order', async () => {
  const rows = Array.from({ length: 250 }, (_, index) => [index]);

  const csv = await renderCsv([{ columns: [{ header: 'Fish' }], rows }]);

  expect(csv).toBe(`\uFEFFFish\r\n${rows.join('\r\n')}\r\n`);
});

it('omits the title, totals and note of a single table', async () => {
  const table = {
    title: 'Tanks',
    columns: [{ header: 'Fish' }],
    rows: [[3]],
    totals: [3],
    note: 'Live fish',
  };

  expect(await renderCsv([table])).toBe('\uFEFFFish\r\n3\r\n');
});

it('puts each of several tables under its title', async () => {
  const csv = await renderCsv([
    { title: 'Usage', columns: [{ header: 'Used' }], rows: [[950]] },
    { title: 'Deaths', columns: [{ header: 'Fish' }], rows: [[4]] },
  ]);

  expect(csv).toBe('\uFEFFUsage\r\nUsed\r\n950\r\n\r\nDeaths\r\nFish\r\n4\r\n');
});

it.each(['-3.5ubb:EGFP', '=1+1', '+/-', '@home', '=1+1\nsecond line'])(
  'escapes the formula-like text %j',
  async (text) => {
    expect(await renderCell(text)).toBe(`'${text}`);
  },
);

it('does not escape a negative number', async () => {
  expect(await renderCell(-3.5)).toBe('-3.5');
});

it('restores any text that it escaped', async () => {
  const unit = fc.constantFrom("'", '=', '-', '+', '@', '"', ',', '\n', '\r', '\t', ' ', 'a', 'β');

  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(unescapeCsvText(await renderCell(text))).toBe(text);
    }),
  );
});
