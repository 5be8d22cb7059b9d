import { windows1252fromString } from '@exodus/bytes/single-byte.js';

import { readSpreadsheet } from '..';

const LATIN_NAMES = ['Tübingen', 'Hérault', '5 µM', '28 °C', 'AB – TU', 'Müller’s é — µ ° ×'];
const UNICODE_NAMES = [...LATIN_NAMES, 'β-actin'];

const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

const ENCODINGS = [
  ['UTF-8', (text) => Buffer.from(text), UNICODE_NAMES],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`), UNICODE_NAMES],
  ['UTF-16LE', encodeUtf16, UNICODE_NAMES],
  ['UTF-16BE', (text) => encodeUtf16(text).swap16(), UNICODE_NAMES],
  ['Windows-1252', windows1252fromString, LATIN_NAMES],
];

/** English prose makes a statistical detector take a file with few accents for Latin-1. */
const NOTES = 'the fish in the tank are doing fine';

function createCsv(strainNames) {
  const lines = strainNames.map((name, index) => `T-${index},${name},2026-03-14,12,${NOTES}`);
  return ['Tank,Strain,Born,Fish,Notes', ...lines].join('\r\n');
}

function repeatName(name, rowCount) {
  return Array(rowCount).fill(name);
}

describe.each(ENCODINGS)('%s', (_encodingName, encodeText, names) => {
  it.each([
    ...names.flatMap((name) => [
      [`${name} in the first of 3 rows`, [name, 'AB', 'casper']],
      [`${name} in the last of 100 rows`, [...repeatName('AB', 99), name]],
      [`${name} in each of 100 rows`, repeatName(name, 100)],
    ]),
    ['one accent in the first of 5,000 rows', ['Tübingen', ...repeatName('AB', 4_999)]],
    ['one accent in the last of 5,000 rows', [...repeatName('AB', 4_999), 'Tübingen']],
  ])('reads %s', (_description, strainNames) => {
    const [table] = readSpreadsheet(encodeText(createCsv(strainNames))).value;

    expect(table.rows.map((row) => row.cells[1])).toEqual(strainNames);
  });
});
