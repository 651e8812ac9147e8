import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { publicReviewSchema } from '../reviews/schemas';
import { actionInputSchema } from './actions';

export const reviewCaseSchema = z
  .object({
    review: publicReviewSchema,
    isHidden: z.boolean(),
    engagementId: idSchema,
    chefName: z.string(),
    openReports: z.array(
      z.object({
        id: idSchema,
        reason: z.string(),
        isFromChef: z.boolean(),
        createdAt: instantSchema,
      }),
    ),
  })
  .meta({ id: 'ReviewCase' });
export type ReviewCase = z.infer<typeof reviewCaseSchema>;

export const reviewDecisionInputSchema = actionInputSchema.extend({
  decision: z.enum(['hide', 'keep']),
});
export type ReviewDecisionInput = z.infer<typeof reviewDecisionInputSchema>;
