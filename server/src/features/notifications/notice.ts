import { idSchema } from '@chef-hire/core/common/scalars';
import { appNameSchema, noticeDataSchema } from '@chef-hire/core/notifications/schemas';
import * as z from 'zod';

/** `title` and `body` are stored in a job and shown on a lock screen: no address, no allergy. */
export const deliverySchema = z.object({
  userId: idSchema,
  /** `contact` is e-mail, or SMS for an account that signs in by phone. */
  channel: z.enum(['push', 'contact']),
  app: appNameSchema,
  title: z.string(),
  body: z.string(),
  data: noticeDataSchema.optional(),
});

/** A notice for one user on one channel. */
export type Delivery = z.infer<typeof deliverySchema>;

export interface Notice extends Omit<Delivery, 'userId' | 'channel'> {
  channels: readonly Delivery['channel'][];
}
