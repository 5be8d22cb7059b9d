import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { panelStyle } from '@/components/ui';

interface PanelSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One item's part of a panel that spans several items of a virtualized list. */
export function PanelSegment({ isFirst, isLast, style, children }: PanelSegmentProps) {
  return (
    <View style={[styles.panel, !isFirst && styles.openTop, !isLast && styles.openBottom, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...panelStyle },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
