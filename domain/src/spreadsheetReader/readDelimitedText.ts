import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import Papa from 'papaparse';

import { findMaximum, groupBy } from '../collections';
import { unescapeCsvText } from '../exports';
import { HEADER_SEARCH_ROW_COUNT, type ReadResult, type Sheet } from '../spreadsheetImport';
import { MAX_SHEET_ROW_COUNT } from './maxSheetRowCount';

const DELIMITERS = ['\t', ';', ',', '|'];

const BYTE = { lineFeed: 0x0a, carriageReturn: 0x0d, quote: 0x22, zero: 0x30, nine: 0x39 };

/**
 * Counts `delimiter` in the largest set of equally wide rows. Papa Parse's own guess fails on title
 * rows and on decimal commas.
 */
function scoreDelimiter(text: string, delimiter: string): number {
  const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
  const rowsByWidth = groupBy(Papa.parse<string[]>(text, options).data, (row) => `${row.length}`);
  return Math.max(...[...rowsByWidth.values()].map((rows) => rows.length * (rows[0].length - 1)));
}

function countLineBreaks(text: string): number {
  return text.match(/\n/g)?.length ?? 0;
}

/** Counts the rows that have a digit, in a fraction of the time that decoding takes. */
function estimateRowCount(bytes: Uint8Array): number {
  let rowCount = 0;
  let isQuoted = false;
  let hasDigit = false;
  for (const byte of bytes) {
    if (byte === BYTE.quote) isQuoted = !isQuoted;
    if (byte >= BYTE.zero && byte <= BYTE.nine) hasDigit = true;
    if (hasDigit && !isQuoted && (byte === BYTE.lineFeed || byte === BYTE.carriageReturn)) {
      rowCount += 1;
      hasDigit = false;
    }
  }
  return rowCount;
}

/** Reads CSV or TSV. */
export function readDelimitedText(bytes: Uint8Array): ReadResult<Sheet[]> {
  if (estimateRowCount(bytes) > MAX_SHEET_ROW_COUNT) return { ok: false, errorCode: 'tooManyRows' };

  const text = new TextDecoder(detect(bytes) ?? undefined).decode(bytes).replace(/\r+\n?/g, '\n');
  const delimiter = findMaximum(DELIMITERS, (candidate) => scoreDelimiter(text, candidate));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });

  // An unbalanced quote swallows the rows after it, so no part of the file can be trusted.
  const [error] = errors;
  if (error) {
    const lineNumber = 1 + countLineBreaks(text.slice(0, error.index));
    return { ok: false, errorCode: 'unbalancedQuote', lineNumber };
  }

  let nextLineNumber = 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += 1 + countLineBreaks(cells.join(''));
    return { lineNumber, cells: cells.map(unescapeCsvText) };
  });
  return { ok: true, value: [{ name: '', rows }] };
}
