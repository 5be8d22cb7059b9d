import { MAX_COLUMN_COUNT, MAX_FISH_COUNT, MAX_ROW_COUNT, volumeSchema } from '../../model';
import { normalizeSearchText } from '../../search';
import type { SheetRow } from '../importFile';

/** What people type for "no value". */
const PLACEHOLDER_PATTERN = /^([-–—?.]+|#?n\/?a|n\.a\.|nan|none|null|unknown)$/i;

/** `12`, `12,00` or `1.20E+01`. */
const PLAIN_NUMBER_PATTERN = /^\d+([.,]\d{1,2}|([.,]\d+)?e\+?\d+)?$/;
/** `1,200`, `1.200` or `1 200`. `12.000` is left out, since it can also mean 12. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([, '’]|\.(?!000))\d{3}$/;

const VOLUME_PATTERN = /^(\d*[.,]?\d+) ?(ml|l|lit(?:re|er)s?)?$/;

/** `B4`, `b-04` or `2-4`. */
const SLOT_PATTERN = /^(?:([a-z])[ ./:-]*|(\d+)[ ./:-]+)(\d+)$/;

export interface Slot {
  row: number;
  col: number;
}

/** Returns the cell on one line; empty if `columnIndex` is undefined. */
export function getCellText(row: SheetRow, columnIndex: number | undefined): string {
  const text = columnIndex === undefined ? undefined : row.cells[columnIndex];
  return text ? text.replace(/\s+/g, ' ') : '';
}

/** Like `getCellText`, but empty for a placeholder such as `-` or `n/a`. */
export function getCellValue(row: SheetRow, columnIndex: number | undefined): string {
  const text = getCellText(row, columnIndex);
  return text === '' || PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function parseCount(text: string): number | undefined {
  const numberText = normalizeSearchText(text).replace(/ ?fish$/, '');
  let count: number;
  if (PLAIN_NUMBER_PATTERN.test(numberText)) count = Number(numberText.replace(',', '.'));
  else if (GROUPED_NUMBER_PATTERN.test(numberText)) count = Number(numberText.replace(/\D/, ''));
  else return undefined;
  return Number.isInteger(count) && count <= MAX_FISH_COUNT ? count : undefined;
}

/** Returns litres. */
export function parseVolume(text: string): number | undefined {
  const [, numberText = '', unit] = VOLUME_PATTERN.exec(normalizeSearchText(text)) ?? [];
  const volume = Number(numberText.replace(',', '.'));
  return volumeSchema.safeParse(unit === 'ml' ? volume / 1_000 : volume).data;
}

export function parseSlot(text: string): Slot | undefined {
  const [, shelfLetter, shelfNumber, slotNumber] =
    SLOT_PATTERN.exec(normalizeSearchText(text)) ?? [];
  const row = shelfLetter ? shelfLetter.charCodeAt(0) - 'a'.charCodeAt(0) + 1 : Number(shelfNumber);
  const col = Number(slotNumber);
  const isValid = row >= 1 && row <= MAX_ROW_COUNT && col >= 1 && col <= MAX_COLUMN_COUNT;
  return isValid ? { row, col } : undefined;
}
