import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

export interface FlexProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, wrap, style, ...viewProps }: FlexProps) {
  const layoutStyle: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...viewProps} style={[layoutStyle, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...flexProps }: FlexProps) {
  return (
    <Column {...flexProps} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />
  );
}
