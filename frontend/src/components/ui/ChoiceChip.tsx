import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `button` chip opens a picker, and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
}: ChoiceChipProps) {
  const color = isSelected ? 'primary' : 'secondary';
  const isButton = role === 'button';
  const leadingIcon = isSelected && !isButton ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isButton ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={colors[color]} />}
      <Typography variant="strong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Typography>
      {isButton && <Icon name="chevron-down" size={16} color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { fontSize: 14 },
});
