import { StyleSheet } from 'react-native';

import { colors, sizes, type ColorName } from '@/theme';

import type { Action } from './ActionButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconActionProps extends Required<Action> {
  color?: ColorName;
  isDisabled?: boolean;
}

/** A button that shows only its icon; `label` is read by screen readers. */
export function IconAction({
  label,
  icon,
  onPress,
  color = 'secondary',
  isDisabled,
}: IconActionProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
