import {
  estimateBooking,
  type BookingRates,
  type BookingSize,
} from '@chef-hire/core/bookings/estimate';
import { formatCount } from '@chef-hire/core/common/text';
import type { ReactNode } from 'react';
import { useMoneyFormatter } from '../data';
import { PriceLines } from '../ui';

/** The estimate with its arithmetic. */
export function BookingPriceLines({ booking }: { booking: BookingRates & BookingSize }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const { hourlyRate, guestFee, repeatWeeks } = booking;
  const { billedHours, hoursPrice, extraGuestCount, extraGuestsPrice, visitPrice, total } =
    estimateBooking(booking, booking);

  const hoursLine = {
    label: `${billedHours} h × ${formatAmount(hourlyRate)}`,
    value: formatAmount(hoursPrice),
  };
  const guestsLine = {
    label: `${formatCount(extraGuestCount, 'extra guest')} × ${formatAmount(guestFee)}`,
    value: formatAmount(extraGuestsPrice),
  };
  const totalLabel =
    repeatWeeks > 1 ? `${repeatWeeks} visits × ${formatAmount(visitPrice)}` : 'Total';

  return (
    <PriceLines
      lines={extraGuestsPrice > 0 ? [hoursLine, guestsLine] : [hoursLine]}
      total={{ label: totalLabel, value: formatAmount(total) }}
    />
  );
}
