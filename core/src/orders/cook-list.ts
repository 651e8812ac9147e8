import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/scalars';
import { allergenSchema } from '../diet/vocabulary';

const cookListLineSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  shortCode: z.string(),
  isAccepted: z.boolean(),
  readyAt: instantSchema.describe('When the order must leave the kitchen to meet its ETA'),
  quantity: z.int(),
  note: z.string(),
  dietaryNote: z.string(),
  allergens: z.array(allergenSchema).describe("The customer's"),
  allergies: z.string(),
});
export type CookListLine = z.infer<typeof cookListLineSchema>;

const cookListMealSchema = z.object({
  mealId: idSchema,
  name: z.string(),
  quantity: z.int().describe('The sum over lines'),
  lines: z.array(cookListLineSchema).describe('Earliest first'),
});
export type CookListMeal = z.infer<typeof cookListMealSchema>;

export const cookListSchema = z
  .object({
    today: dateSchema.describe('Hours past midnight belong to the evening before'),
    timeZone: z.string(),
    days: z
      .array(z.object({ date: dateSchema, meals: z.array(cookListMealSchema) }))
      .describe('Only the days with something left to cook, earliest first'),
  })
  .meta({ id: 'CookList' });
export type CookList = z.infer<typeof cookListSchema>;
