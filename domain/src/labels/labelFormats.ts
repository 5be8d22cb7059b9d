import type { PaperSize } from '../exports';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;

/** Lengths are in millimetres. A roll is a page with one label. */
export interface LabelFormat {
  name: string;
  label: Size;
  /** At least 2 mm for misalignment, and at least the printer's unprintable margin. */
  padding: Point;
  page: Size;
  columnCount: number;
  rowCount: number;
  /** The top left corner of the first label. */
  origin: Point;
  /** The distance from one label's corner to the next one's. */
  pitch: Point;
}

function createRollFormat(name: string, label: Size, padding: Point): LabelFormat {
  const zero = { x: 0, y: 0 };
  return {
    name,
    label,
    padding,
    page: label,
    columnCount: 1,
    rowCount: 1,
    origin: zero,
    pitch: zero,
  };
}

export const LABEL_FORMAT_IDS = ['dymo30252', 'brotherDk11209', 'avery5160', 'averyL7160'] as const;
export type LabelFormatId = (typeof LABEL_FORMAT_IDS)[number];

export const LABEL_FORMATS: Record<LabelFormatId, LabelFormat> = {
  dymo30252: createRollFormat('Dymo 30252', { width: 88.9, height: 27.9 }, { x: 5.7, y: 2 }),
  brotherDk11209: createRollFormat(
    'Brother DK-11209',
    { width: 62, height: 29 },
    { x: 2.6, y: 3.1 },
  ),
  avery5160: {
    name: 'Avery 5160 or 5520',
    label: { width: 66.675, height: 25.4 },
    padding: { x: 2.5, y: 2 },
    page: { width: 215.9, height: 279.4 },
    columnCount: 3,
    rowCount: 10,
    origin: { x: 4.7625, y: 12.7 },
    pitch: { x: 69.85, y: 25.4 },
  },
  averyL7160: {
    name: 'Avery L7160',
    label: { width: 63.5, height: 38.1 },
    padding: { x: 2.5, y: 4 },
    page: { width: 210, height: 297 },
    columnCount: 3,
    rowCount: 7,
    origin: { x: 7.25, y: 15.15 },
    pitch: { x: 66, y: 38.1 },
  },
};

export const SHEET_FORMAT_IDS: Record<PaperSize, LabelFormatId> = {
  letter: 'avery5160',
  a4: 'averyL7160',
};

export function countLabelsPerPage({ columnCount, rowCount }: LabelFormat): number {
  return columnCount * rowCount;
}
