import * as z from 'zod';
import { bookingDetailsSchema } from '../bookings/schemas';
import { pageQuerySchema } from '../common/pagination';
import { idSchema, instantSchema } from '../common/scalars';
import { allergenSchema } from '../diet/vocabulary';
import { orderDetailsSchema } from '../orders/schemas';
import { postalAddressSchema } from '../places/address';
import { allowedMoveSchema } from './moves';
import { actorSchema, engagementKindSchema, roleSchema, statusSchema } from './statuses';

const engagementBaseSchema = z.object({
  id: idSchema,
  kind: engagementKindSchema,
  shortCode: z.string(),
  status: statusSchema,
  total: z.int(),
  currency: z.string(),
  chef: z.object({ id: idSchema, displayName: z.string(), portraitPhotoId: idSchema.nullable() }),
});

const paymentSchema = z.object({
  state: z
    .enum(['pending', 'held', 'captured', 'released'])
    .describe('released: the hold was let go and no money was taken'),
  cardBrand: z.string().describe('Empty for a chef or courier'),
  cardLastDigits: z.string().describe('Empty for a chef or courier'),
});

const refundSchema = z.object({
  id: idSchema,
  amount: z.int(),
  reason: z.string(),
  createdAt: instantSchema,
});

const dietaryRequirementsSchema = z.object({
  note: z.string(),
  allergens: z.array(allergenSchema),
  allergies: z.string(),
  confirmedAt: instantSchema.nullable().describe('When the chef confirmed the allergies'),
});

export const engagementSchema = engagementBaseSchema
  .extend({
    viewerRole: roleSchema,
    sequence: z.int().describe('The sequence of the latest status event'),
    revision: z.int().describe('Send it with the payment, as proof of what the customer saw'),
    deadlineAt: instantSchema
      .nullable()
      .describe('When the request is declined unless the chef answers'),
    allowedMoves: z.array(allowedMoveSchema),
    timeline: z.array(
      z.object({
        sequence: z.int(),
        status: statusSchema,
        actor: actorSchema,
        reason: z.string(),
        at: instantSchema,
      }),
    ),
    customer: z.object({
      firstName: z.string(),
      ratingAvg: z.number().nullable(),
      area: z.string(),
    }),
    address: postalAddressSchema
      .nullable()
      .describe('A chef or courier gets it from acceptance until a day after the end'),
    dietary: dietaryRequirementsSchema.nullable().describe('Null for a courier'),
    priceLines: z
      .array(z.object({ label: z.string(), amount: z.int() }))
      .describe('They add up to total'),
    payment: paymentSchema.nullable(),
    refunds: z.array(refundSchema),
    refundTotal: z.int(),
    isRefundPending: z
      .boolean()
      .describe('True until the provider has returned all of refundTotal'),
    order: orderDetailsSchema.nullable(),
    booking: bookingDetailsSchema.nullable(),
  })
  .meta({ id: 'Engagement' });
export type Engagement = z.infer<typeof engagementSchema>;

export const engagementSummarySchema = engagementBaseSchema
  .extend({
    description: z.string().describe('The meals, or the occasion and guests'),
    paidAt: instantSchema,
    scheduledAt: instantSchema
      .nullable()
      .describe("An order's ETA, or a booking's next or last visit"),
    timeZone: z.string().nullable().describe("The zone of the engagement's address"),
    isReviewable: z.boolean().describe('Delivered or completed'),
    reviewStars: z.int().nullable().describe("The viewer's own review"),
  })
  .meta({ id: 'EngagementSummary' });
export type EngagementSummary = z.infer<typeof engagementSummarySchema>;

export const engagementListQuerySchema = pageQuerySchema.extend({
  role: roleSchema.extract(['customer', 'chef']).default('customer'),
  state: z.enum(['active', 'past']),
});
export type EngagementListQuery = z.infer<typeof engagementListQuerySchema>;
