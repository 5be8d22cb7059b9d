const MIN_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 300_000;
/** Keeps the loop from spinning if a server answers waiting pulls at once. */
const MIN_IDLE_CYCLE_MS = 1_000;

export interface CycleOptions {
  /** Aborted when the loop stops. */
  stopSignal: AbortSignal;
  /** Aborted when the next cycle is due at once. Null if this cycle must not wait for changes. */
  wakeSignal: AbortSignal | null;
}

/** `idle`: nothing changed. `finished`: nothing is left to do until the loop is woken. */
export type CycleOutcome = 'progressed' | 'idle' | 'finished' | 'failed';

export function getBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Runs one cycle at a time, and backs off after failures. `runCycle` must not reject. */
export class SyncLoop {
  private readonly stopController = new AbortController();
  private wakeController = new AbortController();
  private cycleListeners: (() => void)[] = [];
  private failureCount = 0;
  private completion: Promise<void> | undefined;

  constructor(private readonly runCycle: (options: CycleOptions) => Promise<CycleOutcome>) {}

  /** Starts a cycle as soon as possible, even during a backoff. Resolves when that cycle ends. */
  syncNow(): Promise<void> {
    if (this.stopController.signal.aborted) return Promise.resolve();
    return new Promise((resolve) => {
      this.cycleListeners.push(resolve);
      this.wakeController.abort();
      this.completion ??= this.runCycles();
    });
  }

  /** Ends a waiting pull, but not a backoff. */
  notifySave(): void {
    if (this.failureCount === 0) this.wakeController.abort();
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    this.wakeController.abort();
    await this.completion;
    this.cycleListeners.forEach((listener) => listener());
  }

  private async runCycles(): Promise<void> {
    const stopSignal = this.stopController.signal;
    while (!stopSignal.aborted) {
      const listeners = this.cycleListeners.splice(0);
      const canWait = listeners.length === 0 && this.failureCount === 0;
      const startTime = Date.now();
      this.wakeController = new AbortController();

      const wakeSignal = canWait ? this.wakeController.signal : null;
      const outcome = await this.runCycle({ stopSignal, wakeSignal });
      this.failureCount = outcome === 'failed' ? this.failureCount + 1 : 0;
      listeners.forEach((listener) => listener());

      if (outcome === 'failed') {
        await this.sleep(getBackoffMs(this.failureCount));
      } else if (outcome === 'finished') {
        await this.sleep(null);
      } else if (outcome === 'idle' && canWait && Date.now() - startTime < MIN_IDLE_CYCLE_MS) {
        await this.sleep(MIN_IDLE_CYCLE_MS);
      }
    }
  }

  /** Resolves after `durationMs`, or when the loop is woken. Null waits only for that. */
  private async sleep(durationMs: number | null): Promise<void> {
    const { signal } = this.wakeController;
    if (signal.aborted) return;
    await new Promise<void>((resolve) => {
      const timer = durationMs === null ? undefined : setTimeout(resolve, durationMs);
      signal.addEventListener('abort', () => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
}
