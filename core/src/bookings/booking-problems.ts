import type { DraftProblem } from '../engagements/draft';
import { getPublicPoint } from '../orders/delivery-area';
import { computeDistanceMeters, type Point } from '../places/geometry';
import {
  findCalendarConflict,
  findNoticeProblem,
  type CalendarConflict,
  type NoticeProblem,
} from './availability';
import type { BookingCalendar } from './schemas';
import { formatVisitDate, isExistingWallClock, listVisitSlots, type Series } from './series';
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
  if (!chef.serviceRegions.includes(venue.region)) {
    return [
      {
        code: 'outside_service_regions',
        field: 'addressId',
        message: "This address is outside the chef's regions.",
      },
    ];
  }
  if (computeDistanceMeters(getPublicPoint(chef), venue) > (chef.travelLimitMeters ?? Infinity)) {
    return [
      {
        code: 'beyond_travel_limit',
        field: 'addressId',
        message: "This chef doesn't travel as far as this address.",
      },
    ];
  }
  return [];
}

/** Names every week that cannot be booked. */
export function listSeriesProblems(
  calendar: BookingCalendar,
  series: Series,
  now: Date,
): DraftProblem[] {
  if (!isExistingWallClock(series)) {
    return [
      {
        code: 'nonexistent_time',
        field: 'startMinute',
        message: "This time doesn't exist on that day, because the clocks go forward.",
      },
    ];
  }

  return listVisitSlots(series).flatMap((slot): DraftProblem[] => {
    const isFirstVisit = slot.weekNumber === 1;
    const field = isFirstVisit ? 'startMinute' : 'repeatWeeks';

    const noticeProblem = isFirstVisit && findNoticeProblem(slot.startMs, now);
    if (noticeProblem)
      return [{ code: noticeProblem, field, message: NOTICE_MESSAGES[noticeProblem] }];

    const conflict = findCalendarConflict(calendar, slot);
    return conflict
      ? [
          {
            code: conflict,
            field,
            message: `${CONFLICT_PHRASES[conflict]} on ${formatVisitDate(slot.date)}.`,
          },
        ]
      : [];
  });
}
