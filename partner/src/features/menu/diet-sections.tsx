import {
  ALLERGEN_LABELS,
  ALLERGENS,
  CONTENT_TAGS,
  DIETS,
  MEAL_TAG_LABELS,
  type MealTag,
} from '@chef-hire/core/diet/vocabulary';
import type { MealInput } from '@chef-hire/core/menus/menu-inputs';
import { FormMultiChipGroup } from '@chef-hire/kit/forms';
import { Checkbox, createOptions, MultiChipGroup, Section } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

const ALLERGEN_OPTIONS = createOptions(ALLERGENS, ALLERGEN_LABELS);

/** Clearing the last chip leaves the question unanswered: "none" must be chosen explicitly. */
export function AllergenSection({ control }: { control: Control<MealInput> }): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'containsAllergens',
    rules: { deps: 'dietaryTags' },
  });
  const containedAllergens = field.value ?? [];
  return (
    <Section
      title="Allergens"
      description="Customers with allergies rely on this. Count every ingredient, sauce and oil."
    >
      <MultiChipGroup
        label="Contains"
        options={ALLERGEN_OPTIONS}
        value={containedAllergens}
        onChange={(allergens) => field.onChange(allergens.length > 0 ? allergens : null)}
      />
      {containedAllergens.length === 0 && (
        <Checkbox
          label="None of these"
          value={field.value !== null}
          error={fieldState.error?.message}
          onChange={(isChecked) => field.onChange(isChecked ? [] : null)}
        />
      )}
      <FormMultiChipGroup
        control={control}
        name="mayContainAllergens"
        label="May contain"
        hint="Traces from shared pans, oil or surfaces."
        options={ALLERGEN_OPTIONS.filter(({ value }) => !containedAllergens.includes(value))}
      />
    </Section>
  );
}

export function TagSection({ control }: { control: Control<MealInput> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'dietaryTags' });
  return (
    <Section title="Diet">
      <MultiChipGroup
        label="Suits"
        options={createOptions<MealTag>(DIETS, MEAL_TAG_LABELS)}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <MultiChipGroup
        label="What's in it"
        options={createOptions<MealTag>(CONTENT_TAGS, MEAL_TAG_LABELS)}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}
