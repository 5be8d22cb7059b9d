import { layOutGenealogy, type GenealogyGraph } from '@tankside/domain/genealogy';

import { maxFontScales } from '@/theme';

const NODE_HEIGHT = 62;
const MAX_NODE_WIDTH = 224;
const MAX_COLUMN_GAP = 64;
const MIN_ROW_GAP = 10;
const MAX_ROW_GAP = 36;
/** The width that a node needs for its icon, and for its code and count on one line. */
const MIN_FULL_NODE_WIDTH = 200;

const PHONE_SPACING = { minNodeWidth: 98, minColumnGap: 22, padding: 8 };
const PORTRAIT_SPACING = { minNodeWidth: 108, minColumnGap: 24, padding: 12 };
const LANDSCAPE_SPACING = { minNodeWidth: 132, minColumnGap: 28, padding: 16 };

interface TreeScreen {
  isPhone: boolean;
  isWide: boolean;
  fontScale: number;
}

export interface TreeMetrics {
  /** Whether a node has three short lines of text in place of its icon. */
  isCompact: boolean;
  nodeWidth: number;
  nodeHeight: number;
  columnGap: number;
  padding: number;
}

function getSpacing({ isPhone, isWide }: TreeScreen) {
  if (isPhone) return PHONE_SPACING;
  return isWide ? LANDSCAPE_SPACING : PORTRAIT_SPACING;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getNodeScale({ fontScale }: TreeScreen): number {
  return clamp(fontScale, 1, maxFontScales.compact);
}

/** Shares `viewportHeight` among the rows. */
export function getTreeRowHeight(
  screen: TreeScreen,
  viewportHeight: number,
  rowCount: number,
): number {
  const nodeHeight = NODE_HEIGHT * getNodeScale(screen);
  const fittingHeight = Math.floor(viewportHeight / rowCount);
  return clamp(fittingHeight, nodeHeight + MIN_ROW_GAP, nodeHeight + MAX_ROW_GAP);
}

/** Returns the height of the tree in rows. It is fractional where branches are offset. */
export function countTreeRows(graph: GenealogyGraph): number {
  return layOutGenealogy(graph, NODE_HEIGHT).height / NODE_HEIGHT;
}

/** Shares `viewportWidth` among the columns, so that the tree fits without smaller text. */
export function getTreeMetrics(
  screen: TreeScreen,
  viewportWidth: number,
  columnCount: number,
): TreeMetrics {
  const { minNodeWidth, minColumnGap, padding } = getSpacing(screen);
  const scale = getNodeScale(screen);
  const availableWidth = viewportWidth - 2 * padding;
  const gapCount = Math.max(1, columnCount - 1);
  const nodeWidth = clamp(
    Math.floor((availableWidth - gapCount * minColumnGap) / columnCount),
    minNodeWidth * scale,
    MAX_NODE_WIDTH * scale,
  );
  const freeWidth = availableWidth - columnCount * nodeWidth;
  return {
    isCompact: nodeWidth < MIN_FULL_NODE_WIDTH * scale,
    nodeWidth,
    nodeHeight: NODE_HEIGHT * scale,
    columnGap: clamp(Math.floor(freeWidth / gapCount), minColumnGap, MAX_COLUMN_GAP),
    padding,
  };
}
