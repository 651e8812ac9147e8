import type { Role, Status } from '../engagements/statuses';
import type { Visit } from './schemas';
import { canCustomerSkip, FREE_CANCELLATION_HOURS } from './time-limits';

export const CONFIRMED_STATUSES: readonly Status[] = ['confirmed', 'chef_en_route', 'in_service'];

/** Returns why `role` cannot skip the visit, in words for the user, or null if they can. */
export function findSkipRefusal(
  bookingStatus: Status,
  visit: { status: Visit['status']; startAt: Date },
  role: Role,
  now: Date,
): string | null {
  if (visit.status !== 'planned') return `This visit is already ${visit.status}.`;
  if (!CONFIRMED_STATUSES.includes(bookingStatus)) {
    return 'Visits can be skipped once the chef has confirmed the booking.';
  }
  if (role === 'customer' && !canCustomerSkip(visit.startAt, now)) {
    return `A visit can't be skipped in the last ${FREE_CANCELLATION_HOURS} hours before it starts.`;
  }
  return null;
}
