import { idSchema } from '@chef-hire/core/common/scalars';
import { appNameSchema, noticeDataSchema } from '@chef-hire/core/notifications/schemas';
import * as z from 'zod';

/** `title` and `body` are stored in a job and shown on a lock screen: no address, no allergy. */
export const addressedNoticeSchema = z.object({
  userId: idSchema,
  app: appNameSchema,
  title: z.string(),
  body: z.string(),
  data: noticeDataSchema.optional(),
});
export type AddressedNotice = z.infer<typeof addressedNoticeSchema>;

export interface Notice extends Omit<AddressedNotice, 'userId'> {
  /** `contact` is e-mail, or SMS for an account that signs in by phone. */
  channels: readonly ('push' | 'contact')[];
}
