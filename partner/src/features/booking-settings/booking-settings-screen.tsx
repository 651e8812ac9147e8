import { INCLUDED_GUEST_COUNT } from '@chef-hire/core/bookings/estimate';
import { MAX_HOURS } from '@chef-hire/core/bookings/schemas';
import { bookingSettingsSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { formatDuration, useNow } from '@chef-hire/kit/format';
import {
  FormChipGroup,
  FormScreen,
  FormStepper,
  FormSwitch,
  useAppForm,
} from '@chef-hire/kit/forms';
import { Card, Section } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { DistanceField } from '../forms/distance-field';
import { MoneyField } from '../forms/money-field';
import { WeeklyHoursField } from '../hours/weekly-hours-field';
import { saveBookingSettings, type BookingSettings } from '../kitchen/kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from '../kitchen/kitchen-setting';
import { DaysOffSection } from './days-off-section';

const TRAVEL_BUFFER_OPTIONS = [0, 30, 60, 90, 120, 180, 240].map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? 'None' : formatDuration(minutes),
}));

interface SectionProps {
  control: Control<BookingSettings>;
}

function PriceSection({ control }: SectionProps): ReactNode {
  return (
    <Section title="Price" description="A change applies to new bookings only.">
      <MoneyField control={control} name="hourlyRate" label="Hourly rate" />
      <FormStepper
        control={control}
        name="minHours"
        label="Minimum hours"
        hint="A shorter visit is billed for this many."
        min={1}
        max={MAX_HOURS}
      />
      <MoneyField
        control={control}
        name="guestFee"
        label="Guest fee"
        hint={`For each guest beyond ${INCLUDED_GUEST_COUNT}, at each visit.`}
      />
      <FormSwitch
        control={control}
        name="includesIngredients"
        label="Ingredients included"
        hint="When this is off, the customer buys them."
      />
    </Section>
  );
}

function TravelSection({ control }: SectionProps): ReactNode {
  return (
    <Section title="Travel">
      <DistanceField
        control={control}
        name="travelLimitMeters"
        label="Travel limit"
        placeholder="No limit"
        hint="In a straight line. Leave it empty to go anywhere in your regions."
      />
      <FormChipGroup
        control={control}
        name="travelBufferMinutes"
        label="Travel time after a visit"
        hint="Nobody can book you during it."
        options={TRAVEL_BUFFER_OPTIONS}
      />
    </Section>
  );
}

function BookingSettingsForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const today = getLocalDate(useNow(), kitchen.timeZone);
  const form = useAppForm({
    schema: bookingSettingsSchema,
    defaultValues: {
      offersBooking: kitchen.offersBooking,
      hourlyRate: kitchen.hourlyRate,
      minHours: kitchen.minHours,
      guestFee: kitchen.guestFee,
      includesIngredients: kitchen.includesIngredients,
      bookingHours: kitchen.bookingHours,
      daysOff: kitchen.daysOff.filter((date) => date >= today),
      travelLimitMeters: kitchen.travelLimitMeters,
      travelBufferMinutes: kitchen.travelBufferMinutes,
    },
    onSubmit: (settings) => saveBookingSettings(settings).then(returnToKitchen),
  });
  const { control } = form;

  return (
    <FormScreen {...screenProps} form={form}>
      <Card>
        <FormSwitch
          control={control}
          name="offersBooking"
          label="Take bookings"
          hint="Customers can ask you to cook at their place."
        />
      </Card>
      <PriceSection control={control} />
      <Section title="Booking hours">
        <WeeklyHoursField
          control={control}
          name="bookingHours"
          label="Booking hours"
          isLabelHidden
          hint="A visit and your travel time after it must both fit."
        />
      </Section>
      <TravelSection control={control} />
      <DaysOffSection control={control} today={today} />
    </FormScreen>
  );
}

export function BookingSettingsScreen(): ReactNode {
  return <KitchenSetting title="Bookings and days off" form={BookingSettingsForm} />;
}
