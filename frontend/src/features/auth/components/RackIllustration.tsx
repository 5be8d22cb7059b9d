import { StyleSheet } from 'react-native';

import { Column, Logo, Row } from '@/components/ui';
import { colors, radii, useLayout } from '@/theme';

/** `<` and `>` are fish, `*` is the highlighted fish, and `.` is an empty tank. */
const SHELVES = ['<><..', '..*<.', '.<.<>', '<.<.>'];

function IllustrationTank({ symbol }: { symbol: string }) {
  const isHighlighted = symbol === '*';
  const backgroundColor = isHighlighted ? colors.card : colors.primaryRaised;
  return (
    <Column
      fill
      align="center"
      justify="center"
      style={[styles.tank, { backgroundColor }, symbol === '<' && styles.mirrored]}
    >
      {symbol !== '.' && (
        <Logo
          size={isHighlighted ? 60 : 48}
          backgroundColor={backgroundColor}
          fishColor={isHighlighted ? colors.primary : colors.tintBorder}
        />
      )}
    </Column>
  );
}

export function RackIllustration() {
  // In portrait the sign-in form is below the illustration, and must fit on the screen.
  const shelves = useLayout().isWide ? SHELVES : SHELVES.slice(0, 2);
  return (
    <Column aria-hidden gap="lg">
      {shelves.map((shelf) => (
        <Row key={shelf}>
          {[...shelf].map((symbol, index) => (
            <IllustrationTank key={index} symbol={symbol} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tank: {
    height: 68,
    borderRadius: radii.input,
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
