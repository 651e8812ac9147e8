import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createMultilineSchema } from '../common/text';

/** What the drafts of an order and of a booking have in common. */
export const draftBaseSchema = z.object({
  chefId: idSchema,
  addressId: z.uuid('Add an address with its street and number.'),
  dietaryNote: createMultilineSchema(2000).default(''),
});

/** Why a draft cannot be paid. */
export const draftProblemSchema = z.object({
  code: z.string(),
  field: z.string(),
  message: z.string(),
});
export type DraftProblem = z.infer<typeof draftProblemSchema>;
