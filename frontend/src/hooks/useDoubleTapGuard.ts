import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface DoubleTapGuard {
  startInterval: () => void;
  isWithinInterval: () => boolean;
}

/** For a button whose save puts another button under the finger, which a double tap would press. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const startTimeRef = useRef(0);

  return {
    startInterval() {
      startTimeRef.current = Date.now();
    },
    isWithinInterval: () => Math.abs(Date.now() - startTimeRef.current) < DOUBLE_TAP_INTERVAL_MS,
  };
}
