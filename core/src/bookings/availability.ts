import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/durations';
import { isCoveredBy, isOverlapping, mergeIntervals, type Interval } from '../hours/intervals';
import { MINUTES_PER_DAY } from '../hours/schemas';
import { getLocalDate, resolveWallClockMs } from '../hours/wall-clock';
import { listWeeklyPeriods } from '../hours/weekly-periods';
import type { BookingCalendar } from './schemas';
import { MAX_ADVANCE_DAYS, MIN_NOTICE_HOURS } from './time-limits';

const SLOT_STEP_MINUTES = 30;

/** The start times that the picker offers, as minutes after midnight. */
export const SLOT_START_MINUTES = Array.from(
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

export function findCalendarConflict(
  calendar: BookingCalendar,
  visit: Interval,
): CalendarConflict | null {
  const occupied = addTravelBuffer(visit, calendar.travelBufferMinutes);
  if (calendar.daysOff.includes(getLocalDate(new Date(visit.startMs), calendar.timeZone)))
    return 'day_off';
  if (
    !isCoveredBy(
      occupied,
      mergeIntervals(listWeeklyPeriods(calendar.bookingHours, calendar, occupied)),
    )
  )
    return 'outside_booking_hours';
  return calendar.busyIntervals.some((busy) => isOverlapping(busy, occupied)) ? 'chef_busy' : null;
}

/** Whether a visit of `billedHours` can start at some offered time on `date` in `timeZone`. */
export function hasFreeSlot(
  calendar: BookingCalendar,
  day: { date: string; timeZone: string; billedHours: number },
  now: Date,
): boolean {
  return SLOT_START_MINUTES.some((startMinute) => {
    const startMs = resolveWallClockMs(day.date, startMinute, day.timeZone);
    const visit = { startMs, endMs: startMs + day.billedHours * HOUR_MS };
    return !findNoticeProblem(startMs, now) && !findCalendarConflict(calendar, visit);
  });
}
