import { requireWithoutBuffer } from '@tankside/dev/testing';

const { readSpreadsheet } = requireWithoutBuffer('@tankside/domain/spreadsheetReader');
const { utils, write } = jest.requireActual('@e965/xlsx');

const ROWS = [
  ['Strain', 'Fish'],
  ['Tübingen', '12'],
];
const CSV = ROWS.join('\n');

it.each([
  ['UTF-8', Buffer.from(CSV)],
  ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ['.xlsx', write(utils.book_new(utils.aoa_to_sheet(ROWS)), { type: 'array', compression: true })],
])('reads %s with only the globals of a device', (_format, bytes) => {
  const [table] = readSpreadsheet(new Uint8Array(bytes)).value;

  expect(table.rows[0].cells).toEqual(ROWS[1]);
});
