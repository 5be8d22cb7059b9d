import { getRevealOffset } from '@/components/ui/getRevealOffset';

import { CELL_GAP, countTitleLines, getCellExtent, getCellLength } from '../rackGeometry';

const RANGE = { min: 58, preferred: 66, max: 168 };

it('narrows the cells to fit a whole shelf', () => {
  expect(getCellLength(642, 10, RANGE, 1)).toBe(58);
});

it('limits the size of the cell of a 1×1 rack', () => {
  expect(getCellLength(642, 1, RANGE, 1)).toBe(168);
});

it.each([
  [320, 1],
  [648, 1],
  [642, 1.3],
])(
  'cuts the last visible cell of a long shelf in %p points at text scale %p',
  (length, fontScale) => {
    const visibleCellCount = length / (getCellLength(length, 15, RANGE, fontScale) + CELL_GAP);

    expect(visibleCellCount % 1).toBeGreaterThan(0.4);
    expect(visibleCellCount % 1).toBeLessThan(0.7);
  },
);

it.each([
  [2, 100],
  [4, 200],
  [8, 500],
])('scrolls the least distance that shows cell %p', (cellNumber, expectedOffset) => {
  expect(getRevealOffset(200, getCellExtent(cellNumber, 100), 300)).toBe(expectedOffset);
});

it.each([
  [80, 1, 2],
  [112, 1, 4],
  [112, 1.3, 2],
])(
  'fits the title of a cell of height %p at text scale %p in %p lines',
  (cellHeight, fontScale, expectedCount) => {
    expect(countTitleLines(cellHeight, fontScale)).toBe(expectedCount);
  },
);
