import { listSeriesProblems, listVenueProblems } from '@chef-hire/core/bookings/booking-problems';
import { estimateBooking } from '@chef-hire/core/bookings/estimate';
import type { BookingDetails, BookingDraft } from '@chef-hire/core/bookings/schemas';
import { listVisitSlots, type VisitSlot } from '@chef-hire/core/bookings/series';
import type { DraftProblem } from '@chef-hire/core/engagements/draft';
import type { PostalAddress } from '@chef-hire/core/places/address';
import type { Database } from '../../platform/database/connection';
import { ConflictError } from '../../platform/errors';
import type { ChefTerms } from '../chefs';
import { getBookingCalendar } from './get-booking-calendar';

interface BookingRequest extends Pick<
  BookingDraft,
  'startDate' | 'startMinute' | 'hours' | 'guests' | 'repeatWeeks'
> {
  chef: ChefTerms;
  venue: PostalAddress;
}

/** What a booking keeps as a snapshot, so that the chef's later edits do not change it. */
export type BookingTerms = Pick<
  BookingDetails,
  'hourlyRate' | 'minHours' | 'guestFee' | 'includesIngredients' | 'visitPrice'
>;

interface BookingQuote {
  total: number;
  terms: BookingTerms;
  slots: VisitSlot[];
  /** Empty if the venue and every visit can be booked. */
  problems: DraftProblem[];
}

export async function quoteBooking(
  db: Database,
  request: BookingRequest,
  now: Date,
): Promise<BookingQuote> {
  const { chef, venue } = request;
  if (!chef.offersBooking) {
    throw new ConflictError('bookings_not_offered', "This chef doesn't take bookings.");
  }

  const { hourlyRate, minHours, guestFee, includesIngredients } = chef;
  const { billedHours, visitPrice, total } = estimateBooking(chef, request);
  const series = { ...request, billedHours, timeZone: venue.timeZone };
  const calendar = await getBookingCalendar(db, chef, now);
  return {
    total,
    terms: { hourlyRate, minHours, guestFee, includesIngredients, visitPrice },
    slots: listVisitSlots(series),
    problems: [...listVenueProblems(chef, venue), ...listSeriesProblems(calendar, series, now)],
  };
}
