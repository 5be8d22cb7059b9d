import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

/** A bar along the left edge of the window. `width` excludes the safe-area inset. */
export function SideFrame({ width, children }: { width: number; children: ReactNode }) {
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { width: width + left }]}>
      <View style={[styles.statusBarBackground, { height: top }]} />
      <View style={[styles.content, { paddingLeft: left, paddingBottom: bottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.card },
  statusBarBackground: { backgroundColor: colors.primary },
  content: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
});
