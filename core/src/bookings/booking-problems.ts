import type { DraftProblem } from '../engagements/draft';
import { getLocalDate, getWeekday } from '../hours/calendar-dates';
import { isExistingWallClock } from '../hours/wall-clock';
import { getPublicPoint } from '../orders/delivery-area';
import { computeDistanceMeters, type Point } from '../places/geometry';
import {
  findCalendarConflict,
  findNoticeProblem,
  resolveCalendar,
  type CalendarConflict,
  type NoticeProblem,
  type VisitDay,
} from './availability';
import type { BookingCalendar } from './schemas';
import { formatVisitDate, listVisitSlots, type Series, type VisitSlot } from './series';
import { MIN_NOTICE_HOURS } from './time-limits';

const NOTICE_MESSAGES: Record<NoticeProblem, string> = {
  too_soon: `A booking must start at least ${MIN_NOTICE_HOURS} hours from now.`,
  too_far_ahead: 'A booking can start up to a year from now.',
};

const CONFLICT_PHRASES: Record<CalendarConflict, string> = {
  day_off: 'The chef has the day off',
  outside_booking_hours: "This visit doesn't fit the chef's hours",
  chef_busy: 'The chef is already booked at this time',
};

interface ServiceArea {
  serviceRegions: readonly string[];
  travelLimitMeters: number | null;
  baseLat: number;
  baseLng: number;
}

export function listVenueProblems(
  chef: ServiceArea,
  venue: Point & { region: string },
): DraftProblem[] {
  const field = 'addressId';
  if (!chef.serviceRegions.includes(venue.region)) {
    const message = "This address is outside the chef's regions.";
    return [{ code: 'outside_service_regions', field, message }];
  }
  if (computeDistanceMeters(getPublicPoint(chef), venue) > (chef.travelLimitMeters ?? Infinity)) {
    const message = "This chef doesn't travel as far as this address.";
    return [{ code: 'beyond_travel_limit', field, message }];
  }
  return [];
}

/** A problem with the first visit belongs to the start time, and one with a later visit to the weeks. */
function findVisitProblem(
  calendar: BookingCalendar,
  slot: VisitSlot,
  now: Date,
): DraftProblem | null {
  const isFirstVisit = slot.weekNumber === 1;
  const field = isFirstVisit ? 'startMinute' : 'repeatWeeks';

  const noticeProblem = isFirstVisit ? findNoticeProblem(slot.startMs, now) : null;
  if (noticeProblem) return { code: noticeProblem, field, message: NOTICE_MESSAGES[noticeProblem] };

  const conflict = findCalendarConflict(resolveCalendar(calendar, slot), slot);
  if (!conflict) return null;
  const message = `${CONFLICT_PHRASES[conflict]} on ${formatVisitDate(slot.date)}.`;
  return { code: conflict, field, message };
}

/** Names every week that cannot be booked. */
export function listSeriesProblems(
  calendar: BookingCalendar,
  series: Series,
  now: Date,
): DraftProblem[] {
  if (!isExistingWallClock(series.startDate, series.startMinute, series.timeZone)) {
    const message = "This time doesn't exist on that day, because the clocks go forward.";
    return [{ code: 'nonexistent_time', field: 'startMinute', message }];
  }
  return listVisitSlots(series)
    .map((slot) => findVisitProblem(calendar, slot, now))
    .filter((problem) => problem !== null);
}

/** Says why `listDaySlots` is empty for `day`. */
export function describeClosedDay(calendar: BookingCalendar, day: VisitDay, now: Date): string {
  if (day.date === getLocalDate(now, day.timeZone)) return NOTICE_MESSAGES.too_soon;

  const date = formatVisitDate(day.date);
  const hasHours = calendar.bookingHours.some(({ weekday }) => weekday === getWeekday(day.date));
  return hasHours && !calendar.daysOff.includes(day.date)
    ? `A visit of ${day.billedHours} h doesn't fit the chef's hours on ${date}.`
    : `${CONFLICT_PHRASES.day_off} on ${date}.`;
}
