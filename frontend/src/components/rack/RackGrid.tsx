import { getShelfLetter } from '@tankside/domain/facility';
import type { SlotPosition } from '@tankside/domain/integrity';
import type { RackSlot } from '@tankside/domain/tanks';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';

import { panelStyle, Typography } from '@/components/ui';
import { colors, useLayout } from '@/theme';

import type { CellAppearance } from './cellAppearance';
import { RackCell } from './RackCell';
import { CELL_GAP, EDGE_PADDING, HEADER_SIZE } from './rackGeometry';
import { useRackViewport } from './useRackViewport';

interface RackGridProps {
  shelves: RackSlot[][];
  columnCount: number;
  getAppearance: (slot: RackSlot) => CellAppearance;
  /** Scrolled into view when it changes. The default is a selected or an available cell. */
  focusedPosition?: Pick<SlotPosition, 'row' | 'col'>;
  onPressSlot: (slot: RackSlot) => void;
}

function findInitialPosition({
  shelves,
  getAppearance,
}: Pick<RackGridProps, 'shelves' | 'getAppearance'>) {
  const cells = shelves.flat().map((slot) => ({ slot, appearance: getAppearance(slot) }));
  const cell =
    cells.find(({ appearance }) => appearance.isSelected) ??
    cells.find(({ appearance }) => appearance.isAvailable);
  return cell?.slot.position;
}

/** Takes at most its parent's space. A rack that does not fit scrolls both ways under its shelf and slot headers. */
export function RackGrid({
  shelves,
  columnCount,
  getAppearance,
  focusedPosition,
  onPressSlot,
}: RackGridProps) {
  const [initialPosition] = useState(() => findInitialPosition({ shelves, getAppearance }));
  const cellShape = useLayout().isLandscapePhone ? 'low' : 'regular';
  const {
    cellWidth,
    cellHeight,
    titleLineCount,
    fullHeight,
    scrollX,
    onLayout,
    horizontalScrollProps,
    shelfListProps,
  } = useRackViewport(shelves.length, columnCount, cellShape, focusedPosition ?? initialPosition);

  // The cells get one stable callback, so that they stay memoized.
  const latestPropsRef = useRef({ shelves, onPressSlot });
  useEffect(() => {
    latestPropsRef.current = { shelves, onPressSlot };
  });
  const handleCellPress = useCallback((row: number, col: number) => {
    const slot = latestPropsRef.current.shelves[row - 1]?.find(
      ({ position }) => position.col === col,
    );
    if (slot) latestPropsRef.current.onPressSlot(slot);
  }, []);

  function renderShelfHeader(letter: string) {
    return (
      <Animated.View
        aria-hidden
        style={[styles.shelfHeader, { transform: [{ translateX: scrollX }] }]}
      >
        <Typography variant="label" color="muted">
          {letter}
        </Typography>
      </Animated.View>
    );
  }

  function renderCell(slot: RackSlot) {
    const { row, col } = slot.position;
    const width = (cellWidth + CELL_GAP) * (slot.tank?.columnSpan ?? 1) - CELL_GAP;
    return (
      <RackCell
        key={col}
        {...getAppearance(slot)}
        row={row}
        col={col}
        width={width}
        height={cellHeight}
        shape={cellShape}
        titleLineCount={titleLineCount}
        onPress={handleCellPress}
      />
    );
  }

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <View style={[styles.frame, { maxHeight: fullHeight }]}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          keyboardShouldPersistTaps="handled"
          {...horizontalScrollProps}
        >
          <View>
            <View aria-hidden style={[styles.shelf, styles.slotHeader]}>
              {Array.from({ length: columnCount }, (_, index) => (
                <Typography
                  key={index}
                  variant="label"
                  color="muted"
                  align="center"
                  style={{ width: cellWidth }}
                >
                  {index + 1}
                </Typography>
              ))}
              {renderShelfHeader('')}
            </View>
            <FlatList
              {...shelfListProps}
              data={shelves}
              windowSize={3}
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
              contentContainerStyle={styles.shelfListContent}
              renderItem={({ item: slots, index }) => (
                <View style={styles.shelf}>
                  {slots.map(renderCell)}
                  {renderShelfHeader(getShelfLetter(index + 1))}
                </View>
              )}
            />
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { ...panelStyle, flex: 1, overflow: 'hidden' },
  shelfListContent: { paddingBottom: EDGE_PADDING },
  shelf: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    paddingVertical: CELL_GAP / 2,
    paddingLeft: HEADER_SIZE + CELL_GAP / 2,
    paddingRight: EDGE_PADDING + CELL_GAP / 2,
  },
  slotHeader: { minHeight: HEADER_SIZE, alignItems: 'flex-end' },
  shelfHeader: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HEADER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
});
