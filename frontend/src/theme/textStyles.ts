import type { TextStyle } from 'react-native';

export const textStyles = {
  hero: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 15, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The limits of the system text size. `compact` is for text in a box of a fixed size. */
export const maxFontScales = { default: 2, compact: 1.3 } as const;

export type TextVariant = keyof typeof textStyles;
