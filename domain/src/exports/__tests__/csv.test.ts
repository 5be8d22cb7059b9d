import fc from 'fast-check';
import Papa from 'papaparse';

import { renderCsv, unescapeCsvText } from '..';

function renderCell(cell) {
  const csv = renderCsv([
    { columns: [{ header: 'Value' }, { header: 'Fish' }], rows: [[cell, 1]] },
  ]);
  return Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[1][0];
}

it('starts with a byte order mark and ends each row with CRLF', () => {
  const csv = renderCsv([
    { columns: [{ header: 'Strain' }, { header: 'Fish' }], rows: [['Tübingen', 1200]] },
  ]);

  expect(csv).toBe('\uFEFFStrain,Fish\r\nTübingen,1200\r\n');
});

it('omits the title, totals and note of a single table', () => {
  const table = {
    title: 'Tanks',
    columns: [{ header: 'Fish' }],
    rows: [[3]],
    totals: [3],
    note: 'Live fish',
  };

  expect(renderCsv([table])).toBe('\uFEFFFish\r\n3\r\n');
});

it('puts each of several tables under its title', () => {
  const csv = renderCsv([
    { title: 'Usage', columns: [{ header: 'Used' }], rows: [[950]] },
    { title: 'Deaths', columns: [{ header: 'Fish' }], rows: [[4]] },
  ]);

  expect(csv).toBe('\uFEFFUsage\r\nUsed\r\n950\r\n\r\nDeaths\r\nFish\r\n4\r\n');
});

it.each(['-3.5ubb:EGFP', '=1+1', '+/-', '@home', '=1+1\nsecond line'])(
  'escapes the formula-like text %j',
  (text) => {
    expect(renderCell(text)).toBe(`'${text}`);
  },
);

it('does not escape a negative number', () => {
  expect(renderCell(-3.5)).toBe('-3.5');
});

it('restores any text that it escaped', () => {
  const unit = fc.constantFrom("'", '=', '-', '+', '@', '"', ',', '\n', '\r', '\t', ' ', 'a', 'β');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(unescapeCsvText(renderCell(text))).toBe(text);
    }),
  );
});
