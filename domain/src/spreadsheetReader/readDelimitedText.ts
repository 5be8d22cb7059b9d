import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import Papa from 'papaparse';

import { findMaximum, groupBy } from '../collections';
import { unescapeCsvText } from '../exports';
import { HEADER_SEARCH_ROW_COUNT, type ReadResult, type Sheet } from '../spreadsheetImport';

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

/** Reads CSV or TSV. */
export function readDelimitedText(bytes: Uint8Array): ReadResult<Sheet[]> {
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
