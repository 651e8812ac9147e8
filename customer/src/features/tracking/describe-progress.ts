import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { getDueAt } from '@chef-hire/core/tracking/schedule';
import { formatDeliveryWindow, formatTimestamp } from '@chef-hire/kit/engagements';
import { formatDateTime, formatDuration } from '@chef-hire/kit/format';

interface Progress {
  headline: string;
  detail: string;
}

function getMinutesLeft(dueAt: string, now: Date): number {
  return Math.round((Date.parse(dueAt) - now.getTime()) / MINUTE_MS);
}

function describeArrival({ status, order, address }: Engagement, dueAt: string, now: Date): string {
  if (getMinutesLeft(dueAt, now) < 0) return 'Taking a little longer';
  if (order?.windowStartAt && order.delayMinutes === 0 && status !== 'out_for_delivery') {
    return formatDeliveryWindow(order.windowStartAt, now, address?.timeZone);
  }
  return `Arriving ${formatTimestamp(dueAt, now, address?.timeZone)}`;
}

/** The two lines at the top of Tracking. */
export function describeProgress(engagement: Engagement, now: Date): Progress {
  const { kind, status, deadlineAt, address } = engagement;
  const chefName = isolateText(engagement.chef.displayName);
  const dueAt = getDueAt(engagement) ?? now.toISOString();

  switch (status) {
    case 'draft':
    case 'paid':
    case 'requested':
      return {
        headline: 'Waiting for the chef',
        detail: `${chefName} has until ${formatTimestamp(deadlineAt ?? dueAt, now)} to answer. You're charged only if they accept.`,
      };
    case 'accepted':
      return {
        headline: describeArrival(engagement, dueAt, now),
        detail: `${chefName} has your order`,
      };
    case 'preparing':
      return {
        headline: describeArrival(engagement, dueAt, now),
        detail: `${chefName} is cooking your order`,
      };
    case 'out_for_delivery': {
      const minutesLeft = getMinutesLeft(dueAt, now);
      const timeLeft = minutesLeft > 0 ? ` · ${formatDuration(minutesLeft)}` : '';
      return {
        headline: describeArrival(engagement, dueAt, now),
        detail: `On its way from ${chefName}${timeLeft}`,
      };
    }
    case 'delivered':
      return { headline: 'Enjoy your meal', detail: `Your order from ${chefName} has arrived` };
    case 'confirmed':
      return {
        headline: 'Your chef is booked',
        detail: `${formatDateTime(dueAt, address?.timeZone)} with ${chefName}`,
      };
    case 'chef_en_route':
      return {
        headline: 'Your chef has set out',
        detail: `${chefName} is due ${formatTimestamp(dueAt, now, address?.timeZone)}`,
      };
    case 'in_service':
      return { headline: 'Your chef is here', detail: `${chefName} is cooking for you` };
    case 'completed':
      return { headline: 'All served', detail: `We hope you enjoyed the food from ${chefName}` };
    case 'declined':
      return {
        headline: `Your ${kind} was declined`,
        detail: `${chefName} couldn't take it this time`,
      };
    case 'cancelled':
      return { headline: `Your ${kind} was cancelled`, detail: `${chefName} has been told` };
  }
}
