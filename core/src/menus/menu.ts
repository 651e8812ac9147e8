import * as z from 'zod';
import { dateSchema } from '../common/scalars';
import { allergenSchema, mealTagSchema } from '../diet/vocabulary';

const menuMealSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    description: z.string(),
    price: z.int(),
    dietaryTags: z.array(mealTagSchema),
    containsAllergens: z.array(allergenSchema),
    mayContainAllergens: z.array(allergenSchema),
    prepMinutes: z.int(),
    photoId: z.string().nullable(),
    available: z.boolean().describe('False when the chef has marked the meal sold out'),
    portionsLeft: z.int().nullable().describe('On serviceDate. Null when there is no daily limit'),
  })
  .meta({ id: 'MenuMeal' });
export type MenuMeal = z.infer<typeof menuMealSchema>;

const menuCategorySchema = z.object({
  id: z.string(),
  name: z.string(),
  meals: z.array(menuMealSchema),
});

/** What customers see: no empty category, and no meal whose allergens are undeclared. */
export const menuSchema = z
  .object({ serviceDate: dateSchema, categories: z.array(menuCategorySchema) })
  .meta({ id: 'Menu' });
export type Menu = z.infer<typeof menuSchema>;

export const menuQuerySchema = z.object({
  serviceDate: dateSchema
    .optional()
    .describe('Defaults to the day of the current or next opening period'),
});

const kitchenMealSchema = menuMealSchema
  .extend({
    containsAllergens: z.array(allergenSchema).nullable().describe('Null until the chef answers'),
    dailyPortions: z.int().nullable(),
  })
  .meta({ id: 'KitchenMeal' });
export type KitchenMeal = z.infer<typeof kitchenMealSchema>;

const kitchenCategorySchema = menuCategorySchema.extend({ meals: z.array(kitchenMealSchema) });
export type KitchenCategory = z.infer<typeof kitchenCategorySchema>;

/** What the chef edits. */
export const kitchenMenuSchema = menuSchema
  .extend({ categories: z.array(kitchenCategorySchema) })
  .meta({ id: 'KitchenMenu' });
export type KitchenMenu = z.infer<typeof kitchenMenuSchema>;
