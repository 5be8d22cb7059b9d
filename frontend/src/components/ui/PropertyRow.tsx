import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PropertyRowProps {
  label: string;
  value: string;
  /** Opens the record that `value` names. */
  onPress?: () => void;
}

export function PropertyRow({ label, value, onPress }: PropertyRowProps) {
  const content = (
    <>
      <Typography color="muted" style={styles.label}>
        {label}
      </Typography>
      <Typography
        variant="strong"
        color={onPress ? 'primary' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Typography>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="link"
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={16} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  label: { fontSize: 14, maxWidth: '60%', marginRight: spacing.md },
  value: { fontSize: 14, flex: 1, minWidth: 0 },
});
