import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatAllergenMatch } from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isFinalStatus } from '@chef-hire/core/engagements/statuses';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { getDueAt } from '@chef-hire/core/tracking/schedule';
import { formatDeliveryWindow, formatTimestamp } from '@chef-hire/kit/engagements';
import { formatNumber, formatPrice, joinFacts } from '@chef-hire/kit/format';

/** "K7M2Q · $44.10". */
export function formatCodeAndTotal({
  shortCode,
  total,
  currency,
}: Pick<Engagement, 'shortCode' | 'total' | 'currency'>): string {
  return joinFacts([shortCode, formatPrice(total, currency)]);
}

/** "As soon as possible", "Due 7:05 PM" or "Tomorrow, 6:00 PM – 6:30 PM". */
export function describeSchedule(engagement: Engagement, now: Date): string {
  const { status, deadlineAt, timeline, order, booking } = engagement;
  const timeZone = booking?.timeZone ?? order?.pickupAddress?.timeZone;
  const latestEvent = timeline.at(-1);
  if (isFinalStatus(status) && latestEvent) return `Ended ${formatTimestamp(latestEvent.at, now)}`;
  if (order?.windowStartAt) return formatDeliveryWindow(order.windowStartAt, now, timeZone);

  const dueAt = getDueAt(engagement);
  if (!dueAt || (order && deadlineAt)) return 'As soon as possible';
  return `${booking ? 'Visit' : 'Due'} ${formatTimestamp(dueAt, now, timeZone)}`;
}

/** "For Pat · rated 4.9 · Chicago 60622". */
export function describeCustomer({ customer: { firstName, ratingAvg, area } }: Engagement): string {
  const rating = ratingAvg === null ? 'unrated' : `rated ${formatNumber(ratingAvg, 1)}`;
  return joinFacts([`For ${firstName}`, rating, area]);
}

export function formatLine({ quantity, name }: Pick<OrderLine, 'quantity' | 'name'>): string {
  return `${quantity} × ${isolateText(name)}`;
}

/** One sentence for each meal that the customer knowingly ordered despite an allergen match. */
export function listMatchWarnings({ order }: Engagement): string[] {
  const warnings = (order?.lines ?? [])
    .filter((line) => line.allergenMatches.length > 0)
    .map(({ name, allergenMatches }) => {
      const matches = allergenMatches.map(formatAllergenMatch).join(', ').toLowerCase();
      return `Ordered despite the allergy: ${isolateText(name)} (${matches}).`;
    });
  return [...new Set(warnings)];
}
