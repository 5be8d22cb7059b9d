import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that is given `onLayout`. The size is 0 until the first layout. */
export function useElementSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen can report no size.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return { width, height, onLayout };
}
