import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxFontScales } from '@/theme';

import type { Action } from './ActionButton';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TabBarProps {
  tabs: readonly (Required<Action> & { isSelected: boolean })[];
}

/** Tabs along the bottom edge of the window. */
export function TabBar({ tabs }: TabBarProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <Row
      role="tablist"
      gap="none"
      justify="center"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {tabs.map(({ label, icon, isSelected, onPress }) => {
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onPress()}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={colors[color]} />
            <Typography
              variant={isSelected ? 'tag' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 58,
    maxWidth: 152,
  },
});
