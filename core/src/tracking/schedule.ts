import type { Engagement } from '../engagements/schemas';

/** An order's ETA, or the start of a booking's next visit. */
export function getDueAt({ order, booking }: Engagement): string | undefined {
  return order?.etaAt ?? booking?.visits.find((visit) => visit.status === 'planned')?.startAt;
}
