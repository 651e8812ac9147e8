import { profileInputSchema, type ProfileInput } from '@chef-hire/core/accounts/profile';
import {
  ALLERGEN_LABELS,
  ALLERGENS,
  DIETS,
  MEAL_TAG_LABELS,
} from '@chef-hire/core/diet/vocabulary';
import type { Me } from '@chef-hire/kit/data';
import { FormMultiChipGroup, FormTextField, useAppForm, type AppForm } from '@chef-hire/kit/forms';
import { createOptions, Section } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { saveProfile } from './profile-queries';

const DIET_OPTIONS = createOptions(DIETS, MEAL_TAG_LABELS);
const ALLERGEN_OPTIONS = createOptions(ALLERGENS, ALLERGEN_LABELS);

export function useProfileForm(
  { name, phone, dietaryTags, allergens, allergies, preferences }: Me,
  onSaved: (profile: ProfileInput) => void,
): AppForm<ProfileInput> {
  return useAppForm({
    schema: profileInputSchema,
    defaultValues: { name, phone, dietaryTags, allergens, allergies, preferences },
    async onSubmit(profile) {
      await saveProfile(profile);
      onSaved(profile);
    },
  });
}

export function ProfileFields({ form: { control } }: { form: AppForm<ProfileInput> }): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Chefs see your first name."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="Never shown to chefs. It doesn't change how you sign in."
        inputMode="tel"
        autoComplete="tel"
      />
      <Section title="Diet" description="We point out meals that don't fit.">
        <FormMultiChipGroup
          control={control}
          name="dietaryTags"
          label="Diet"
          isLabelHidden
          options={DIET_OPTIONS}
        />
        <FormTextField
          control={control}
          name="preferences"
          label="Preferences (optional)"
          placeholder="Mild spice, no cilantro"
          multiline
        />
      </Section>
      <Section
        title="Allergies"
        description="We match these against what each chef declares, and your chef confirms them before cooking."
      >
        <FormMultiChipGroup
          control={control}
          name="allergens"
          label="Allergies"
          isLabelHidden
          options={ALLERGEN_OPTIONS}
        />
        <FormTextField
          control={control}
          name="allergies"
          label="Other allergies (optional)"
          hint="Your chef reads this, but we can't match it against meals."
          multiline
        />
      </Section>
    </>
  );
}
