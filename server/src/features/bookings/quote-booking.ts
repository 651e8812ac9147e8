import { listSeriesProblems, listVenueProblems } from '@chef-hire/core/bookings/booking-problems';
import { estimateBooking } from '@chef-hire/core/bookings/estimate';
import type { BookingDetails, BookingDraft } from '@chef-hire/core/bookings/schemas';
import { listVisitSlots, type VisitSlot } from '@chef-hire/core/bookings/series';
import type { PostalAddress } from '@chef-hire/core/places/address';
import type { Database } from '../../platform/database/connection';
import { ConflictError } from '../../platform/errors';
import type { Chef } from '../chefs';
import { assertNoProblems } from '../engagements';
import { loadBookingCalendar } from './load-calendar';

interface BookingRequest extends Pick<
  BookingDraft,
  'startDate' | 'startMinute' | 'hours' | 'guests' | 'repeatWeeks'
> {
  chef: Chef;
  venue: PostalAddress;
}

interface BookingQuote {
  total: number;
  terms: Pick<
    BookingDetails,
    'hourlyRate' | 'minHours' | 'guestFee' | 'includesIngredients' | 'visitPrice'
  >;
  slots: VisitSlot[];
}

/** Prices a request, and throws unless the venue and every visit can be booked. The draft and the payment both use it. */
export async function quoteBooking(
  db: Database,
  request: BookingRequest,
  now: Date,
): Promise<BookingQuote> {
  const { chef, venue } = request;
  if (!chef.offersBooking)
    throw new ConflictError('bookings_not_offered', "This chef doesn't take bookings.");

  const { billedHours, visitPrice, total } = estimateBooking(chef, request);
  const series = { ...request, billedHours, timeZone: venue.timeZone };
  const calendar = await loadBookingCalendar(db, chef, now);
  assertNoProblems([
    ...listVenueProblems(chef, venue),
    ...listSeriesProblems(calendar, series, now),
  ]);

  const { hourlyRate, minHours, guestFee, includesIngredients } = chef;
  return {
    total,
    terms: { hourlyRate, minHours, guestFee, includesIngredients, visitPrice },
    slots: listVisitSlots(series),
  };
}
