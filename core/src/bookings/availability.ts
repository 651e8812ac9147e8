import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/durations';
import { isCoveredBy, isOverlapping, mergeIntervals, type Interval } from '../hours/intervals';
import { MINUTES_PER_DAY } from '../hours/schemas';
import { addDays, getLocalDate } from '../hours/calendar-dates';
import { isExistingWallClock, resolveWallClockMs } from '../hours/wall-clock';
import { listWeeklyPeriods } from '../hours/weekly-periods';
import { listDates } from './month-grid';
import type { BookingCalendar } from './schemas';
import { MAX_ADVANCE_DAYS, MIN_NOTICE_HOURS } from './time-limits';

const SLOT_STEP_MINUTES = 30;
const FREE_DATE_SEARCH_DAY_COUNT = 31;

/** The start times that the picker offers, as minutes after midnight. */
const SLOT_START_MINUTES = Array.from(
  { length: MINUTES_PER_DAY / SLOT_STEP_MINUTES },
  (_, index) => index * SLOT_STEP_MINUTES,
);

export type NoticeProblem = 'too_soon' | 'too_far_ahead';
export type CalendarConflict = 'day_off' | 'outside_booking_hours' | 'chef_busy';

/** Applies to the first visit of a series. */
export function findNoticeProblem(startMs: number, now: Date): NoticeProblem | null {
  const noticeMs = startMs - now.getTime();
  if (noticeMs < MIN_NOTICE_HOURS * HOUR_MS) return 'too_soon';
  return noticeMs > MAX_ADVANCE_DAYS * DAY_MS ? 'too_far_ahead' : null;
}

/** A visit occupies the chef for its billed hours and the travel buffer after them. */
export function addTravelBuffer(visit: Interval, travelBufferMinutes: number): Interval {
  return { startMs: visit.startMs, endMs: visit.endMs + travelBufferMinutes * MINUTE_MS };
}

function getDayInterval(date: string, timeZone: string): Interval {
  return {
    startMs: resolveWallClockMs(date, 0, timeZone),
    endMs: resolveWallClockMs(addDays(date, 1), 0, timeZone),
  };
}

/** A calendar with its wall-clock rules converted to instants, so that many visits can be checked cheaply. */
interface ResolvedCalendar extends BookingCalendar {
  dayOffIntervals: Interval[];
  workingIntervals: Interval[];
}

/** The result is valid only for visits within `range`. */
export function resolveCalendar(calendar: BookingCalendar, range: Interval): ResolvedCalendar {
  const { timeZone, daysOff, bookingHours, travelBufferMinutes } = calendar;
  const firstDate = getLocalDate(new Date(range.startMs), timeZone);
  const lastDate = getLocalDate(new Date(range.endMs), timeZone);
  const occupiedRange = addTravelBuffer(range, travelBufferMinutes);
  return {
    ...calendar,
    dayOffIntervals: daysOff
      .filter((date) => firstDate <= date && date <= lastDate)
      .map((date) => getDayInterval(date, timeZone)),
    workingIntervals: mergeIntervals(listWeeklyPeriods(bookingHours, calendar, occupiedRange)),
  };
}

export function findCalendarConflict(
  calendar: ResolvedCalendar,
  visit: Interval,
): CalendarConflict | null {
  const startsOnDayOff = calendar.dayOffIntervals.some(
    ({ startMs, endMs }) => startMs <= visit.startMs && visit.startMs < endMs,
  );
  if (startsOnDayOff) return 'day_off';

  const occupied = addTravelBuffer(visit, calendar.travelBufferMinutes);
  if (!isCoveredBy(occupied, calendar.workingIntervals)) return 'outside_booking_hours';
  return calendar.busyIntervals.some((busy) => isOverlapping(busy, occupied)) ? 'chef_busy' : null;
}

/** A visit of `billedHours` on `date` in the venue's `timeZone`, with its start still to be chosen. */
export interface VisitDay {
  date: string;
  timeZone: string;
  billedHours: number;
}

export interface DaySlot {
  startMinute: number;
  /** False for a start that is too soon, too far ahead or taken. */
  isFree: boolean;
}

function listDayStarts({ date, timeZone }: VisitDay): { startMinute: number; startMs: number }[] {
  const day = getDayInterval(date, timeZone);
  // A month view needs 1,500 starts, so the slow conversion is kept for days when the clocks change.
  if (day.endMs - day.startMs === DAY_MS) {
    return SLOT_START_MINUTES.map((startMinute) => ({
      startMinute,
      startMs: day.startMs + startMinute * MINUTE_MS,
    }));
  }
  return SLOT_START_MINUTES.filter((startMinute) =>
    isExistingWallClock(date, startMinute, timeZone),
  ).map((startMinute) => ({
    startMinute,
    startMs: resolveWallClockMs(date, startMinute, timeZone),
  }));
}

/** The future starts on `day` that fit the chef's hours. */
export function listDaySlots(calendar: BookingCalendar, day: VisitDay, now: Date): DaySlot[] {
  const durationMs = day.billedHours * HOUR_MS;
  const dayInterval = getDayInterval(day.date, day.timeZone);
  const range = { ...dayInterval, endMs: dayInterval.endMs + durationMs };
  const resolvedCalendar = resolveCalendar(calendar, range);

  return listDayStarts(day).flatMap(({ startMinute, startMs }) => {
    const visit = { startMs, endMs: startMs + durationMs };
    const conflict = findCalendarConflict(resolvedCalendar, visit);
    const fitsHours = conflict === null || conflict === 'chef_busy';
    if (!fitsHours || startMs < now.getTime()) return [];
    return { startMinute, isFree: conflict === null && findNoticeProblem(startMs, now) === null };
  });
}

export function hasFreeSlot(calendar: BookingCalendar, day: VisitDay, now: Date): boolean {
  return listDaySlots(calendar, day, now).some(({ isFree }) => isFree);
}

/** Searches only one month from `firstDay`, because it runs while the booking form opens. */
export function findFirstFreeDate(
  calendar: BookingCalendar,
  firstDay: VisitDay,
  now: Date,
): string | undefined {
  const dates = listDates(firstDay.date, FREE_DATE_SEARCH_DAY_COUNT);
  return dates.find((date) => hasFreeSlot(calendar, { ...firstDay, date }, now));
}
