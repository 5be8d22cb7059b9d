import { StyleSheet } from 'react-native';

import { TextBox, Typography, type TextBoxProps } from '@/components/ui';
import { spacing } from '@/theme';

import type { InputProps } from './Field';
import { InputFrame } from './InputFrame';

export type TextEntryProps = InputProps<string> &
  Omit<TextBoxProps, 'value' | 'onChange' | 'error'>;

export function TextEntry({ label, hint, error, onChange, ...textBoxProps }: TextEntryProps) {
  return (
    <InputFrame label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        onChangeText={onChange}
        {...textBoxProps}
      />
    </InputFrame>
  );
}

/** For labels, genotypes and other text that the keyboard must not correct. */
export function CodeEntry(props: TextEntryProps) {
  return <TextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** Its value is the typed text; `createNumberTextSchema` reads it. */
export function NumberEntry({
  unit,
  isInteger,
  ...props
}: TextEntryProps & { unit?: string; isInteger?: boolean }) {
  const unitLabel = unit ? (
    <Typography variant="detail" color="muted" style={styles.unit}>
      {unit}
    </Typography>
  ) : null;
  return (
    <TextEntry
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // An iPhone's number pad has no return key; this adds a Done button above it.
      enterKeyHint="done"
      selectTextOnFocus
      trailing={unitLabel}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingLeft: spacing.xs, paddingRight: spacing.md, pointerEvents: 'none' },
});
