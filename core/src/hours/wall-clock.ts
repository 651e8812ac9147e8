import { Temporal } from 'temporal-polyfill';
import { memoize } from '../common/memoize';

/**
 * Returns the epoch milliseconds at which clocks in `timeZone` show `minute` minutes after midnight on `date`.
 * A time that clocks skip moves forward by the gap, and a time that they repeat is the first of the two.
 * Memoized because Temporal is slow, and one list of chefs repeats the same few arguments.
 */
export const resolveWallClockMs = memoize(
  (date: string, minute: number, timeZone: string) =>
    Temporal.PlainDateTime.from(date).add({ minutes: minute }).toZonedDateTime(timeZone)
      .epochMilliseconds,
);
