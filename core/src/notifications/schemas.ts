import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { engagementKindSchema, statusSchema } from '../engagements/statuses';

/** The apps create this channel, and the server addresses every push to it. */
export const ANDROID_CHANNEL_ID = 'updates';

export const appNameSchema = z.enum(['customer', 'partner']);
export type AppName = z.infer<typeof appNameSchema>;

/** The engagement that a notice is about. Without `screen`, it opens Tracking or the ticket. */
export const noticeDataSchema = z.object({
  parentType: engagementKindSchema,
  parentId: idSchema,
  status: statusSchema.optional(),
  screen: z.enum(['messages', 'review', 'receipt']).optional(),
});
export type NoticeData = z.infer<typeof noticeDataSchema>;

export const pushRegistrationSchema = z.object({
  app: appNameSchema,
  token: z
    .string('Send the push token.')
    .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'This is not an Expo push token.'),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
