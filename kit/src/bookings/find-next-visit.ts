import type { BookingDetails, Visit } from '@chef-hire/core/bookings/schemas';

export function findNextVisit({ visits }: BookingDetails): Visit | undefined {
  return visits.find(({ status }) => status === 'planned');
}
