import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column, RecordList, Row, Typography } from '@/components/ui';
import { colors, spacing, useLayout } from '@/theme';

import { PanelSegment } from './PanelSegment';
import { SplitView } from './SplitView';
import { usePageInsets } from './usePageInsets';

const PANE_WIDTH = 400;

interface SummaryListProps<Item> {
  title: string;
  /** Shown opposite the title. */
  caption: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyView: ReactNode;
  /** The summary. */
  children: ReactNode;
}

/**
 * A summary and a virtualized panel of the rows behind it: side by side on a landscape tablet, and
 * scrolling together elsewhere. It fills a `Page` whose layout is `bare`.
 */
export function SummaryList<Item>({
  title,
  caption,
  items,
  getKey,
  renderRow,
  emptyView,
  children,
}: SummaryListProps<Item>) {
  const { isWide } = useLayout();
  const { bottom, horizontalPadding } = usePageInsets();
  const padding = {
    ...horizontalPadding,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg + bottom,
  };

  const heading = (
    <Row justify="space-between" wrap style={styles.heading}>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      <Typography variant="detail" color="muted">
        {caption}
      </Typography>
    </Row>
  );

  if (isWide) {
    const pane = (
      <>
        {heading}
        {items.length === 0 ? (
          emptyView
        ) : (
          <RecordList
            data={items}
            separator="none"
            keyExtractor={getKey}
            renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
          />
        )}
      </>
    );
    return (
      <Column fill style={padding}>
        <SplitView pane={pane} paneWidth={PANE_WIDTH}>
          <ScrollView contentContainerStyle={styles.summary}>{children}</ScrollView>
        </SplitView>
      </Column>
    );
  }

  return (
    <RecordList
      data={items}
      separator="none"
      keyExtractor={getKey}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <Column>
          {children}
          <PanelSegment isFirst>{heading}</PanelSegment>
        </Column>
      }
      renderItem={({ item }) => (
        <PanelSegment>
          <View style={styles.row}>{renderRow(item)}</View>
        </PanelSegment>
      )}
      ListFooterComponent={
        <PanelSegment isLast style={styles.footer}>
          {items.length === 0 && emptyView}
        </PanelSegment>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, gap: spacing.md },
  heading: { rowGap: 0, padding: spacing.lg, paddingBottom: spacing.md },
  row: { marginHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { minHeight: spacing.md },
});
