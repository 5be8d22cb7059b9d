import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { Renderer } from 'react-native-marked';

import { panelStyle, Typography } from '@/components/ui';
import { colors, spacing } from '@/theme';

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;
const MIN_COLUMN_WIDTH = 104;

/** Renders Markdown that any manager can write: it loads nothing, and opens only web and mail links. */
export class DocumentRenderer extends Renderer {
  constructor(private readonly openLink: (url: string) => void) {
    super();
  }

  override heading(children: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {children}
      </Text>
    );
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!OPENABLE_URL_PATTERN.test(href))
      return this.text(children, { ...style, color: colors.text, textDecorationLine: 'none' });
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => this.openLink(href)}>
        {children}
      </Text>
    );
  }

  override image(_uri: string, alt?: string): ReactNode {
    return (
      <Typography key={this.getKey()} color="muted">
        {alt ? `[Image not shown: ${alt}]` : '[Image not shown]'}
      </Typography>
    );
  }

  override linkImage(href: string, imageUrl: string, alt?: string): ReactNode {
    return this.link([this.image(imageUrl, alt)], href);
  }

  /** The library's table takes its widths from the window, which is wider than a detail pane. */
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    const minWidth = header.length * MIN_COLUMN_WIDTH * PixelRatio.getFontScale();
    return (
      <ScrollView
        key={this.getKey()}
        horizontal
        style={[panelStyle, styles.table]}
        contentContainerStyle={[styles.rows, { minWidth }]}
      >
        {[header, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex} style={rowIndex === 0 ? styles.headerRow : styles.row}>
            {cells.map((cell, columnIndex) => (
              <Text key={columnIndex} style={[styles.cell, columnIndex === 0 && styles.firstCell]}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  table: { flexGrow: 0, marginVertical: spacing.sm },
  rows: { flexDirection: 'column', width: '100%' },
  headerRow: { flexDirection: 'row', backgroundColor: colors.subtle },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, minWidth: 0, padding: spacing.sm },
  // The first column names its row, so it usually has the longest words.
  firstCell: { flex: 1.25 },
});
