import { formatCount } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import { WINDOW_DURATION_MS } from '@chef-hire/core/orders/delivery-windows';
import type { OrderDetails } from '@chef-hire/core/orders/schemas';
import {
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
} from '../format';

/** "6:24 PM" today, and "Sun, Feb 21, 6:24 PM" on any other day. */
export function formatTimestamp(instant: string, now: Date, timeZone?: string): string {
  const isToday = formatDate(instant, timeZone) === formatDate(now, timeZone);
  return isToday ? formatTime(instant, timeZone) : formatDateTime(instant, timeZone);
}

/** "Tomorrow, 6:00 PM – 6:30 PM". */
export function formatDeliveryWindow(windowStartAt: string, now: Date, timeZone?: string): string {
  const windowEndMs = Date.parse(windowStartAt) + WINDOW_DURATION_MS;
  const date = formatRelativeDate(windowStartAt, now, timeZone);
  return `${date}, ${formatTimeRange(windowStartAt, windowEndMs, timeZone)}`;
}

/** "Order K7M2" or "Booking K7M2". */
export function formatEngagementTitle({
  kind,
  shortCode,
}: Pick<Engagement, 'kind' | 'shortCode'>): string {
  return `${kind === 'order' ? 'Order' : 'Booking'} ${shortCode}`;
}

/** "3 items". */
export function formatItemCount({ lines }: OrderDetails): string {
  return formatCount(countPortions(lines), 'item');
}
