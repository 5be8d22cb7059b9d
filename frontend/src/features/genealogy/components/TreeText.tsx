import { Typography, type TypographyProps } from '@/components/ui';

import { MAX_FONT_SCALE } from '../services/treeMetrics';

/** One line of text that grows no more than the tree's nodes do. */
export function TreeText(props: TypographyProps) {
  return <Typography numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
