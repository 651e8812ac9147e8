import type { OrderQuote } from '@chef-hire/core/orders/schemas';
import { ListGroup, Stack } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { DeliveryTimeRow } from '../orders/detail-rows';
import { updateCart } from './cart-store';
import { DeliveryTimeSheet } from './delivery-time-sheet';
import { NextWindowOffer } from './next-window-offer';

interface DeliveryTimePickerProps {
  /** The times depend on the address, so they cannot be chosen before there is a quote. */
  quote: OrderQuote | undefined;
  windowStartAt: string | null;
  timeZone: string | undefined;
}

export function DeliveryTimePicker({ quote, ...timeProps }: DeliveryTimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(selectedStart: string | null): void {
    updateCart({ windowStartAt: selectedStart });
    setIsOpen(false);
  }

  return (
    <Stack gap={8}>
      <ListGroup>
        <DeliveryTimeRow
          {...timeProps}
          asapMinutes={quote?.asapMinutes}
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
