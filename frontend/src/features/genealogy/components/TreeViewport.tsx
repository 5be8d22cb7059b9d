import { layOutGenealogy, type GenealogyGraph } from '@tankside/domain/genealogy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconAction, Panel, panelStyle, Row, useElementSize } from '@/components/ui';
import { colors, spacing, useLayout } from '@/theme';

import { formatGeneration } from '../services/genealogyText';
import { countTreeRows, getTreeMetrics, getTreeRowHeight } from '../services/treeMetrics';
import { centerTransform } from '../services/viewTransform';
import { TreeColumn } from './TreeColumn';
import { TreeText } from './TreeText';
import { usePanZoom } from './usePanZoom';

interface TreeViewportProps {
  graph: GenealogyGraph;
  /** Shown beside the zoom buttons. */
  accessory: ReactNode;
}

/** Draws `graph` under column headings that follow it sideways. */
export function TreeViewport({ graph, accessory }: TreeViewportProps) {
  const layout = useLayout();
  const screen = { ...layout, fontScale: useWindowDimensions().fontScale };
  const viewport = useElementSize();
  const rowHeight = getTreeRowHeight(screen, viewport.height, countTreeRows(graph));
  const { columns, height, rootY } = layOutGenealogy(graph, rowHeight);
  const metrics = getTreeMetrics(screen, viewport.width, columns.length);
  const { nodeWidth, columnGap, padding } = metrics;
  const columnWidth = nodeWidth + columnGap;
  const getColumnLeft = (index: number) => padding + index * columnWidth;
  const width = getColumnLeft(columns.length - 1) + nodeWidth + padding;
  const rootX =
    getColumnLeft(columns.findIndex(({ generation }) => generation === 0)) + nodeWidth / 2;

  const bounds = {
    viewportWidth: viewport.width || width,
    viewportHeight: viewport.height || height,
    contentWidth: width,
    contentHeight: height,
  };
  const { transform, gesture, isPanEnding, zoomIn, zoomOut, fitContent } = usePanZoom(
    bounds,
    centerTransform({ x: rootX, y: rootY }, bounds),
  );
  const headingsStyle = useAnimatedStyle(() => {
    const { x, scale } = transform.get();
    return { transform: [{ translateX: x }, { scale }] };
  });
  const canvasStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Panel fill padding="none" gap="none">
      <Animated.View style={[styles.headings, { width, paddingLeft: padding }, headingsStyle]}>
        {columns.map(({ generation }) => (
          <View key={generation} style={{ width: columnWidth }}>
            <TreeText variant="section" color="muted" role="heading">
              {formatGeneration(generation)}
            </TreeText>
          </View>
        ))}
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={viewport.onLayout} style={styles.viewport}>
          <Animated.View style={[styles.canvas, { width, height }, canvasStyle]}>
            {columns.map((column, index) => (
              <TreeColumn
                key={column.generation}
                column={column}
                left={getColumnLeft(index)}
                metrics={metrics}
                isPressIgnored={isPanEnding}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row
        justify="space-between"
        wrap
        style={{ padding: layout.isPhone ? spacing.sm : spacing.md }}
      >
        <Row gap="none" style={panelStyle}>
          <IconAction label="Zoom out" icon="remove" color="primary" onPress={zoomOut} />
          <IconAction label="Zoom in" icon="add" color="primary" onPress={zoomIn} />
          <IconAction
            label="Fit the tree"
            icon="contract-outline"
            color="primary"
            onPress={fitContent}
          />
        </Row>
        {accessory}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 40,
    transformOrigin: 'left center',
  },
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  canvas: { position: 'absolute', transformOrigin: 'left top' },
});
