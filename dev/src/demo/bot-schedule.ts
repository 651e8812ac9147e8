import { MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Status } from '@chef-hire/core/engagements/statuses';
import type { Point } from '@chef-hire/core/places/geometry';

/** Slow enough to watch, and to cancel. */
const STATUS_DURATIONS_MS: Partial<Record<Status, number>> = {
  paid: 20 * SECOND_MS,
  requested: 20 * SECOND_MS,
  accepted: 8 * SECOND_MS,
  preparing: 15 * SECOND_MS,
  out_for_delivery: 45 * SECOND_MS,
};
const CHEF_TRAVEL_MS = 30 * MINUTE_MS;

function getStatusStartMs({ timeline }: Engagement): number {
  return Math.max(...timeline.map(({ at }) => Date.parse(at)));
}

export function getNextMoveMs(engagement: Engagement): number {
  const durationMs = STATUS_DURATIONS_MS[engagement.status];
  if (durationMs !== undefined) return getStatusStartMs(engagement) + durationMs;

  const visit = engagement.booking?.visits.find(({ status }) => status === 'planned');
  if (!visit) return Infinity;
  if (engagement.status === 'confirmed') return Date.parse(visit.startAt) - CHEF_TRAVEL_MS;
  return Date.parse(engagement.status === 'chef_en_route' ? visit.startAt : visit.endAt);
}

/** Follows the street grid: north or south first, then east or west. */
export function computeCourierPosition(
  engagement: Engagement,
  origin: Point,
  destination: Point,
  nowMs: number,
): Point {
  const startMs = getStatusStartMs(engagement);
  const progress = Math.min(1, (nowMs - startMs) / (getNextMoveMs(engagement) - startMs));

  const latitudeSpan = destination.lat - origin.lat;
  const longitudeSpan = destination.lng - origin.lng;
  const travelledDegrees = progress * (Math.abs(latitudeSpan) + Math.abs(longitudeSpan));
  const latitudeDegrees = Math.min(travelledDegrees, Math.abs(latitudeSpan));
  return {
    lat: origin.lat + Math.sign(latitudeSpan) * latitudeDegrees,
    lng: origin.lng + Math.sign(longitudeSpan) * (travelledDegrees - latitudeDegrees),
  };
}
