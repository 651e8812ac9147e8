import { kitchenProfileSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { DIETS, MEAL_TAG_LABELS } from '@chef-hire/core/diet/vocabulary';
import { FormMultiChipGroup, FormScreen, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { createOptions } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { saveProfile } from './kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from './kitchen-setting';

/** The list is typed in one field, so an item's error is reported on that field. */
const specialtiesTextSchema = z.string().transform((text, context) => {
  const specialties = text.split(/[,;，、]/).filter((specialty) => specialty.trim() !== '');
  const { error } = kitchenProfileSchema.shape.specialties.safeParse(specialties);
  for (const issue of error?.issues ?? []) context.addIssue(issue.message);
  return specialties;
});

const profileFormSchema = kitchenProfileSchema.extend({ specialties: specialtiesTextSchema });

function ProfileForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const { displayName, bio, specialties, dietaryTags } = kitchen;
  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: { displayName, bio, specialties: specialties.join(', '), dietaryTags },
    onSubmit: (profile) => saveProfile(profile).then(returnToKitchen),
  });
  return (
    <FormScreen {...screenProps} form={form}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Kitchen name"
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        hint="Where your cooking comes from, and what you love to make."
        multiline
      />
      <FormTextField
        control={form.control}
        name="specialties"
        label="Specialties"
        hint="Separate them with commas: Sichuan, Noodles, Family style."
        autoCapitalize="words"
      />
      <FormMultiChipGroup
        control={form.control}
        name="dietaryTags"
        label="Diets you cook for"
        options={createOptions(DIETS, MEAL_TAG_LABELS)}
      />
    </FormScreen>
  );
}

export function ProfileScreen(): ReactNode {
  return <KitchenSetting title="Profile" form={ProfileForm} />;
}
