import { getBilledHours } from '@chef-hire/core/bookings/estimate';
import type { BookingDetails, Visit } from '@chef-hire/core/bookings/schemas';
import { listVisitSlots } from '@chef-hire/core/bookings/series';
import { findSkipRefusal } from '@chef-hire/core/bookings/skipping';
import { getFreeCancellationEnd } from '@chef-hire/core/bookings/time-limits';
import { formatInstant } from '@chef-hire/core/common/scalars';
import type { Role } from '@chef-hire/core/engagements/statuses';
import type { EngagementDetailRow } from './detail-query';

type BookingRow = NonNullable<EngagementDetailRow['booking']>;
type VisitRow = EngagementDetailRow['visits'][number];

/** A draft has no visit rows, because rows hold the chef's time. */
function listProposedVisits(booking: BookingRow): VisitRow[] {
  const billedHours = getBilledHours(booking, booking.hours);
  return listVisitSlots({ ...booking, billedHours }).map(({ weekNumber, startMs, endMs }) => ({
    weekNumber,
    status: 'planned',
    startAt: formatInstant(startMs),
    endAt: formatInstant(endMs),
  }));
}

export function presentBooking(
  row: EngagementDetailRow,
  role: Role,
  now: Date,
): BookingDetails | null {
  if (!row.booking) return null;

  const visitRows = row.status === 'draft' ? listProposedVisits(row.booking) : row.visits;
  const visits = visitRows.map(({ weekNumber, status, ...times }): Visit => {
    const startAt = new Date(times.startAt);
    return {
      weekNumber,
      status,
      startAt: startAt.toISOString(),
      endAt: formatInstant(times.endAt),
      freeCancellationEndsAt: getFreeCancellationEnd(startAt).toISOString(),
      canSkip: findSkipRefusal(row.status, { status, startAt }, role, now) === null,
    };
  });
  return { ...row.booking, visits };
}
