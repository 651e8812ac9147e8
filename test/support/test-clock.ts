/** Friday, 18:00 in Chicago. */
export const DEFAULT_START_TIME = '2027-02-13T00:00:00.000Z';

/** Stands still until a test moves it. */
export function createManualClock(startTime = DEFAULT_START_TIME) {
  let currentMs = new Date(startTime).getTime();
  return {
    now: () => new Date(currentMs),
    setTime(time: string | Date) {
      currentMs = new Date(time).getTime();
    },
    advanceBy(durationMs: number) {
      currentMs += durationMs;
    },
  };
}
