import { findNextWindowStart } from '@chef-hire/core/orders/delivery-windows';
import type { OrderQuote } from '@chef-hire/core/orders/schemas';
import { formatDeliveryWindow } from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import { Button, LiveRegion, Notice } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { findProblem } from './order-queries';

interface NextWindowOfferProps {
  quote: OrderQuote;
  windowStartAt: string | null;
  timeZone: string | undefined;
  isPending?: boolean;
  onAccept: (windowStartAt: string) => void;
}

/** `windowLabel` is null for an order that is due as soon as possible. */
function describeTimeProblem(quote: OrderQuote, windowLabel: string | null): string | undefined {
  const timeProblem = findProblem(quote, 'windowStartAt');
  if (timeProblem) {
    return windowLabel ? `${windowLabel} is no longer available.` : timeProblem.message;
  }
  if (!quote.problems.some(({ code }) => code === 'not_enough_portions')) return undefined;
  return windowLabel
    ? `${windowLabel} has filled up.`
    : 'There are not enough portions left today.';
}

/** Says why the chosen time does not work, and offers the next one. Renders nothing while it works. */
export function NextWindowOffer({
  quote,
  windowStartAt,
  timeZone,
  isPending,
  onAccept,
}: NextWindowOfferProps): ReactNode {
  const now = useNow();
  const message = describeTimeProblem(
    quote,
    windowStartAt && formatDeliveryWindow(windowStartAt, now, timeZone),
  );
  if (message === undefined) return null;

  const nextStart = findNextWindowStart(quote.windowStarts, windowStartAt);
  return (
    <LiveRegion role="alert" message={message}>
      <Notice tone="caution" icon={Clock} message={message}>
        {nextStart !== undefined && (
          <Button
            label={`Choose ${formatDeliveryWindow(nextStart, now, timeZone)}`}
            variant="outline"
            size="small"
            isPending={isPending}
            onPress={() => onAccept(nextStart)}
          />
        )}
      </Notice>
    </LiveRegion>
  );
}
