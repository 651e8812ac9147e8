import { groupItems } from '../common/group-items';
import type { Engagement } from '../engagements/schemas';
import type { Interval } from '../hours/intervals';
import { getLocalDate } from '../hours/calendar-dates';
import { WINDOW_DURATION_MS } from '../orders/delivery-windows';
import type { Visit } from './schemas';

/** A visit, or the delivery window of an order that was placed ahead. */
export interface AgendaEntry extends Interval {
  engagement: Engagement;
  visit?: Visit;
}

function listEntries(engagement: Engagement): AgendaEntry[] {
  const { order, booking } = engagement;
  if (booking) {
    return booking.visits
      .filter(({ status }) => status === 'planned')
      .map((visit) => ({
        engagement,
        visit,
        startMs: Date.parse(visit.startAt),
        endMs: Date.parse(visit.endAt),
      }));
  }
  if (!order?.windowStartAt) return [];
  const startMs = Date.parse(order.windowStartAt);
  return [{ engagement, startMs, endMs: startMs + WINDOW_DURATION_MS }];
}

/** Groups a chef's scheduled work by its date in `timeZone`. Dates and entries are in time order. */
export function createAgenda(
  engagements: readonly Engagement[],
  timeZone: string,
): Map<string, AgendaEntry[]> {
  const entries = engagements
    .flatMap(listEntries)
    .sort((first, second) => first.startMs - second.startMs);
  return new Map(groupItems(entries, ({ startMs }) => getLocalDate(new Date(startMs), timeZone)));
}
