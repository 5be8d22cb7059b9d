import { useWindowDimensions } from 'react-native';

import { spacing } from './dimensions';

const MIN_TABLET_SIDE = 600;
const MIN_WIDE_WIDTH = 1_000;
const MIN_LARGE_FONT_SCALE = 1.15;

export interface Layout {
  /** A phone in either orientation, or a narrow split-screen window. */
  isPhone: boolean;
  /** Too short to stack controls above and below a rack. */
  isLandscapePhone: boolean;
  /** Too narrow for two fields or a table row side by side. */
  isPortraitPhone: boolean;
  /** A portrait phone with enlarged system text, where half the width is too narrow for a date. */
  isLargeTextPhone: boolean;
  /** A landscape tablet, where a list or a rack sits beside its detail pane. */
  isWide: boolean;
  pagePadding: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isPhone = Math.min(width, height) < MIN_TABLET_SIDE;
  const isPortraitPhone = isPhone && width <= height;
  return {
    isPhone,
    isLandscapePhone: isPhone && width > height,
    isPortraitPhone,
    isLargeTextPhone: isPortraitPhone && fontScale >= MIN_LARGE_FONT_SCALE,
    isWide: !isPhone && width >= MIN_WIDE_WIDTH,
    pagePadding: isPhone ? spacing.lg : spacing.xl,
  };
}
