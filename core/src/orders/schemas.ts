import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';
import { allergenMatchSchema } from '../diet/allergen-matches';
import { allergenSchema } from '../diet/vocabulary';
import { draftBaseSchema, draftProblemSchema } from '../engagements/draft';
import { amountSchema } from '../money/amounts';
import { postalAddressSchema } from '../places/address';
import { pointSchema } from '../places/geometry';

const MAX_LINE_COUNT = 50;
export const MAX_QUANTITY = 99;
export const MAX_LINE_NOTE_LENGTH = 200;

const orderLineInputSchema = z.object({
  mealId: idSchema,
  quantity: z.int(`Choose 1 to ${MAX_QUANTITY} portions.`).min(1).max(MAX_QUANTITY),
  note: createSingleLineSchema(MAX_LINE_NOTE_LENGTH).default(''),
});
export type OrderLineInput = z.infer<typeof orderLineInputSchema>;

export const lineNoteSchema = orderLineInputSchema.pick({ note: true });

export const orderDraftSchema = draftBaseSchema.extend({
  lines: z
    .array(orderLineInputSchema)
    .min(1, 'Add a meal first.')
    .max(MAX_LINE_COUNT, `A cart holds at most ${MAX_LINE_COUNT} lines.`),
  tip: amountSchema.default(0),
  windowStartAt: instantSchema.nullable().default(null).describe('Null means as soon as possible'),
});
export type OrderDraft = z.infer<typeof orderDraftSchema>;

const orderFeesSchema = z.object({
  subtotal: z.int(),
  deliveryFee: z.int(),
  serviceFee: z.int(),
  tip: z.int(),
});

export const orderQuoteSchema = orderFeesSchema
  .extend({
    total: z.int(),
    problems: z.array(draftProblemSchema).describe('Empty when the cart can go to checkout'),
    asapMinutes: z
      .int()
      .nullable()
      .describe('Prep and travel time. Null when the kitchen cannot cook this cart now'),
    windowStarts: z
      .array(instantSchema)
      .describe('The half-hour windows in which this cart can arrive'),
  })
  .meta({ id: 'OrderQuote' });
export type OrderQuote = z.infer<typeof orderQuoteSchema>;

const orderLineSchema = z.object({
  id: idSchema,
  mealId: idSchema,
  name: z.string(),
  categoryName: z.string(),
  unitPrice: z.int(),
  quantity: z.int(),
  note: z.string(),
  containsAllergens: z.array(allergenSchema),
  mayContainAllergens: z.array(allergenSchema),
  allergenMatches: z.array(allergenMatchSchema).describe("Matches with the customer's allergies"),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderDetailsSchema = orderFeesSchema.extend({
  lines: z.array(orderLineSchema),
  windowStartAt: instantSchema.nullable(),
  etaAt: instantSchema.nullable(),
  prepMinutes: z.int(),
  travelMinutes: z.int(),
  delayMinutes: z.int(),
  courier: z.object({ id: idSchema, firstName: z.string() }).nullable(),
  courierPosition: pointSchema.nullable(),
  pickupAddress: postalAddressSchema.nullable().describe('Null for the customer'),
  canReportDelay: z.boolean(),
  canAssignCourier: z.boolean(),
  canSharePosition: z.boolean(),
});
export type OrderDetails = z.infer<typeof orderDetailsSchema>;

export const delaySchema = z.object({
  delayMinutes: z
    .int('Enter up to 240 minutes.')
    .min(0)
    .max(240)
    .describe('The whole delay, not an increment'),
});

export const courierAssignmentSchema = z.object({
  courierId: idSchema.nullable().describe('Null means that the chef delivers in person'),
});
