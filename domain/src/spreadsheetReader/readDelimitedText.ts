import './textDecoderPolyfill';

import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { findMaximum, groupBy } from '../collections';
import { unescapeCsvText } from '../exports';
import {
  HEADER_SEARCH_ROW_COUNT,
  type ReadResult,
  type Sheet,
  type SheetRow,
} from '../spreadsheetImport';
import { MAX_SHEET_ROW_COUNT } from './maxSheetRowCount';

const DELIMITERS = ['\t', ';', ',', '|'];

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

/** Reads CSV or TSV in UTF-8, Windows-1252, or UTF-16 with a byte order mark. */
export function readDelimitedText(bytes: Uint8Array): ReadResult<Sheet[]> {
  const text = ensureString(bytes).replace(/\r+\n?/g, '\n');
  const rows: SheetRow[] = [];
  let result: ReadResult<Sheet[]> = { ok: true, value: [{ name: '', rows }] };
  let lineNumber = 1;
  let filledRowCount = 0;

  Papa.parse<string[]>(text, {
    delimiter: findMaximum(DELIMITERS, (candidate) => scoreDelimiter(text, candidate)),
    newline: '\n',
    step({ data: cells, errors }, parser) {
      if (cells.some(Boolean)) filledRowCount += 1;
      if (filledRowCount > MAX_SHEET_ROW_COUNT) result = { ok: false, errorCode: 'tooManyRows' };
      // An unbalanced quote swallows the rows after it, so no part of the file can be trusted.
      if (errors.length > 0) result = { ok: false, errorCode: 'unbalancedQuote', lineNumber };
      if (!result.ok) parser.abort();

      rows.push({ lineNumber, cells: cells.map(unescapeCsvText) });
      lineNumber += 1 + countLineBreaks(cells.join(''));
    },
  });
  return result;
}
