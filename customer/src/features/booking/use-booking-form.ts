import type { Profile } from '@chef-hire/core/accounts/profile';
import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { findFirstFreeDate, hasFreeSlot } from '@chef-hire/core/bookings/availability';
import { listSeriesProblems, listVenueProblems } from '@chef-hire/core/bookings/booking-problems';
import { getBilledHours } from '@chef-hire/core/bookings/estimate';
import {
  bookingDraftSchema,
  type BookingCalendar,
  type BookingDraft,
  type BookingDraftInput,
} from '@chef-hire/core/bookings/schemas';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import type { DraftProblem } from '@chef-hire/core/engagements/draft';
import { addDays, getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { createDietaryNote } from '@chef-hire/core/orders/dietary-note';
import { createId } from '@chef-hire/kit/data';
import { useAppForm, type AppForm } from '@chef-hire/kit/forms';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { saveBookingDraft } from './booking-queries';

const DEFAULT_GUEST_COUNT = 2;

/** The form has no start time until the customer chooses one. */
type BookingFormValues = Omit<BookingDraft, 'startMinute'> & { startMinute?: number };

export interface BookingFormInputs {
  chef: ChefProfile;
  calendar: BookingCalendar;
  /** The default address comes first. */
  addresses: SavedAddress[];
  profile: Profile;
  /** The date that the customer searched for in Discover. */
  requestedDate: string | undefined;
  /** On the server's clock. */
  now: Date;
}

export interface BookingForm {
  form: AppForm<BookingDraftInput, BookingDraft>;
  values: BookingFormValues;
  /** The venue's zone, or the chef's until there is a venue. */
  timeZone: string;
  billedHours: number;
  /** What the server would refuse, by the same rules. */
  problems: DraftProblem[];
}

function getDefaultDate(inputs: BookingFormInputs, timeZone: string): string {
  const { chef, calendar, requestedDate, now } = inputs;
  const day = { timeZone, billedHours: chef.minHours };
  if (requestedDate && hasFreeSlot(calendar, { ...day, date: requestedDate }, now)) {
    return requestedDate;
  }
  // Most of tomorrow's times can be too soon, which would open the form on a day of refusals.
  const dayAfterTomorrow = addDays(getLocalDate(now, timeZone), 2);
  return findFirstFreeDate(calendar, { ...day, date: dayAfterTomorrow }, now) ?? dayAfterTomorrow;
}

function createDefaultValues(inputs: BookingFormInputs): BookingFormValues {
  const { chef, addresses, profile } = inputs;
  const [venue] = addresses;
  const { timeZone } = venue ?? chef;
  return {
    chefId: chef.id,
    addressId: venue?.id ?? '',
    occasion: 'dinner',
    startDate: getDefaultDate(inputs, timeZone),
    hours: chef.minHours,
    guests: DEFAULT_GUEST_COUNT,
    repeatWeeks: 1,
    dietaryNote: createDietaryNote(profile),
    menuWish: '',
  };
}

export function useBookingForm(inputs: BookingFormInputs): BookingForm {
  const { chef, calendar, addresses, now } = inputs;
  // One id for the life of the screen, so that returning from checkout edits the same draft.
  const [draftId] = useState(createId);
  const [defaultValues] = useState(() => createDefaultValues(inputs));
  const form = useAppForm({
    schema: bookingDraftSchema,
    defaultValues,
    async onSubmit(draft) {
      await saveBookingDraft(draftId, draft);
      router.push(`/checkout/${draftId}`);
    },
  });

  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { startDate, startMinute, repeatWeeks } = values;
  const venue = addresses.find(({ id }) => id === values.addressId);
  const { timeZone } = venue ?? chef;
  const billedHours = getBilledHours(chef, values.hours);

  const problems: DraftProblem[] = [];
  if (startMinute !== undefined) {
    const series = { startDate, startMinute, repeatWeeks, timeZone, billedHours };
    problems.push(...listSeriesProblems(calendar, series, now));
  }
  if (venue) {
    const serviceRegions = chef.serviceRegions.map(({ code }) => code);
    problems.push(...listVenueProblems({ ...chef, serviceRegions }, venue));
  }
  return { form, values, timeZone, billedHours, problems };
}

/** One line for each problem with `fieldName`, or undefined if it has none. */
export function formatProblems(problems: DraftProblem[], fieldName: string): string | undefined {
  const messages = problems
    .filter(({ field }) => field === fieldName)
    .map(({ message }) => message);
  return messages.length > 0 ? messages.join('\n') : undefined;
}
