import type { SlotPosition } from '@tankside/domain/integrity';
import type { RackSlot } from '@tankside/domain/tanks';
import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  useWindowDimensions,
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { getRevealOffset, useElementSize } from '@/components/ui';
import { sizes } from '@/theme';

import {
  CELL_GAP,
  countTitleLines,
  EDGE_PADDING,
  getCellExtent,
  getCellLength,
  HEADER_SIZE,
  type CellShape,
} from './rackGeometry';

const FRAME_BORDERS = 2;
const CELL_SIZE_RANGES = {
  regular: {
    width: { min: 58, preferred: 66, max: 168 },
    height: { min: 80, preferred: 84, max: 112 },
  },
  low: {
    width: { min: 80, preferred: 88, max: 168 },
    height: { min: sizes.touchTarget, preferred: sizes.touchTarget, max: 64 },
  },
};

/** Sizes the cells of a rack to the space that it has, and keeps `focusedPosition` in view. */
export function useRackViewport(
  rowCount: number,
  columnCount: number,
  cellShape: CellShape,
  focusedPosition?: Pick<SlotPosition, 'row' | 'col'>,
) {
  const { fontScale } = useWindowDimensions();
  const { width, height, onLayout } = useElementSize();
  const visibleWidth = width - FRAME_BORDERS - HEADER_SIZE - EDGE_PADDING;
  const visibleHeight = height - FRAME_BORDERS - HEADER_SIZE - EDGE_PADDING;
  const sizeRange = CELL_SIZE_RANGES[cellShape];
  const cellWidth = getCellLength(visibleWidth, columnCount, sizeRange.width, fontScale);
  const cellHeight = getCellLength(visibleHeight, rowCount, sizeRange.height, fontScale);
  const shelfHeight = cellHeight + CELL_GAP;
  const rackHeight =
    FRAME_BORDERS + HEADER_SIZE * Math.max(1, fontScale) + rowCount * shelfHeight + EDGE_PADDING;

  const scrollViewRef = useRef<ScrollView>(null);
  const shelfListRef = useRef<FlatList<RackSlot[]>>(null);
  const offsetRef = useRef({ x: 0, y: 0 });
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );

  useEffect(() => {
    const listenerId = scrollX.addListener(({ value }) => {
      offsetRef.current.x = value;
    });
    return () => scrollX.removeListener(listenerId);
  }, [scrollX]);

  const { row, col } = focusedPosition ?? {};
  useEffect(() => {
    if (row === undefined || col === undefined || visibleWidth <= 0) return;
    const { x, y } = offsetRef.current;
    scrollViewRef.current?.scrollTo({
      x: getRevealOffset(x, getCellExtent(col, cellWidth + CELL_GAP), visibleWidth),
    });
    shelfListRef.current?.scrollToOffset({
      offset: getRevealOffset(y, getCellExtent(row, shelfHeight), visibleHeight),
    });
  }, [row, col, cellWidth, shelfHeight, visibleWidth, visibleHeight]);

  return {
    cellWidth,
    cellHeight,
    titleLineCount: cellShape === 'low' ? 1 : countTitleLines(cellHeight, fontScale),
    // Rounding `cellHeight` down leaves less than one point per shelf, which the frame takes up.
    fullHeight: height - rackHeight < rowCount ? Math.max(height, rackHeight) : rackHeight,
    scrollX,
    onLayout,
    horizontalScrollProps: {
      ref: scrollViewRef,
      onScroll: handleHorizontalScroll,
      scrollEventThrottle: 1,
    },
    shelfListProps: {
      ref: shelfListRef,
      getItemLayout: (_data: unknown, index: number) => ({
        index,
        length: shelfHeight,
        offset: shelfHeight * index,
      }),
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
        offsetRef.current.y = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
