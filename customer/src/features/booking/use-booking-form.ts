import type { Profile } from '@chef-hire/core/accounts/profile';
import { listSeriesProblems, listVenueProblems } from '@chef-hire/core/bookings/booking-problems';
import { getBilledHours } from '@chef-hire/core/bookings/estimate';
import {
  bookingDraftSchema,
  type BookingDraft,
  type BookingDraftInput,
} from '@chef-hire/core/bookings/schemas';
import type { DraftProblem } from '@chef-hire/core/engagements/draft';
import { createDietaryNote } from '@chef-hire/core/orders/dietary-note';
import { createId } from '@chef-hire/kit/data';
import { useAppForm, useFieldProps, type AppForm } from '@chef-hire/kit/forms';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { setRouteDraftId } from '../checkout/paid-drafts';
import {
  createDefaultValues,
  type BookingFormInputs,
  type BookingFormValues,
} from './booking-defaults';
import { saveBookingDraft } from './booking-queries';
import { findBookingRequest, saveBookingRequest } from './booking-store';

export interface BookingForm {
  form: AppForm<BookingDraftInput, BookingDraft>;
  values: BookingFormValues;
  /** The venue's zone, or the chef's until there is a venue. */
  timeZone: string;
  billedHours: number;
  /** What the server would refuse, by the same rules. */
  problems: DraftProblem[];
}

/** Saves each edit on the device. An unedited dietary note is left out, so that it follows the profile. */
function useAutosave({ subscribe }: BookingForm['form'], draftId: string, profile: Profile): void {
  const prefilledNote = createDietaryNote(profile);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const dietaryNote = values.dietaryNote === prefilledNote ? undefined : values.dietaryNote;
          saveBookingRequest({
            chefId: values.chefId,
            draftId,
            values: { ...values, dietaryNote },
          });
        },
      }),
    [subscribe, draftId, prefilledNote],
  );
}

export function useBookingForm(inputs: BookingFormInputs): BookingForm {
  const { chef, calendar, addresses, profile, now } = inputs;
  const savedRequest = findBookingRequest(chef.id);
  const [draftId] = useState(() => savedRequest?.draftId ?? createId());
  const [defaultValues] = useState(() => createDefaultValues(inputs, savedRequest?.values));
  const form = useAppForm({
    schema: bookingDraftSchema,
    defaultValues,
    async onSubmit(draft) {
      setRouteDraftId(draftId);
      await saveBookingDraft(draftId, draft);
      router.push(`/checkout/${draftId}`);
    },
  });
  useAutosave(form, draftId, profile);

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

interface BookingFieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** Binds a control to a field. Its error has a line for each of the field's problems, or else is the form's. */
export function useBookingField<Name extends keyof BookingFormValues>(
  { form, values, problems }: BookingForm,
  name: Name,
): BookingFieldProps<BookingFormValues[Name]> {
  const { error, onChange } = useFieldProps({ control: form.control, name });
  const messages = problems.filter(({ field }) => field === name).map(({ message }) => message);
  return {
    value: values[name],
    error: messages.length > 0 ? messages.join('\n') : error,
    onChange,
  };
}
