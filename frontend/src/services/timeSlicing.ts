import type { Checkpoint } from '@tankside/domain/collections';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Returns a checkpoint that yields to the event loop once per time slice, so that taps are handled. */
export function createYieldingCheckpoint(): Checkpoint {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  };
}

/** Resolves after the next frame is drawn, so that a busy state shows before a long computation. */
export function waitForRender(): Promise<void> {
  // An animation frame callback runs before its frame is drawn.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
