import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type ToneName } from '@/theme';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { MatchText } from './MatchText';
import { panelStyle } from './Panel';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Highlighted in the title and the subtitle. */
  query?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  footer?: ReactNode;
  /** A `card` stands on the page; a `plain` row is inside a panel or a sheet. */
  variant?: 'plain' | 'card';
  isSelected?: boolean;
  isStruckThrough?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  query,
  icon,
  tone,
  leading,
  trailing,
  footer,
  variant = 'plain',
  isSelected,
  isStruckThrough,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const style = [styles.row, variant === 'card' && styles.card, isSelected && styles.selected];
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <Column gap="none" fill>
        <MatchText
          text={title}
          query={query}
          variant="strong"
          numberOfLines={2}
          style={isStruckThrough && styles.struckThrough}
        />
        {subtitle ? (
          <MatchText
            text={subtitle}
            query={query}
            variant="detail"
            color="muted"
            numberOfLines={3}
          />
        ) : null}
        {footer}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.disabled} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  card: {
    ...panelStyle,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  struckThrough: { color: colors.muted, textDecorationLine: 'line-through' },
});
