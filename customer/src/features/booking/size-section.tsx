import { INCLUDED_GUEST_COUNT } from '@chef-hire/core/bookings/estimate';
import { MAX_GUESTS, MAX_HOURS, MAX_WEEKS } from '@chef-hire/core/bookings/schemas';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { formatCalendarDate } from '@chef-hire/kit/format';
import { FormStepper } from '@chef-hire/kit/forms';
import { Card, ChipGroup, StepperRow } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useBookingField, type BookingForm } from './use-booking-form';

/** They save dozens of taps on the stepper. */
const GUEST_COUNT_PRESETS = [10, 20, 30, 40].map((value) => ({ value, label: String(value) }));

function describeWeeks({ values, problems }: BookingForm): string {
  const { startDate, startMinute, repeatWeeks } = values;
  const isSeriesFree = repeatWeeks > 1 && startMinute !== undefined && problems.length === 0;
  return isSeriesFree
    ? `All ${repeatWeeks} dates are open`
    : `Every ${formatCalendarDate(startDate, 'weekday')}`;
}

function WeeksField({ booking }: { booking: BookingForm }): ReactNode {
  return (
    <StepperRow
      {...useBookingField(booking, 'repeatWeeks')}
      label="Weeks"
      hint={describeWeeks(booking)}
      min={1}
      max={MAX_WEEKS}
    />
  );
}

interface SizeSectionProps {
  booking: BookingForm;
  chef: ChefProfile;
}

export function SizeSection({ booking, chef }: SizeSectionProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const { form, values } = booking;
  const isLargeOccasion = values.occasion === 'party' || values.occasion === 'event';
  const guestFeeHint = `${formatAmount(chef.guestFee)} each beyond ${INCLUDED_GUEST_COUNT}`;

  return (
    <Card gap={8}>
      <FormStepper
        control={form.control}
        name="hours"
        label="Hours"
        hint={chef.minHours > 1 ? `Billed for at least ${chef.minHours}` : undefined}
        min={1}
        max={MAX_HOURS}
      />
      <FormStepper
        control={form.control}
        name="guests"
        label="Guests"
        hint={chef.guestFee > 0 ? guestFeeHint : undefined}
        min={1}
        max={MAX_GUESTS}
      />
      {isLargeOccasion && (
        <ChipGroup
          label="Party size"
          isLabelHidden
          options={GUEST_COUNT_PRESETS}
          value={values.guests}
          onChange={(guests) => form.setValue('guests', guests)}
        />
      )}
      {values.occasion === 'meal_prep' && <WeeksField booking={booking} />}
    </Card>
  );
}
