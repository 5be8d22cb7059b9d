import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, radii, sizes, spacing, textStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useRevealInput } from './InputScrollView';

const LEADING_ICON_WIDTH = 40;

export interface TextBoxProps extends Omit<TextInputProps, 'label' | 'mode' | 'left' | 'right'> {
  icon?: IconName;
  /** A unit, a status mark or an `IconAction`. */
  trailing?: ReactNode;
}

/** A text box without a visible label. Forms use `TextEntry`. */
export function TextBox({ icon, trailing, style, contentStyle, ...inputProps }: TextBoxProps) {
  const [trailingWidth, setTrailingWidth] = useState(0);
  const { inputRef, revealInput } = useRevealInput();
  const padding = {
    paddingLeft: icon ? LEADING_ICON_WIDTH : spacing.md,
    paddingRight: trailing ? trailingWidth : spacing.md,
  };
  return (
    <View ref={inputRef}>
      <TextInput
        mode="outlined"
        placeholderTextColor={colors.muted}
        outlineStyle={styles.outline}
        {...inputProps}
        onFocus={(event) => {
          revealInput();
          inputProps.onFocus?.(event);
        }}
        style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine, style]}
        contentStyle={[padding, inputProps.multiline && styles.multilineContent, contentStyle]}
      />
      {icon && (
        <View style={[styles.adornment, styles.leading]}>
          <Icon name={icon} color={colors.muted} />
        </View>
      )}
      {trailing ? (
        <View
          style={[styles.adornment, styles.trailing]}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card, fontSize: textStyles.input.fontSize },
  singleLine: { height: sizes.control },
  multiline: { minHeight: 96 },
  multilineContent: { paddingTop: spacing.md, paddingBottom: spacing.md },
  outline: { borderRadius: radii.input },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  leading: { left: spacing.md },
  trailing: { right: 0 },
});
