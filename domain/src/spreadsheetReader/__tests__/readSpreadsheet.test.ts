import { utils, write } from '@e965/xlsx';

import { readSpreadsheet } from '..';

const HEADER = 'Tank,Strain,Born,Fish';
const CELLS = ['007', 'Tübingen', '2026-03-14', '12'];
const CSV = `${HEADER}\n${CELLS.join(',')}\n`;

function readTable(content) {
  return readSpreadsheet(Buffer.from(content)).value[0];
}

function readCells(content) {
  return readTable(content).rows.map((row) => row.cells);
}

function writeWorkbook(sheets, properties = {}) {
  const workbook = {
    SheetNames: Object.keys(sheets),
    Sheets: sheets,
    Workbook: { WBProps: properties },
  };
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

function createSheet(...rows) {
  return utils.aoa_to_sheet([HEADER.split(','), ...rows]);
}

describe('text files', () => {
  it.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['carriage returns only', CSV.replaceAll('\n', '\r')],
    ['padded cells', CSV.replaceAll(',', ' ,\u00a0')],
    ['a title and empty rows', `Fish room; west wing\n,,,\n\n${CSV},,,\n`],
    ['a repeated header', `${CSV}${HEADER}\n`],
    ['a row of units', CSV.replace('\n', '\n,,(yyyy-mm-dd),(n)\n')],
    ['a total row', `${CSV}Total,,,12\n`],
    ['a comment', `${CSV}# checked in March\n`],
  ])('reads a file with %s like a clean one', (_name, content) => {
    expect(readCells(content)).toEqual([CELLS]);
  });

  it('numbers the rows by the line on which they start', () => {
    const table = readTable(`${HEADER}\n1,"AB\nmix",2026-03-14,5\n\n2,TU,2026-03-14,5`);

    expect(table.rows.map((row) => row.lineNumber)).toEqual([2, 5]);
  });

  it('reads a vertical tab as a line break', () => {
    expect(readCells(`${HEADER}\n1,AB\vTU,2026-03-14,5`)[0][1]).toBe('AB\nTU');
  });

  it('keeps the first row of a file without a header', () => {
    expect(readCells('1,AB,2026-03-14,5')).toEqual([['1', 'AB', '2026-03-14', '5']]);
  });

  it('finds a header whose names it does not know', () => {
    expect(readTable(`Liste\nBecken,Linie,Geboren,Anzahl\n${CELLS}`).headers[0]).toBe('Becken');
  });
});

describe('workbooks', () => {
  const createDateCell = (serial) => ({ t: 'n', v: serial, z: 'mm/dd/yy' });

  it('reads a date cell whatever its display format', () => {
    const bytes = writeWorkbook({ Tanks: createSheet(['1', 'AB', createDateCell(46085), 5]) });

    expect(readCells(bytes)).toEqual([['1', 'AB', '2026-03-04', '5']]);
  });

  it('reads a date in the 1904 date system', () => {
    const bytes = writeWorkbook(
      { Tanks: createSheet(['1', 'AB', createDateCell(44623), 5]) },
      { date1904: true },
    );

    expect(readCells(bytes)[0][2]).toBe('2026-03-04');
  });

  it('keeps the zeros that a number format adds to a label', () => {
    const bytes = writeWorkbook({ Tanks: createSheet([{ t: 'n', v: 7, z: '000' }, 'AB']) });

    expect(readCells(bytes)[0][0]).toBe('007');
  });

  it('repeats a merged name in each row, but not a merged count', () => {
    const sheet = createSheet(['1', 'AB', '2026-03-14', 20], ['2', null, '2026-03-14']);
    sheet['!merges'] = ['B2:B3', 'D2:D3'].map(utils.decode_range);

    expect(readCells(writeWorkbook({ sheet }))[1]).toEqual(['2', 'AB', '2026-03-14', '']);
  });

  it('puts the sheet with the tank list first', () => {
    const bytes = writeWorkbook({
      About: utils.aoa_to_sheet([['Read me'], ['Ask first']]),
      Tanks: createSheet(CELLS),
    });

    expect(readTable(bytes).name).toBe('Tanks');
  });
});

describe('limits and damage', () => {
  const createRows = (rowCount) => `${HEADER}\n${'1,A,,\n'.repeat(rowCount)}`;

  it('reads 20,000 rows', () => {
    expect(readTable(createRows(20_000)).rows).toHaveLength(20_000);
  });

  it.each([
    ['tooManyRows', createRows(20_001)],
    ['fileTooLarge', new Uint8Array(10 * 1024 * 1024 + 1)],
    ['tooManyColumns', CSV.replace('Fish', `Fish${',x'.repeat(197)}`)],
    ['fileEmpty', ''],
    ['fileUnreadable', writeWorkbook({ Tanks: createSheet(CELLS) }).subarray(0, 900)],
  ])('refuses a file with %s', (errorCode, content) => {
    expect(readSpreadsheet(Buffer.from(content))).toEqual({ ok: false, errorCode });
  });

  it('does not count the lines within a cell as rows', () => {
    expect(readTable(`${HEADER}\n${'1,A,,"2\n3"\n'.repeat(11_000)}`).rows).toHaveLength(11_000);
  });

  it('reads a workbook row that follows more empty rows than the limit', () => {
    const sheet = utils.sheet_add_aoa(createSheet(CELLS), [CELLS], { origin: 'A30000' });

    expect(readTable(writeWorkbook({ sheet })).rows.map((row) => row.lineNumber)).toEqual([
      2, 30_000,
    ]);
  });

  it('names the line of a quote that is not closed', () => {
    const result = readSpreadsheet(Buffer.from(`${CSV}2,"AB,2026-03-14,5\n3,TU,2026-03-14,5\n`));

    expect(result).toEqual({ ok: false, errorCode: 'unbalancedQuote', lineNumber: 3 });
  });
});
