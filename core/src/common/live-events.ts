import * as z from 'zod';
import { engagementKindSchema, statusSchema } from '../engagements/statuses';
import { idSchema, instantSchema } from './scalars';

export const LIVE_PATH = '/api/live';

/** The socket's counterpart of HTTP 401. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The only message that a client sends. */
export const authenticateMessageSchema = z.object({
  type: z.literal('authenticate'),
  token: z.string(),
});
export type AuthenticateMessage = z.infer<typeof authenticateMessageSchema>;

const parentSchema = z.object({ parentType: engagementKindSchema, parentId: idSchema });

/** A position update carries `courierLat` and `courierLng`, and repeats the current `sequence`. */
const statusEventSchema = parentSchema.extend({
  type: z.literal('status'),
  status: statusSchema,
  at: instantSchema,
  sequence: z.int(),
  courierLat: z.number().optional(),
  courierLng: z.number().optional(),
  etaAt: instantSchema.optional(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const liveEventSchema = z.discriminatedUnion('type', [
  /** Sent after authentication, and again whenever events may have been lost. The client refetches. */
  z.object({ type: z.literal('ready'), serverTime: instantSchema }),
  statusEventSchema,
  /** Any other change to an engagement: capture, refund, skipped visit, ETA, courier, problem report. */
  parentSchema.extend({ type: z.literal('changed') }),
  parentSchema.extend({ type: z.literal('message') }),
  /** The user's roles, rating or kitchen changed by somebody else's action. */
  z.object({ type: z.literal('account') }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
