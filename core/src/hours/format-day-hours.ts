import { MINUTES_PER_DAY, type DayPeriod } from './schemas';

function formatMinuteOfDay(minuteOfDay: number, is24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  if (is24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;

  const minuteSuffix = minuteText === '00' ? '' : `:${minuteText}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The inverse of `parseDayHours`, which could not read back every locale's `Intl` output. A closed day is empty. */
export function formatDayHours(periods: readonly DayPeriod[], is24HourClock: boolean): string {
  return periods
    .map(({ startMinute, endMinute }) =>
      startMinute === 0 && endMinute === MINUTES_PER_DAY
        ? 'All day'
        : `${formatMinuteOfDay(startMinute, is24HourClock)} – ${formatMinuteOfDay(endMinute, is24HourClock)}`,
    )
    .join(', ');
}
