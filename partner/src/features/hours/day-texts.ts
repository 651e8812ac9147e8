import { formatDayHours } from '@chef-hire/core/hours/format-day-hours';
import { parseDayHours } from '@chef-hire/core/hours/parse-day-hours';
import { findPeriodError, type WeeklyHours } from '@chef-hire/core/hours/schemas';
import { getCalendars } from 'expo-localization';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const IS_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock ?? false;

/** One day's hours as the chef typed them. */
export interface DayText {
  weekday: number;
  name: string;
  text: string;
}

export function createDayTexts(weeklyHours: WeeklyHours): DayText[] {
  return WEEKDAY_NAMES.map((name, index) => {
    const weekday = index + 1;
    const periods = weeklyHours.filter((period) => period.weekday === weekday);
    return { weekday, name, text: formatDayHours(periods, IS_24_HOUR_CLOCK) };
  });
}

/** Rewrites valid text in the canonical form, which shows the chef how it was understood. */
export function canonicalizeDayText(text: string): string {
  const periods = parseDayHours(text).value;
  return periods ? formatDayHours(periods, IS_24_HOUR_CLOCK) : text;
}

export function parseDayTexts(days: DayText[]): {
  weeklyHours: WeeklyHours;
  errorsByWeekday: Map<number, string>;
} {
  const weeklyHours: WeeklyHours = [];
  const errorsByWeekday = new Map<number, string>();
  for (const { weekday, text } of days) {
    const { value: periods, error } = parseDayHours(text);
    if (periods) weeklyHours.push(...periods.map((period) => ({ weekday, ...period })));
    else errorsByWeekday.set(weekday, error);
  }
  for (const period of weeklyHours) {
    const error = findPeriodError(period, weeklyHours);
    if (error) errorsByWeekday.set(period.weekday, error);
  }
  return { weeklyHours, errorsByWeekday };
}
