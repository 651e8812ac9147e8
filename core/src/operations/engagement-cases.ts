import * as z from 'zod';
import { pageQuerySchema } from '../common/pagination';
import { idSchema, instantSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';
import { engagementSchema, engagementSummarySchema } from '../engagements/schemas';
import { actionInputSchema } from './actions';
import { refundBasisSchema } from './refunds';
import { problemReportSchema } from './reports';

export const ENGAGEMENT_SEARCH_HINT =
  "Enter a short code, or the customer's full e-mail address or phone number.";

export const engagementSearchSchema = pageQuerySchema.extend({
  q: createSingleLineSchema(254).min(1, ENGAGEMENT_SEARCH_HINT),
});
export type EngagementSearch = z.infer<typeof engagementSearchSchema>;

export const engagementListingSchema = engagementSummarySchema
  .pick({
    id: true,
    kind: true,
    shortCode: true,
    status: true,
    description: true,
    total: true,
    currency: true,
    paidAt: true,
  })
  .extend({ chefName: z.string(), customerName: z.string() })
  .meta({ id: 'EngagementListing' });
export type EngagementListing = z.infer<typeof engagementListingSchema>;

/** An engagement, with what only an operator may see. */
export const engagementCaseSchema = z
  .object({
    engagement: engagementSchema,
    customer: z.object({
      name: z.string(),
      contacts: z.array(z.string()).describe('Empty once the account is deleted'),
    }),
    problems: z.array(problemReportSchema),
    refundBasis: refundBasisSchema,
    listedMealIds: z.array(idSchema).describe("The order's meals that are still on the menu"),
    settlementFailure: z
      .object({ reason: z.string(), attemptCount: z.int(), retryAt: instantSchema })
      .nullable(),
  })
  .meta({ id: 'EngagementCase' });
export type EngagementCase = z.infer<typeof engagementCaseSchema>;

export const mealWithdrawalSchema = actionInputSchema.extend({ mealId: idSchema });
export type MealWithdrawal = z.infer<typeof mealWithdrawalSchema>;
