import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';

import { memoizeByText } from '../collections';
import type { Box } from './labelFormats';

export const BARCODE_KINDS = ['qr', 'code128'] as const;
export type BarcodeKind = (typeof BARCODE_KINDS)[number];

export type BarcodeErrorCode = 'codeNotEncodable' | 'codeTooLong';

/** Lengths are in millimetres. A module is a whole number of 300 dpi dots, so bars print evenly. */
const DOT_SIZE = 25.4 / 300;

/** The quiet zone is in modules, on each side. */
const SYMBOLOGIES = {
  qr: { quietZone: 4, minDotCount: 6, maxDotCount: 12 },
  code128: { quietZone: 10, minDotCount: 3, maxDotCount: 6 },
};

const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

/** Rows of modules, true where dark. Code128 has one row. */
type ModuleMatrix = boolean[][];

/** The box of the symbol, without its quiet zone. */
export interface BarcodeLayout extends Box {
  moduleWidth: number;
  /** SVG path data of the dark modules. */
  path: string;
}

/** Without `maskPattern`, the encoder tries all eight masks and takes the most readable. */
function encodeQr(code: string, maskPattern?: number): ModuleMatrix {
  return encode(code, { ecc: 'M', boostEcc: true, border: 0, maskPattern }).data;
}

function encodeCode128(code: string): ModuleMatrix {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, code, { format: 'CODE128' });
  return output.encodings.map(({ data }) => [...data].map((bit) => bit === '1'));
}

function countColumns(matrix: ModuleMatrix): number {
  return matrix[0]?.length ?? 0;
}

/** The mask does not affect the size, and choosing one takes most of the encoding time. */
const countQrColumns = memoizeByText((code) => countColumns(encodeQr(code, 0)));

const countCode128Columns = memoizeByText((code) => countColumns(encodeCode128(code)));

/**
 * A symbol's size depends only on the class of each character, and for QR not on their order, so
 * similar codes share one encoding.
 */
function countSymbolColumns(code: string, kind: BarcodeKind): number {
  const pattern = code.replace(/\d/g, '0').replace(/[A-Z]/g, 'A').replace(/[a-z]/g, 'a');
  return kind === 'qr'
    ? countQrColumns([...pattern].sort().join(''))
    : countCode128Columns(pattern);
}

/** Draws each run of dark modules as one rectangle, which leaves no seam inside a bar. */
function createPath(matrix: ModuleMatrix, box: Box, moduleWidth: number): string {
  const moduleHeight = box.height / matrix.length;
  const getX = (columnIndex: number) => (box.x + columnIndex * moduleWidth).toFixed(3);
  const getY = (rowIndex: number) => (box.y + rowIndex * moduleHeight).toFixed(3);
  const commands: string[] = [];
  matrix.forEach((modules, rowIndex) => {
    const [top, bottom] = [getY(rowIndex), getY(rowIndex + 1)];
    modules.forEach((isDark, index) => {
      if (isDark && !modules[index - 1]) commands.push(`M${getX(index)} ${bottom}V${top}`);
      if (isDark && !modules[index + 1]) commands.push(`H${getX(index + 1)}V${bottom}Z`);
    });
  });
  return commands.join('');
}

/** Returns the largest module, in dots, at which the symbol and its quiet zone fit in `area`. */
function countModuleDots(columnCount: number, kind: BarcodeKind, area: Box): number {
  const { quietZone, maxDotCount } = SYMBOLOGIES[kind];
  const moduleCount = columnCount + 2 * quietZone;
  return Math.min(maxDotCount, Math.floor(area.width / moduleCount / DOT_SIZE));
}

export function findBarcodeError(
  code: string,
  kind: BarcodeKind,
  area: Box,
): BarcodeErrorCode | undefined {
  if (kind === 'code128' && !PRINTABLE_ASCII_PATTERN.test(code)) return 'codeNotEncodable';
  const dotCount = countModuleDots(countSymbolColumns(code, kind), kind, area);
  return dotCount < SYMBOLOGIES[kind].minDotCount ? 'codeTooLong' : undefined;
}

/** Centers the symbol in `area`, which is square for QR. `code` must pass `findBarcodeError`. */
export function layoutBarcode(code: string, kind: BarcodeKind, area: Box): BarcodeLayout {
  const matrix = kind === 'qr' ? encodeQr(code) : encodeCode128(code);
  const moduleWidth = countModuleDots(countColumns(matrix), kind, area) * DOT_SIZE;
  const width = countColumns(matrix) * moduleWidth;
  const height = kind === 'qr' ? width : area.height;
  const box = {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
  return { ...box, moduleWidth, path: createPath(matrix, box, moduleWidth) };
}
