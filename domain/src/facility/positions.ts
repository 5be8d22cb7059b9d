import type { SlotPosition } from '../integrity';

/** Returns `A` for `row` 1, the top shelf. */
export function getShelfLetter(row: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + row - 1);
}

/** Returns the shelf letter and the slot number, such as `B4`. */
export function formatPosition({ row, col }: Pick<SlotPosition, 'row' | 'col'>): string {
  return `${getShelfLetter(row)}${col}`;
}

/** Orders the positions of one rack by shelf, then by slot. */
export function comparePositions(first: SlotPosition, second: SlotPosition): number {
  return first.row - second.row || first.col - second.col;
}
