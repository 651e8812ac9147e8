// Dates here are ISO strings, such as 2027-02-21, which `Date` parses as midnight UTC.
import { DAY_MS, MINUTE_MS } from '../common/durations';
import { memoize } from '../common/memoize';

const ISO_SUNDAY = 7;

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

const getLocalDateOfMinute = memoize((epochMinute: number, timeZone: string) =>
  getDateFormat(timeZone)
    .format(epochMinute * MINUTE_MS)
    .replace(/(\d{2})\/(\d{2})\/(\d{4})/, '$3-$1-$2'),
);

export function getLocalDate(instant: Date, timeZone: string): string {
  return getLocalDateOfMinute(Math.floor(instant.getTime() / MINUTE_MS), timeZone);
}

export const addDays = memoize((date: string, dayCount: number) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length),
);

/** ISO 8601: Monday is 1 and Sunday is 7. */
export const getWeekday = memoize((date: string) => new Date(date).getUTCDay() || ISO_SUNDAY);
