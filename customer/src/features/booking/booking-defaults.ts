import type { Profile } from '@chef-hire/core/accounts/profile';
import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { findFirstFreeDate, hasFreeSlot } from '@chef-hire/core/bookings/availability';
import type { BookingCalendar, BookingDraft } from '@chef-hire/core/bookings/schemas';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { addDays, getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { createDietaryNote } from '@chef-hire/core/orders/dietary-note';
import type { BookingRequest } from './booking-store';

const DEFAULT_GUEST_COUNT = 2;

/** The form has no start time until the customer chooses one. */
export type BookingFormValues = Omit<BookingDraft, 'startMinute'> & { startMinute?: number };

export interface BookingFormInputs {
  chef: ChefProfile;
  calendar: BookingCalendar;
  /** The default address comes first. */
  addresses: SavedAddress[];
  profile: Profile;
  /** The route's `date` parameter, which Discover's date filter and the form's date picker set. */
  requestedDate: string | undefined;
  /** On the server's clock. */
  now: Date;
}

function getDefaultDate(
  { chef, calendar, now }: BookingFormInputs,
  preferredDate: string | undefined,
  timeZone: string,
): string {
  const day = { timeZone, billedHours: chef.minHours };
  if (preferredDate && hasFreeSlot(calendar, { ...day, date: preferredDate }, now)) {
    return preferredDate;
  }
  // Most of tomorrow's times can be too soon, which would open the form on a day of refusals.
  const dayAfterTomorrow = addDays(getLocalDate(now, timeZone), 2);
  return findFirstFreeDate(calendar, { ...day, date: dayAfterTomorrow }, now) ?? dayAfterTomorrow;
}

/** `savedValues` are restored, except for a deleted address and a date that is no longer free. */
export function createDefaultValues(
  inputs: BookingFormInputs,
  savedValues: BookingRequest['values'] = {},
): BookingFormValues {
  const { chef, addresses, profile, requestedDate } = inputs;
  const venue = addresses.find(({ id }) => id === savedValues.addressId) ?? addresses[0];
  const { timeZone } = venue ?? chef;
  return {
    chefId: chef.id,
    occasion: 'dinner',
    hours: chef.minHours,
    guests: DEFAULT_GUEST_COUNT,
    repeatWeeks: 1,
    menuWish: '',
    ...savedValues,
    addressId: venue?.id ?? '',
    startDate: getDefaultDate(inputs, requestedDate ?? savedValues.startDate, timeZone),
    dietaryNote: savedValues.dietaryNote ?? createDietaryNote(profile),
  };
}
