import { getTreeMetrics, getTreeRowHeight } from '../services/treeMetrics';

const TABLET = { isPhone: false, isWide: true, fontScale: 1 };

it.each([4, 5, 6, 7])('fits %i columns in the viewport of a landscape tablet', (columnCount) => {
  const { nodeWidth, columnGap, padding } = getTreeMetrics(TABLET, 1158, columnCount);

  const treeWidth = columnCount * nodeWidth + (columnCount - 1) * columnGap + 2 * padding;

  expect(treeWidth).toBeLessThanOrEqual(1158);
});

it('keeps nodes readable when the columns cannot fit', () => {
  expect(getTreeMetrics(TABLET, 1158, 11)).toMatchObject({ nodeWidth: 132, isCompact: true });
});

it.each([
  [2, 98],
  [5, 88],
  [9, 72],
])('gives each of %i rows a height of %i in a viewport of 440', (rowCount, expectedHeight) => {
  expect(getTreeRowHeight(TABLET, 440, rowCount)).toBe(expectedHeight);
});
