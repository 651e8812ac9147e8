import type { KitchenCategory, KitchenMeal } from '@chef-hire/core/menus/menu';
import { mealInputSchema, type MealInput } from '@chef-hire/core/menus/menu-inputs';
import { QueryScreen } from '@chef-hire/kit/data';
import {
  FormNumberField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useAppForm,
} from '@chef-hire/kit/forms';
import { FormPhotoField } from '@chef-hire/kit/photos';
import { NotFoundScreen } from '@chef-hire/kit/shell';
import { navigateBack, Row, Section, Stack } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { MoneyField } from '../forms/money-field';
import { useFreshQuery } from '../forms/use-fresh-query';
import { CategoryField } from './category-field';
import { DeleteMealButton } from './delete-meal-button';
import { AllergenSection, TagSection } from './diet-sections';
import { saveMeal, useMenu } from './menu-queries';

const NEW_MEAL: Omit<MealInput, 'categoryId' | 'price'> = {
  name: '',
  description: '',
  photoId: null,
  dietaryTags: [],
  containsAllergens: null,
  mayContainAllergens: [],
  prepMinutes: 30,
  dailyPortions: null,
  available: true,
};

function DetailFields({ control }: { control: Control<MealInput> }): ReactNode {
  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoComplete="off" />
      <Row gap={12} align="flex-start">
        <Stack grow>
          <MoneyField control={control} name="price" label="Price" />
        </Stack>
        <Stack grow>
          <FormNumberField
            control={control}
            name="prepMinutes"
            label="Prep time"
            unit="min"
            inputMode="numeric"
          />
        </Stack>
      </Row>
      <FormTextField control={control} name="description" label="Description" multiline />
    </>
  );
}

function AvailabilitySection({ control }: { control: Control<MealInput> }): ReactNode {
  return (
    <Section title="Availability">
      <FormNumberField
        control={control}
        name="dailyPortions"
        label="Portions per day"
        placeholder="No limit"
        hint="It sells out by itself, and is back the next day."
        inputMode="numeric"
      />
      <FormSwitch control={control} name="available" label="On sale" />
    </Section>
  );
}

interface MealFormProps {
  categories: KitchenCategory[];
  categoryId: string | undefined;
  /** Undefined for a new meal. */
  meal?: KitchenMeal;
}

function MealForm({ categories, categoryId, meal }: MealFormProps): ReactNode {
  const form = useAppForm({
    schema: mealInputSchema,
    defaultValues: { ...(meal ?? NEW_MEAL), price: meal?.price, categoryId },
    onSubmit: (input) => saveMeal(meal?.id, input).then(() => navigateBack('/menu')),
  });
  return (
    <FormScreen
      title={meal ? 'Edit meal' : 'New meal'}
      backHref="/menu"
      form={form}
      submitLabel="Save meal"
    >
      <DetailFields control={form.control} />
      <CategoryField control={form.control} categories={categories} />
      <FormPhotoField form={form} name="photoId" label="Photo" />
      <AllergenSection control={form.control} />
      <TagSection control={form.control} />
      <AvailabilitySection control={form.control} />
      {meal && <DeleteMealButton meal={meal} />}
    </FormScreen>
  );
}

export function NewMealScreen(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <QueryScreen query={useMenu()} title="New meal" backHref="/menu">
      {({ categories }) => (
        <MealForm categories={categories} categoryId={categoryId ?? categories[0]?.id} />
      )}
    </QueryScreen>
  );
}

export function EditMealScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isEditedMeal = (meal: KitchenMeal): boolean => meal.id === id;
  return (
    <QueryScreen query={useFreshQuery(useMenu())} title="Edit meal" backHref="/menu">
      {({ categories }) => {
        const category = categories.find(({ meals }) => meals.some(isEditedMeal));
        if (!category) return <NotFoundScreen />;
        return (
          <MealForm
            categories={categories}
            categoryId={category.id}
            meal={category.meals.find(isEditedMeal)}
          />
        );
      }}
    </QueryScreen>
  );
}
