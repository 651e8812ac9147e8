// Each `timeZone` defaults to the device's. A time in a zone whose clocks differ is labelled.
import { DAY_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { memoize } from '@chef-hire/core/common/memoize';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { DEVICE_LOCALE, DEVICE_TIME_ZONE } from './locale';

type Instant = Date | string | number;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { weekday: 'short', month: 'short', day: 'numeric' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  fullDate: { weekday: 'long', month: 'long', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

const getDateTimeFormat = memoize(
  (style: Style, timeZone: string) =>
    new Intl.DateTimeFormat(DEVICE_LOCALE, { ...STYLES[style], timeZone }),
);

function formatInstant(instant: Instant, style: Style, timeZone = DEVICE_TIME_ZONE): string {
  return getDateTimeFormat(style, timeZone).format(new Date(instant));
}

/** "Chicago time", or undefined if the device's clock shows the same time at `instant`. */
export function getTimeZoneLabel(
  instant: Instant,
  timeZone = DEVICE_TIME_ZONE,
): string | undefined {
  const matchesDevice = (style: Style): boolean =>
    formatInstant(instant, style, timeZone) === formatInstant(instant, style);
  if (matchesDevice('time') && matchesDevice('day')) return undefined;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${city} time`;
}

/** Its space does not break, so that "PM" never wraps onto a line of its own. */
function formatClockTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, 'time', timeZone).replaceAll(' ', '\u00A0');
}

/** "10:00 AM" or "10:00 AM Chicago time". */
export function formatTime(instant: Instant, timeZone?: string): string {
  const time = formatClockTime(instant, timeZone);
  const label = getTimeZoneLabel(instant, timeZone);
  return label ? `${time} ${label}` : time;
}

/** "6:00 PM – 6:30 PM". */
export function formatTimeRange(start: Instant, end: Instant, timeZone?: string): string {
  return `${formatClockTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** "Sun, Feb 21". */
export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, 'date', timeZone);
}

/** "Mar 4, 2026". */
export function formatDateWithYear(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, 'dateWithYear', timeZone);
}

/** "Sun, Feb 21, 10:00 AM". */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Yesterday", "Today", "Tomorrow" or "Sun, Feb 21". */
export function formatRelativeDate(
  instant: Instant,
  now: Date,
  timeZone = DEVICE_TIME_ZONE,
): string {
  const getEpochDay = (date: Date): number => Date.parse(getLocalDate(date, timeZone)) / DAY_MS;
  const dayOffset = getEpochDay(new Date(instant)) - getEpochDay(now);
  return RELATIVE_DAY_LABELS.get(dayOffset) ?? formatDate(instant, timeZone);
}

/** Formats a date that has no zone, such as `2027-02-21`. */
export function formatCalendarDate(date: string, style: Exclude<Style, 'time'> = 'date'): string {
  return formatInstant(date, style, 'UTC');
}

/** Formats minutes after midnight: 1020 is "5:00 PM". */
export function formatMinuteOfDay(minute: number): string {
  return formatInstant(minute * MINUTE_MS, 'time', 'UTC');
}
