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

import { useElementSize } from '@/components/ui';

export const CELL_GAP = 6;
export const HEADER_SIZE = 28;
export const EDGE_PADDING = 8;

const FRAME_BORDERS = 2;
const CELL_WIDTH_RANGE = { min: 66, max: 168 };
const CELL_HEIGHT_RANGE = { min: 82, max: 112 };

/** Fits `cellCount` cells into `length`, within `range`. The minimum grows with the text size. */
function getCellLength(
  length: number,
  cellCount: number,
  range: { min: number; max: number },
  fontScale: number,
): number {
  const fittedLength = Math.floor(length / cellCount) - CELL_GAP;
  return Math.max(Math.ceil(range.min * Math.max(1, fontScale)), Math.min(fittedLength, range.max));
}

/** Returns the scroll offset nearest to `offset` at which the 1-based `cellNumber` is in view. */
function getRevealOffset(
  offset: number,
  cellNumber: number,
  cellPitch: number,
  visibleLength: number,
): number {
  return Math.max(
    0,
    Math.min(
      Math.max(offset, cellNumber * cellPitch - visibleLength),
      (cellNumber - 1) * cellPitch,
    ),
  );
}

/** Sizes the cells of a rack to the space that it has, and keeps `focusedPosition` in view. */
export function useRackViewport(
  rowCount: number,
  columnCount: number,
  focusedPosition?: Pick<SlotPosition, 'row' | 'col'>,
) {
  const { fontScale } = useWindowDimensions();
  const { width, height, onLayout } = useElementSize();
  const visibleWidth = width - FRAME_BORDERS - HEADER_SIZE - EDGE_PADDING;
  const visibleHeight = height - FRAME_BORDERS - HEADER_SIZE - EDGE_PADDING;
  const cellWidth = getCellLength(visibleWidth, columnCount, CELL_WIDTH_RANGE, fontScale);
  const cellHeight = getCellLength(visibleHeight, rowCount, CELL_HEIGHT_RANGE, fontScale);
  const shelfHeight = cellHeight + CELL_GAP;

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
      x: getRevealOffset(x, col, cellWidth + CELL_GAP, visibleWidth),
    });
    shelfListRef.current?.scrollToOffset({
      offset: getRevealOffset(y, row, shelfHeight, visibleHeight),
    });
  }, [row, col, cellWidth, shelfHeight, visibleWidth, visibleHeight]);

  return {
    cellWidth,
    cellHeight,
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
