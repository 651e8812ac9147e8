import { DAY_MS } from '@chef-hire/core/common/durations';
import type { OpenState } from '@chef-hire/core/hours/open-state';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { formatCalendarDate, formatTime } from './dates';

/** "5:00 PM" today, "Friday 5:00 PM" this week, and with the date once the weekday is ambiguous. */
function formatUpcomingTime(instant: string, timeZone: string): string {
  const now = new Date();
  const date = getLocalDate(new Date(instant), timeZone);
  const time = formatTime(instant, timeZone);
  if (date === getLocalDate(now, timeZone)) return time;
  const isThisWeek = Date.parse(instant) - now.getTime() < 6 * DAY_MS;
  return `${formatCalendarDate(date, isThisWeek ? 'weekday' : 'date')} ${time}`;
}

export function formatOpenState({ isOpen, closesAt, opensAt, timeZone }: OpenState): string {
  if (isOpen) return closesAt ? `Open until ${formatUpcomingTime(closesAt, timeZone)}` : 'Open now';
  return opensAt ? `Closed, opens ${formatUpcomingTime(opensAt, timeZone)}` : 'Closed';
}
