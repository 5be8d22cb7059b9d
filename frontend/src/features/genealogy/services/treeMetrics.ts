import { maxFontScales } from '@/theme';

export interface TreeMetrics {
  /** Narrow nodes, so that a phone shows three generations side by side, and a portrait tablet five. */
  isCompact: boolean;
  nodeWidth: number;
  nodeHeight: number;
  columnGap: number;
  rowGap: number;
  padding: number;
  /** A tree that would have to be smaller than this to fit opens centred on its root instead. */
  minInitialScale: number;
}

const LANDSCAPE_METRICS: TreeMetrics = {
  isCompact: false,
  nodeWidth: 224,
  nodeHeight: 68,
  columnGap: 64,
  rowGap: 16,
  padding: 24,
  minInitialScale: 0.8,
};

const PORTRAIT_METRICS: TreeMetrics = {
  isCompact: true,
  nodeWidth: 110,
  nodeHeight: 72,
  columnGap: 24,
  rowGap: 24,
  padding: 12,
  minInitialScale: 1,
};

const PHONE_METRICS: TreeMetrics = {
  isCompact: true,
  nodeWidth: 98,
  nodeHeight: 62,
  columnGap: 22,
  rowGap: 8,
  padding: 8,
  minInitialScale: 1,
};

export function getTreeMetrics(
  { isPhone, isWide }: { isPhone: boolean; isWide: boolean },
  fontScale: number,
): TreeMetrics {
  const tabletMetrics = isWide ? LANDSCAPE_METRICS : PORTRAIT_METRICS;
  const metrics = isPhone ? PHONE_METRICS : tabletMetrics;
  const growth = Math.min(Math.max(1, fontScale), maxFontScales.compact);
  return {
    ...metrics,
    nodeWidth: metrics.nodeWidth * growth,
    nodeHeight: metrics.nodeHeight * growth,
  };
}
