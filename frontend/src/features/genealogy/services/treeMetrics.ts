export interface TreeMetrics {
  /** Narrow nodes, so that a phone shows parents, stock and offspring side by side. */
  isCompact: boolean;
  nodeWidth: number;
  nodeHeight: number;
  columnGap: number;
  rowGap: number;
  padding: number;
  /** A tree that would have to be smaller than this to fit opens centred on its root instead. */
  minInitialScale: number;
}

const REGULAR_METRICS: TreeMetrics = {
  isCompact: false,
  nodeWidth: 224,
  nodeHeight: 68,
  columnGap: 64,
  rowGap: 16,
  padding: 24,
  minInitialScale: 0.8,
};

const COMPACT_METRICS: TreeMetrics = {
  isCompact: true,
  nodeWidth: 98,
  nodeHeight: 62,
  columnGap: 22,
  rowGap: 8,
  padding: 8,
  minInitialScale: 1,
};

/** Text in the tree grows with the system's text size up to this factor; zooming enlarges it further. */
export const MAX_FONT_SCALE = 1.3;

export function getTreeMetrics(isPhone: boolean, fontScale: number): TreeMetrics {
  const metrics = isPhone ? COMPACT_METRICS : REGULAR_METRICS;
  const growth = Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  return {
    ...metrics,
    nodeWidth: metrics.nodeWidth * growth,
    nodeHeight: metrics.nodeHeight * growth,
  };
}
