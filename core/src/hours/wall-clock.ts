// Dates here are ISO strings, such as 2027-02-21. The functions are memoized because Temporal
// is slow and one list of chefs asks the same few questions many times.
import { Temporal } from 'temporal-polyfill';
import { MINUTE_MS } from '../common/durations';
import { memoize } from '../common/memoize';

const getLocalDateOfMinute = memoize((epochMinute: number, timeZone: string) =>
  Temporal.Instant.fromEpochMilliseconds(epochMinute * MINUTE_MS)
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString(),
);

export function getLocalDate(instant: Date, timeZone: string): string {
  return getLocalDateOfMinute(Math.floor(instant.getTime() / MINUTE_MS), timeZone);
}

export const addDays = memoize((date: string, dayCount: number) =>
  Temporal.PlainDate.from(date).add({ days: dayCount }).toString(),
);

/** ISO 8601: Monday is 1 and Sunday is 7. */
export const getWeekday = memoize((date: string) => Temporal.PlainDate.from(date).dayOfWeek);

/**
 * Returns the epoch milliseconds at which clocks in `timeZone` show `minute` minutes after midnight on `date`.
 * A time that clocks skip moves forward by the gap, and a time that they repeat is the first of the two.
 */
export const resolveWallClockMs = memoize(
  (date: string, minute: number, timeZone: string) =>
    Temporal.PlainDateTime.from(date).add({ minutes: minute }).toZonedDateTime(timeZone)
      .epochMilliseconds,
);
