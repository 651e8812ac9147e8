import * as z from 'zod';
import { pageQuerySchema } from '../common/pagination';
import { idSchema, instantSchema } from '../common/scalars';
import { reasonSchema } from '../engagements/moves';

/** Every operator action extends this schema, because the log records why it was taken. */
export const actionInputSchema = z.object({ reason: reasonSchema.min(1, 'Give a reason.') });
export type ActionInput = z.infer<typeof actionInputSchema>;

export const actionKindSchema = z.enum([
  'admit_and_verify',
  'admit',
  'verify',
  'reject',
  'suspend',
  'reinstate',
  'move',
  'skip_visits',
  'refund',
  'retry_settlement',
  'withdraw_meal',
  'resolve_problem',
  'hide_review',
  'keep_review',
  'record_payout',
]);
type ActionKind = z.infer<typeof actionKindSchema>;

export const ACTION_KIND_LABELS: Record<ActionKind, string> = {
  admit_and_verify: 'Admitted and verified',
  admit: 'Admitted without the badge',
  verify: 'Verified',
  reject: 'Rejected',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  move: 'Changed the status',
  skip_visits: 'Skipped',
  refund: 'Refunded',
  retry_settlement: 'Retried the payment',
  withdraw_meal: 'Took off sale',
  resolve_problem: 'Resolved a report',
  hide_review: 'Hid a review',
  keep_review: 'Kept a review',
  record_payout: 'Recorded a payout',
};

export const operatorActionSchema = z
  .object({
    id: z.int(),
    operatorEmail: z.string(),
    kind: actionKindSchema,
    detail: z.string(),
    amount: z.int().nullable(),
    reason: z.string().describe('Empty once the person whom it concerns has deleted their account'),
    chefId: idSchema,
    chefName: z.string(),
    engagementId: idSchema.nullable(),
    shortCode: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'OperatorAction' });
export type OperatorAction = z.infer<typeof operatorActionSchema>;

export const actionQuerySchema = pageQuerySchema.extend({
  chefId: idSchema.optional(),
  engagementId: idSchema.optional(),
});
export type ActionQuery = z.infer<typeof actionQuerySchema>;
