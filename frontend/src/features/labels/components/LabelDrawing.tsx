import { layoutLabel, type LabelDesign, type TankLabel } from '@tankside/domain/labels';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { useLabQuery } from '@/hooks';
import { colors, radii } from '@/theme';

import { getLabelContent } from '../services/getLabelContent';

/** Native text is spaced unevenly at font sizes of a few units, so the drawing is scaled up. */
const UNITS_PER_MILLIMETRE = 10;

interface LabelDrawingProps {
  label: TankLabel;
  design: LabelDesign;
  /** Points per millimetre. The label is narrower if its parent is. */
  maxScale: number;
}

export function LabelDrawing({ label, design, maxScale }: LabelDrawingProps) {
  const content = useLabQuery(getLabelContent, label);
  const { barcode, texts } = useMemo(() => layoutLabel(content, design), [content, design]);
  const { width, height } = design.format.label;
  return (
    <View
      accessible
      role="img"
      aria-label={`Label ${Object.values(content).filter(Boolean).join(', ')}`}
      style={[styles.label, { maxWidth: width * maxScale }]}
    >
      <View style={{ aspectRatio: width / height }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width * UNITS_PER_MILLIMETRE} ${height * UNITS_PER_MILLIMETRE}`}
        >
          <Path d={barcode.path} transform={`scale(${UNITS_PER_MILLIMETRE})`} />
          {texts.map(({ text, x, y, fontSize, ...textProps }, index) => (
            <Text
              key={index}
              x={x * UNITS_PER_MILLIMETRE}
              y={y * UNITS_PER_MILLIMETRE}
              fontSize={fontSize * UNITS_PER_MILLIMETRE}
              fontFamily="Helvetica"
              {...textProps}
            >
              {text}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: '100%',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
});
