import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconAction, Row, Touchable, Typography, type IconName } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';
import { lowerFirstLetter } from '@/utils';

import { InputFrame } from './InputFrame';

interface PickerButtonProps {
  label: string;
  hint?: string;
  error?: string;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Makes the value optional: a button clears it. */
  onClear?: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerButton({
  label,
  hint,
  error,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onClear,
  onPress,
}: PickerButtonProps & { onPress: () => void }) {
  const clearValue = valueText === undefined ? undefined : onClear;
  return (
    <InputFrame label={label} hint={hint} error={error}>
      <Row gap="none" style={[styles.box, error !== undefined && styles.invalidBox]}>
        <Touchable
          aria-label={`${label}: ${valueText ?? placeholder}`}
          accessibilityHint={error ?? hint}
          onPress={onPress}
          style={styles.button}
        >
          <Typography
            variant="input"
            color={valueText === undefined ? 'muted' : 'text'}
            numberOfLines={2}
          >
            {valueText ?? placeholder}
          </Typography>
          {!clearValue && <Icon name={icon} color={colors.muted} />}
        </Touchable>
        {clearValue && (
          <IconAction
            label={`Clear ${lowerFirstLetter(label)}`}
            icon="close-circle"
            color="muted"
            onPress={clearValue}
          />
        )}
      </Row>
    </InputFrame>
  );
}

/** A `PickerButton` that renders its picker while it is open. */
export function PickerInput({
  renderPicker,
  ...buttonProps
}: PickerButtonProps & { renderPicker: (closePicker: () => void) => ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
