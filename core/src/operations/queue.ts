import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { engagementSchema } from '../engagements/schemas';

export const queueItemSchema = z
  .object({
    kind: z.enum(['allergic_reaction', 'problem', 'overdue', 'failed_payment', 'reported_review']),
    id: idSchema.describe('The id of the problem report, engagement or review'),
    detail: z
      .string()
      .describe('The text of the report or review, what is overdue, or why the payment failed'),
    waitingSince: instantSchema,
    chefName: z.string(),
    engagement: engagementSchema.pick({ id: true, kind: true, shortCode: true, status: true }),
  })
  .meta({ id: 'QueueItem' });
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queueCountsSchema = z.object({ itemCount: z.int(), waitingChefCount: z.int() });
export type QueueCounts = z.infer<typeof queueCountsSchema>;
