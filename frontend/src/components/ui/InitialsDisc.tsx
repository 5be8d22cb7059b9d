import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';

import { badgeTones, colors, maxFontScales, textStyles } from '@/theme';
import { getInitials } from '@/utils';

export function InitialsDisc({ name }: { name: string }) {
  return (
    <Avatar.Text
      aria-hidden
      size={36}
      maxFontSizeMultiplier={maxFontScales.compact}
      label={getInitials(name)}
      color={colors.primary}
      style={styles.disc}
      labelStyle={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  disc: { backgroundColor: badgeTones.success.surface },
  label: { fontSize: textStyles.label.fontSize, fontWeight: '700' },
});
