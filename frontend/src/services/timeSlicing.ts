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

class TaskCancelledError extends Error {}

/** Runs `task` in time slices. The returned function cancels it at its next checkpoint. */
export function startSlicedTask<Result>(
  task: (checkpoint: Checkpoint) => Promise<Result>,
  onResult: (result: Result) => void,
): () => void {
  let isCancelled = false;
  const yieldingCheckpoint = createYieldingCheckpoint();
  async function checkpoint() {
    await yieldingCheckpoint();
    if (isCancelled) throw new TaskCancelledError();
  }
  task(checkpoint).then(onResult, (error: unknown) => {
    if (!(error instanceof TaskCancelledError)) throw error;
  });
  return () => {
    isCancelled = true;
  };
}

/** Resolves after the next frame is drawn, so that a busy state shows before a long computation. */
export function waitForRender(): Promise<void> {
  // An animation frame callback runs before its frame is drawn.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
