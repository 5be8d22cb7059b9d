import { Text, type TextProps } from 'react-native';

import { colors, maxFontScales, textStyles, type ColorName, type TextVariant } from '@/theme';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.default}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
