import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createMultilineSchema, createSingleLineSchema } from '../common/text';
import { createUniqueListSchema } from '../common/unique-list';
import { ALLERGENS, allergenSchema, mealTagSchema } from '../diet/vocabulary';
import { amountSchema } from '../money/amounts';
import { findTagContradiction } from './tag-contradictions';

export const MAX_CATEGORY_COUNT = 40;
export const MAX_MEAL_COUNT = 500;

export const ALLERGENS_UNDECLARED_MESSAGE =
  'Say which allergens this meal contains, or choose "None of these", before it goes on sale.';

const allergenListSchema = createUniqueListSchema(allergenSchema, ALLERGENS.length);

export const categoryInputSchema = z.object({
  name: createSingleLineSchema(40).min(1, 'Enter a name, such as Mains.'),
});

export const mealInputSchema = z
  .object({
    categoryId: z.uuid('Choose a category.').toLowerCase(),
    name: createSingleLineSchema(80).min(1, "Enter the meal's name."),
    description: createMultilineSchema(500),
    price: amountSchema.min(1, 'Enter a price above zero.'),
    photoId: idSchema.nullable(),
    dietaryTags: createUniqueListSchema(mealTagSchema, mealTagSchema.options.length),
    containsAllergens: allergenListSchema
      .nullable()
      .describe('Null is no answer. An empty list is the answer "none of these"'),
    mayContainAllergens: allergenListSchema,
    prepMinutes: z.int('Enter from 1 to 480 minutes.').min(1).max(480),
    dailyPortions: z
      .int('Enter from 1 to 1,000 portions, or leave this empty.')
      .min(1)
      .max(1000)
      .nullable(),
    available: z.boolean(),
  })
  .overwrite((meal) => ({
    ...meal,
    mayContainAllergens: meal.mayContainAllergens.filter(
      (allergen) => !meal.containsAllergens?.includes(allergen),
    ),
  }))
  .refine((meal) => !meal.available || meal.containsAllergens !== null, {
    path: ['containsAllergens'],
    error: ALLERGENS_UNDECLARED_MESSAGE,
  })
  .superRefine((meal, context) => {
    const message = findTagContradiction({
      dietaryTags: meal.dietaryTags,
      containsAllergens: meal.containsAllergens ?? [],
    });
    if (message) context.addIssue({ code: 'custom', path: ['dietaryTags'], message });
  });
export type MealInput = z.infer<typeof mealInputSchema>;

export const mealAvailabilitySchema = z.object({ available: z.boolean() });

export const sortOrderSchema = z.object({
  ids: createUniqueListSchema(idSchema, MAX_MEAL_COUNT).describe('Every item, in its new order'),
});

export const createdItemSchema = z.object({ id: idSchema });
