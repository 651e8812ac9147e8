import { getNoticePath } from '@chef-hire/core/notifications/notice-path';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { Context } from '../../platform/context';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Job } from '../../platform/jobs/job';
import { sendToContact } from '../accounts';
import { addressedNoticeSchema, type AddressedNotice } from './notice';

const APP_BASE_PATHS: Record<AppName, string> = { customer: '', partner: '/partner' };

export const SEND_CONTACT_NOTICE_JOB: Job<AddressedNotice> = {
  name: 'send_contact_notice',
  payloadSchema: addressedNoticeSchema,
  maxAttempts: 8,
};

const selectContact = precompileQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db.selectFrom('users').select('authId').where('id', '=', userId),
);

/** A deleted account gets nothing. */
export async function sendContactNotice(
  context: Context,
  { userId, app, title, body, data }: AddressedNotice,
): Promise<void> {
  const [user] = await selectContact(context.db, { userId });
  if (!user?.authId) return;

  const url = context.settings.publicUrl + APP_BASE_PATHS[app] + getNoticePath(data);
  await sendToContact(context, { to: user.authId, subject: title, text: `${body}\n\n${url}` });
}
