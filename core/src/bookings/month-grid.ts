// A month is an ISO string, such as 2027-02.
import { addDays, getWeekday } from '../hours/calendar-dates';

const DAYS_PER_WEEK = 7;

/** Enough for any month, so that the grid keeps its height from one month to the next. */
const WEEKS_PER_GRID = 6;

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** Whole weeks, padded with dates of the adjacent months. `firstWeekday` is 1 for Monday and 7 for Sunday. */
export function listGridWeeks(month: string, firstWeekday: number): string[][] {
  const firstDate = `${month}-01`;
  const leadingDayCount = (getWeekday(firstDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_, weekIndex) =>
    listDates(addDays(firstDate, weekIndex * DAYS_PER_WEEK - leadingDayCount), DAYS_PER_WEEK),
  );
}
