import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { panelStyle } from './Panel';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChoiceCardProps {
  title: string;
  description: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button with room to explain the choice. */
export function ChoiceCard({ title, description, icon, isSelected, onPress }: ChoiceCardProps) {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[panelStyle, styles.card, isSelected && styles.selectedCard]}
    >
      {icon && <IconDisc icon={icon} size={44} />}
      <Column gap="none" fill>
        <Typography variant="strong">{title}</Typography>
        <Typography variant="detail" color="muted">
          {description}
        </Typography>
      </Column>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? colors.primary : colors.disabled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
});
