const APIS_OTHER_THAN_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

let isDateReplaced = false;

afterEach(() => {
  if (isDateReplaced) jest.useRealTimers();
  isDateReplaced = false;
});

/** Lets `Date` run on from `timestamp` for the current test. Timers stay real or fake as they are. */
export function setSystemDate(timestamp: string): void {
  const now = new Date(timestamp);
  const areTimersFake = 'clock' in setTimeout;
  if (areTimersFake) {
    jest.setSystemTime(now);
  } else {
    jest.useFakeTimers({ now, advanceTimers: true, doNotFake: [...APIS_OTHER_THAN_DATE] });
    isDateReplaced = true;
  }
}
