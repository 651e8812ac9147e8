import { describeIngredients } from '@chef-hire/core/bookings/descriptions';
import {
  canCustomerSkip,
  FREE_CANCELLATION_HOURS,
  getFreeCancellationEnd,
} from '@chef-hire/core/bookings/time-limits';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { resolveWallClockMs } from '@chef-hire/core/hours/wall-clock';
import { BookingPriceLines } from '@chef-hire/kit/bookings';
import { formatDateTime } from '@chef-hire/kit/format';
import { Icon, Row, Section, Stack, Text } from '@chef-hire/kit/ui';
import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { BookingForm } from './use-booking-form';

interface EstimateSectionProps {
  booking: BookingForm;
  chef: ChefProfile;
  now: Date;
}

function describeCancellation({ values, timeZone }: BookingForm, now: Date): string {
  const { startDate, startMinute, repeatWeeks } = values;
  if (startMinute === undefined) {
    return `Free to cancel until ${FREE_CANCELLATION_HOURS} hours before a visit.`;
  }

  const startAt = new Date(resolveWallClockMs(startDate, startMinute, timeZone));
  const firstVisitRule = canCustomerSkip(startAt, now)
    ? `Free to cancel before ${formatDateTime(getFreeCancellationEnd(startAt), timeZone)}.`
    : `This starts within ${FREE_CANCELLATION_HOURS} hours, so you can cancel only until the chef confirms.`;
  const laterVisitRule = `Skip any later week free until ${FREE_CANCELLATION_HOURS} hours before it.`;
  return repeatWeeks > 1 ? `${firstVisitRule} ${laterVisitRule}` : firstVisitRule;
}

function TermRow({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon icon={icon} size={18} color="muted" />
      <Text size="small" color="muted" grow>
        {text}
      </Text>
    </Row>
  );
}

export function EstimateSection({ booking, chef, now }: EstimateSectionProps): ReactNode {
  return (
    <Section title="Estimate">
      <BookingPriceLines booking={{ ...chef, ...booking.values }} />
      <Stack gap={8}>
        <TermRow icon={ShoppingBasket} text={`${describeIngredients(chef.includesIngredients)}.`} />
        <TermRow icon={Undo2} text={describeCancellation(booking, now)} />
        <TermRow icon={CreditCard} text="You're charged only if the chef accepts." />
      </Stack>
    </Section>
  );
}
