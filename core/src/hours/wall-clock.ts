// Temporal's polyfill needs `Intl.DateTimeFormat.formatToParts`, which Hermes gets wrong on iOS
// (facebook/hermes#1172). A wall-clock time here is the epoch milliseconds of the same time in UTC.
import { DAY_MS, MINUTE_MS } from '../common/durations';
import { memoize } from '../common/memoize';
import { getLocalDate } from './calendar-dates';

/** British English writes 00:00 to 23:59. */
const getTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }),
);

function getWallClockMs(epochMs: number, timeZone: string): number {
  const date = getLocalDate(new Date(epochMs), timeZone);
  return Date.parse(`${date}T${getTimeFormat(timeZone).format(epochMs)}:00Z`);
}

/**
 * Returns the epoch milliseconds at which clocks in `timeZone` show `minute` minutes after midnight on `date`.
 * A time that clocks skip moves forward by the gap, and a time that they repeat is the first of the two.
 * Memoized because `Intl` is slow, and one list of chefs repeats the same few arguments.
 */
export const resolveWallClockMs = memoize((date: string, minute: number, timeZone: string) => {
  const wallClockMs = Date.parse(date) + minute * MINUTE_MS;
  const applyOffsetAt = (epochMs: number): number =>
    wallClockMs - (getWallClockMs(epochMs, timeZone) - epochMs);
  const withEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  const withLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);

  return (
    [withEarlierOffset, withLaterOffset].find(
      (epochMs) => getWallClockMs(epochMs, timeZone) === wallClockMs,
    ) ?? withEarlierOffset
  );
});

/** False for a time that the clocks skip when they go forward. */
export function isExistingWallClock(date: string, minute: number, timeZone: string): boolean {
  const epochMs = resolveWallClockMs(date, minute, timeZone);
  return getWallClockMs(epochMs, timeZone) === Date.parse(date) + minute * MINUTE_MS;
}
