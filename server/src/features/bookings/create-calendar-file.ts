import { describeOccasion } from '@chef-hire/core/bookings/descriptions';
import type { BookingDetails, Visit } from '@chef-hire/core/bookings/schemas';
import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatAddress } from '@chef-hire/core/places/format-address';
import { createEvents, type EventAttributes, type EventStatus } from 'ics';
import { NotFoundError } from '../../platform/errors';

/** A calendar replaces an imported event with one that has the same UID and a higher SEQUENCE. */
const SEQUENCE_BY_STATUS: Record<EventStatus, number> = {
  TENTATIVE: 0,
  CONFIRMED: 1,
  CANCELLED: 2,
};

function getEventStatus(engagement: Engagement, visit: Visit): EventStatus {
  if (visit.status === 'skipped') return 'CANCELLED';
  return engagement.status === 'requested' ? 'TENTATIVE' : 'CONFIRMED';
}

function getEventTitle(
  { viewerRole, chef, customer }: Engagement,
  booking: BookingDetails,
): string {
  const otherPartyName = viewerRole === 'chef' ? customer.firstName : chef.displayName;
  return `${isolateText(otherPartyName)}: ${describeOccasion(booking)}`;
}

/** Calendars are shared and synced to third parties, so allergies and door instructions are left out. */
function createEvent(
  engagement: Engagement,
  booking: BookingDetails,
  visit: Visit,
): EventAttributes {
  const status = getEventStatus(engagement, visit);
  const descriptionLines = [
    `Booking ${engagement.shortCode}`,
    booking.repeatWeeks > 1 && `Visit ${visit.weekNumber} of ${booking.repeatWeeks}`,
    booking.menuWish && `Menu wish: ${booking.menuWish}`,
  ];
  return {
    uid: `${engagement.id}-${visit.weekNumber}@chef-hire`,
    status,
    sequence: SEQUENCE_BY_STATUS[status],
    start: Date.parse(visit.startAt),
    end: Date.parse(visit.endAt),
    title: getEventTitle(engagement, booking),
    description: descriptionLines.filter(Boolean).join('\n'),
    location: engagement.address ? formatAddress(engagement.address) : undefined,
  };
}

/** Returns an iCalendar file. `engagement` is one viewer's view, so it holds an address only if they may see it. */
export function createCalendarFile(engagement: Engagement): string {
  const { booking } = engagement;
  if (!booking || engagement.status === 'draft') throw new NotFoundError('booking');

  const events = booking.visits.map((visit) => createEvent(engagement, booking, visit));
  const { value } = createEvents(events, { productId: 'Chef Hire' });
  // The library's own error holds the event, whose address must not reach the log.
  if (!value) throw new Error(`createEvents rejected the events of engagement ${engagement.id}`);
  return value;
}
