import type { Interval } from './intervals';
import type { WeeklyHours } from './schemas';
import { addDays, getLocalDate, getWeekday } from './calendar-dates';
import { resolveWallClockMs } from './wall-clock';

export interface ChefCalendar {
  timeZone: string;
  daysOff: readonly string[];
}

interface DatedPeriod extends Interval {
  /** The local date on which the period starts. */
  date: string;
}

/** Expands weekly hours into the periods of every local day that `range` touches. A day off has none. */
export function listWeeklyPeriods(
  weeklyHours: WeeklyHours,
  { timeZone, daysOff }: ChefCalendar,
  range: Interval,
): DatedPeriod[] {
  // The previous day's last period may pass midnight.
  const firstDate = addDays(getLocalDate(new Date(range.startMs), timeZone), -1);
  const lastDate = getLocalDate(new Date(range.endMs), timeZone);

  const periods: DatedPeriod[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    if (daysOff.includes(date)) continue;
    const weekday = getWeekday(date);
    for (const period of weeklyHours) {
      if (period.weekday !== weekday) continue;
      periods.push({
        date,
        startMs: resolveWallClockMs(date, period.startMinute, timeZone),
        endMs: resolveWallClockMs(date, period.endMinute, timeZone),
      });
    }
  }
  // A period that starts in an hour which the clocks skip can end before it starts.
  return periods.filter(({ startMs, endMs }) => startMs < endMs);
}
