import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';

import { colors, maxFontScales, radii, sizes, spacing, textStyles, tones } from '@/theme';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
  secondary: { mode: 'outlined', buttonColor: colors.card, textColor: colors.primary },
  text: { mode: 'text', textColor: colors.primary },
  danger: { mode: 'contained', buttonColor: colors.error, textColor: colors.onPrimary },
  dangerSecondary: { mode: 'outlined', buttonColor: colors.card, textColor: colors.error },
  headerPrimary: { mode: 'contained', buttonColor: colors.card, textColor: colors.primary },
  headerSecondary: {
    mode: 'contained',
    buttonColor: colors.primaryRaised,
    textColor: colors.onPrimary,
  },
} as const;

/** What a button, a menu row or a header shows and does. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export interface ActionButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Grows to share the width of a `Row`. */
  fill?: boolean;
  accessibilityLabel?: string;
}

/** Replaces Paper's `loading` spinner, which screen readers meet as a progress bar without a name. */
function renderSpinner({ color, size }: { color: string; size: number }) {
  return <ActivityIndicator aria-hidden color={color} size={size} />;
}

export function ActionButton({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
  isBusy,
  fill,
  accessibilityLabel = label,
}: ActionButtonProps) {
  return (
    <Button
      {...VARIANTS[variant]}
      compact
      maxFontSizeMultiplier={maxFontScales.default}
      icon={isBusy ? renderSpinner : icon && (({ color }) => <Icon name={icon} color={color} />)}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        (variant === 'primary' || variant === 'danger') && styles.filledBorder,
        variant === 'dangerSecondary' && styles.dangerBorder,
        fill && styles.fill,
      ]}
      contentStyle={[styles.content, !fill && variant !== 'text' && styles.paddedContent]}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.card,
    borderColor: colors.tintBorder,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
  // Gives a filled button the height of an outlined one.
  filledBorder: { borderWidth: 1, borderColor: 'transparent' },
  dangerBorder: { borderColor: tones.error.border },
  fill: { flexGrow: 1 },
  content: { minHeight: sizes.control - 2 },
  paddedContent: { paddingHorizontal: spacing.sm },
  label: { ...textStyles.strong, flexShrink: 1, letterSpacing: 0, marginHorizontal: spacing.sm },
});
