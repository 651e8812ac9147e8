import { estimateBooking } from '@chef-hire/core/bookings/estimate';
import { OCCASION_LABELS, occasionSchema, type Occasion } from '@chef-hire/core/bookings/schemas';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { dateSchema } from '@chef-hire/core/common/scalars';
import { QueryScreen, useHasHydrated, useMe, useMoneyFormatter } from '@chef-hire/kit/data';
import { useNow } from '@chef-hire/kit/format';
import { FormTextField, SubmitButton } from '@chef-hire/kit/forms';
import { ChipGroup, createOptions, EmptyState, Screen } from '@chef-hire/kit/ui';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { AddressPicker } from '../addresses/address-picker';
import { useAddresses } from '../addresses/address-queries';
import { DietaryNoteCard } from '../cart/dietary-note-card';
import { useIsRouteDraftPaid } from '../checkout/paid-drafts';
import { useChef } from '../chef-profile/chef-queries';
import { openDiscover } from '../discover/open-discover';
import type { BookingFormInputs } from './booking-defaults';
import { useAvailability } from './booking-queries';
import { useBookingStore } from './booking-store';
import { EstimateSection } from './estimate-section';
import { SizeSection } from './size-section';
import { StartSection } from './start-section';
import { useBookingField, useBookingForm, type BookingForm } from './use-booking-form';

const TITLE = 'Book this chef';

/** The short label keeps the four chips on one line of most phones. */
const OCCASION_OPTIONS = createOptions(occasionSchema.options, {
  ...OCCASION_LABELS,
  dinner: 'Dinner',
});

function OccasionField({ booking: { form, values } }: { booking: BookingForm }): ReactNode {
  function selectOccasion(occasion: Occasion): void {
    form.setValue('occasion', occasion);
    if (occasion !== 'meal_prep') form.resetField('repeatWeeks', { defaultValue: 1 });
  }

  return (
    <ChipGroup
      label="Occasion"
      isLabelHidden
      options={OCCASION_OPTIONS}
      value={values.occasion}
      onChange={selectOccasion}
    />
  );
}

function BookingRequestForm(inputs: BookingFormInputs): ReactNode {
  const { chef, calendar, now } = inputs;
  const formatAmount = useMoneyFormatter();
  const booking = useBookingForm(inputs);
  const { form, values, problems } = booking;
  const venueProps = useBookingField(booking, 'addressId');
  const dietaryNoteProps = useBookingField(booking, 'dietaryNote');

  return (
    <Screen
      title={TITLE}
      subtitle={chef.displayName}
      backHref={`/chefs/${chef.id}`}
      footer={
        <SubmitButton
          form={form}
          label="Go to checkout"
          detail={formatAmount(estimateBooking(chef, values).total)}
          disabledReason={problems[0]?.message}
        />
      }
    >
      <OccasionField booking={booking} />
      <StartSection booking={booking} calendar={calendar} now={now} />
      <SizeSection booking={booking} chef={chef} />
      <AddressPicker {...venueProps} />
      <DietaryNoteCard {...dietaryNoteProps} />
      <FormTextField
        control={form.control}
        name="menuWish"
        label="Menu wish (optional)"
        placeholder="Dishes you love, a theme, or leave it to the chef"
        multiline
      />
      <EstimateSection booking={booking} chef={chef} now={now} />
    </Screen>
  );
}

/** Mounts the form once all its inputs have loaded, because it reads its default values only once. */
function BookingRequestLoader({ chef }: { chef: ChefProfile }): ReactNode {
  const availabilityQuery = useAvailability(chef.id);
  const addressesQuery = useAddresses();
  const profile = useMe().data;
  const { date } = useLocalSearchParams();
  const now = useNow();
  const hasHydrated = useHasHydrated(useBookingStore);
  if (!profile || !hasHydrated) return null;

  return (
    <QueryScreen query={addressesQuery} title={TITLE}>
      {(addresses) => (
        <QueryScreen query={availabilityQuery} title={TITLE}>
          {(availability) => (
            <BookingRequestForm
              chef={chef}
              calendar={availability}
              addresses={addresses.items}
              profile={profile}
              requestedDate={dateSchema.safeParse(date).data}
              now={now}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

export function BookingRequestScreen(): ReactNode {
  const { chefId } = useLocalSearchParams<{ chefId: string }>();
  const chefQuery = useChef(chefId);
  const isPaid = useIsRouteDraftPaid();
  if (isPaid) return <Redirect href="/orders" />;

  return (
    <QueryScreen query={chefQuery} title={TITLE}>
      {(chef) =>
        chef.offersBooking ? (
          <BookingRequestLoader chef={chef} />
        ) : (
          <Screen title={TITLE} backHref={`/chefs/${chef.id}`}>
            <EmptyState
              icon={CalendarOff}
              title="This chef doesn't take bookings"
              action={{ label: 'Find another chef', onPress: openDiscover }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
