import { StyleSheet } from 'react-native';

import { announceMessage, Column, Icon, Row, TextBox, Touchable } from '@/components/ui';
import { colors, radii, sizes, textStyles } from '@/theme';
import { lowerFirstLetter } from '@/utils';

import type { InputProps } from './Field';
import { parseNumberText } from './formSchemas';
import { InputFrame } from './InputFrame';

const STEPPER_HEIGHT = 56;

interface CountStepperProps extends InputProps<string> {
  /** The buttons stop at these. Typed text is checked by the form's schema. */
  min?: number;
  max?: number;
  /** Matches the height of the inputs beside it. */
  isCompact?: boolean;
}

/** A whole number with buttons that are large enough for wet gloves. */
export function CountStepper({
  label,
  hint,
  error,
  value,
  onChange,
  min = 1,
  max = Infinity,
  isCompact,
}: CountStepperProps) {
  const height = isCompact ? sizes.control : STEPPER_HEIGHT;
  const buttonStyle = [styles.button, isCompact && { width: sizes.control }];

  function changeCount(step: number) {
    const count = Math.round(parseNumberText(value) ?? 0) + step;
    const countText = String(Math.min(Math.max(count, min), max));
    announceMessage(countText);
    onChange(countText);
  }

  return (
    <InputFrame label={label} hint={hint} error={error}>
      <Row align="stretch">
        <Touchable
          aria-label={`Decrease ${lowerFirstLetter(label)}`}
          onPress={() => changeCount(-1)}
          style={buttonStyle}
        >
          <Icon name="remove" size={24} color={colors.primary} />
        </Touchable>
        <Column fill>
          <TextBox
            aria-label={label}
            accessibilityHint={error ?? hint}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            error={error !== undefined}
            style={[styles.input, { height }]}
          />
        </Column>
        <Touchable
          aria-label={`Increase ${lowerFirstLetter(label)}`}
          onPress={() => changeCount(1)}
          style={buttonStyle}
        >
          <Icon name="add" size={24} color={colors.primary} />
        </Touchable>
      </Row>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    backgroundColor: colors.card,
  },
  input: {
    fontSize: textStyles.figure.fontSize,
    fontWeight: '700',
    textAlign: 'center',
  },
});
