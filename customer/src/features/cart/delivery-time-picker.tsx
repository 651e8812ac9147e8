import type { OrderQuote } from '@chef-hire/core/orders/schemas';
import { formatDeliveryWindow } from '@chef-hire/kit/engagements';
import { formatDuration, useNow } from '@chef-hire/kit/format';
import { ListGroup, ListRow, Stack } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { updateCart } from './cart-store';
import { DeliveryTimeSheet } from './delivery-time-sheet';
import { NextWindowOffer } from './next-window-offer';

interface DeliveryTimePickerProps {
  /** The times depend on the address, so they cannot be chosen before there is a quote. */
  quote: OrderQuote | undefined;
  windowStartAt: string | null;
  timeZone: string | undefined;
}

function describeWaitingTime(quote: OrderQuote | undefined): string {
  if (!quote) return 'The time depends on your address';
  return quote.asapMinutes === null
    ? 'Not available now'
    : `About ${formatDuration(quote.asapMinutes)}`;
}

export function DeliveryTimePicker({ quote, ...timeProps }: DeliveryTimePickerProps): ReactNode {
  const { windowStartAt, timeZone } = timeProps;
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(selectedStart: string | null): void {
    updateCart({ windowStartAt: selectedStart });
    setIsOpen(false);
  }

  return (
    <Stack gap={8}>
      <ListGroup>
        <ListRow
          icon={Clock}
          title={
            windowStartAt
              ? formatDeliveryWindow(windowStartAt, now, timeZone)
              : 'As soon as possible'
          }
          subtitle={windowStartAt ? 'Ordered ahead' : describeWaitingTime(quote)}
          onPress={quote && (() => setIsOpen(true))}
        />
      </ListGroup>
      {quote && <NextWindowOffer quote={quote} {...timeProps} onAccept={selectTime} />}
      {quote && isOpen && (
        <DeliveryTimeSheet
          quote={quote}
          {...timeProps}
          onSelect={selectTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}
