import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { createMultilineSchema, createSingleLineSchema } from '../common/text';
import { createUniqueListSchema } from '../common/unique-list';
import { ALLERGENS, allergenSchema, DIETS, dietSchema } from '../diet/vocabulary';

export const profileInputSchema = z.object({
  name: createSingleLineSchema(80).min(1, 'Enter your name.'),
  /** The server checks the number, because the numbering plans are too large for the app bundles. */
  phone: createSingleLineSchema(40),
  dietaryTags: createUniqueListSchema(dietSchema, DIETS.length),
  allergens: createUniqueListSchema(allergenSchema, ALLERGENS.length),
  allergies: createMultilineSchema(300),
  preferences: createMultilineSchema(300),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = z
  .object({
    id: idSchema,
    authId: z.string().describe('The e-mail address or phone number that signs in'),
    name: z.string().describe('Empty until profile setup'),
    phone: z.string(),
    email: z.string().nullable(),
    dietaryTags: z.array(dietSchema),
    allergens: z.array(allergenSchema).describe('Matched against meals'),
    allergies: z.string().describe('Free text that is sent to the chef and never matched'),
    preferences: z.string(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    createdAt: instantSchema,
    roles: z.object({
      chefId: idSchema.nullable(),
      isAdmittedChef: z.boolean(),
      isCourier: z.boolean(),
      isOperator: z.boolean(),
    }),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;
