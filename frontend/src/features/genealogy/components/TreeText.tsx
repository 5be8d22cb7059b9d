import { Typography, type TypographyProps } from '@/components/ui';
import { maxFontScales } from '@/theme';

/** One line of text that grows no more than the tree's nodes do. */
export function TreeText(props: TypographyProps) {
  return <Typography numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact} {...props} />;
}
