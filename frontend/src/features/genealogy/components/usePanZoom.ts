import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import {
  clampTransform,
  getFitScale,
  zoomTransform,
  type ViewBounds,
  type ViewTransform,
} from '../services/viewTransform';

const ZOOM_STEP = 1.4;
const TIMING = { duration: 180 };

/** A node moves with the finger, so the end of a pan can also count as a press for this long. */
const PRESS_GUARD_MS = 150;

function getTime(): number {
  'worklet';
  return Date.now();
}

/** Pans and zooms on the UI thread. It starts again when the content or `initialTransform` changes. */
export function usePanZoom(bounds: ViewBounds, initialTransform: ViewTransform) {
  const transform = useSharedValue({ ...initialTransform });
  const panEndTime = useSharedValue(0);
  const { x, y, scale } = initialTransform;
  const { contentWidth, contentHeight } = bounds;
  useLayoutEffect(() => {
    transform.set({ x, y, scale });
  }, [transform, x, y, scale, contentWidth, contentHeight]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const current = transform.get();
      const moved = { x: current.x + changeX, y: current.y + changeY, scale: current.scale };
      transform.set(clampTransform(moved, bounds));
    })
    .onEnd(() => panEndTime.set(getTime()));
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
  });

  function animateTo(target: ViewTransform) {
    transform.set(withTiming({ ...target }, TIMING));
  }

  function zoomBy(factor: number) {
    const center = { x: bounds.viewportWidth / 2, y: bounds.viewportHeight / 2 };
    animateTo(zoomTransform(transform.get(), factor, center, bounds));
  }

  return {
    transform,
    gesture: Gesture.Simultaneous(pan, pinch),
    isPanEnding: () => getTime() - panEndTime.get() < PRESS_GUARD_MS,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    fitContent: () => animateTo(clampTransform({ x: 0, y: 0, scale: getFitScale(bounds) }, bounds)),
  };
}
