import { parseDayHours } from './parse-day-hours';
import { MINUTES_PER_DAY, type DayPeriod } from './schemas';

function formatMinuteOfDay(minuteOfDay: number, is24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  if (is24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;

  const minuteSuffix = minuteText === '00' ? '' : `:${minuteText}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

function formatPeriod({ startMinute, endMinute }: DayPeriod, is24HourClock: boolean): string {
  if (startMinute === 0 && endMinute === MINUTES_PER_DAY) return 'All day';
  return [startMinute, endMinute]
    .map((minute) => formatMinuteOfDay(minute, is24HourClock))
    .join(' – ');
}

/** The inverse of `parseDayHours`, which could not read back every locale's `Intl` output. A closed day is empty. */
export function formatDayHours(periods: readonly DayPeriod[], is24HourClock: boolean): string {
  const text = periods.map((period) => formatPeriod(period, is24HourClock)).join(', ');
  // The parser refuses "11:00 – 10:00", which usually means 10 PM.
  return is24HourClock && parseDayHours(text).error ? formatDayHours(periods, false) : text;
}
