export const CELL_GAP = 6;
export const HEADER_SIZE = 28;
export const EDGE_PADDING = 8;

const TITLE_LINE_HEIGHT = 15;
/** The padding, the count and the caption of a regular cell. */
const CELL_HEIGHT_WITHOUT_TITLE = 50;

/** A `low` cell has only two lines of text, for a phone in landscape. */
export type CellShape = 'regular' | 'low';

interface CellLengthRange {
  /** Used only to fit the whole rack. */
  min: number;
  preferred: number;
  max: number;
}

/**
 * Fits `cellCount` cells into `length`. If they do not fit, the last visible cell is cut in half,
 * which shows that the rack scrolls. `min` and `preferred` grow with the text size.
 */
export function getCellLength(
  length: number,
  cellCount: number,
  range: CellLengthRange,
  fontScale: number,
): number {
  const scale = Math.max(1, fontScale);
  const fittedLength = Math.floor(length / cellCount) - CELL_GAP;
  if (fittedLength >= range.min * scale)
    return Math.min(fittedLength, Math.ceil(range.max * scale));

  const preferredLength = Math.ceil(range.preferred * scale);
  const wholeCellCount = Math.floor(length / (preferredLength + CELL_GAP));
  if (wholeCellCount < 1) return preferredLength;
  const cellLength = Math.floor(length / (wholeCellCount + 0.5)) - CELL_GAP;
  return cellLength >= range.min * scale ? cellLength : preferredLength;
}

/** Returns how many lines of the strain name fit in a regular cell. */
export function countTitleLines(cellHeight: number, fontScale: number): number {
  const unscaledHeight = cellHeight / Math.max(1, fontScale);
  return Math.floor((unscaledHeight - CELL_HEIGHT_WITHOUT_TITLE) / TITLE_LINE_HEIGHT);
}

/** Returns the extent of the 1-based `cellNumber` along its axis. */
export function getCellExtent(cellNumber: number, cellPitch: number) {
  return { start: (cellNumber - 1) * cellPitch, end: cellNumber * cellPitch };
}
