import { getNoticePath } from '@chef-hire/core/notifications/notice-path';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { addressedNoticeSchema, type AddressedNotice } from './notice';

const APP_BASE_PATHS: Record<AppName, string> = { customer: '', partner: '/partner' };

export const SEND_CONTACT_NOTICE_JOB: Job<AddressedNotice> = {
  name: 'send_contact_notice',
  payloadSchema: addressedNoticeSchema,
  maxAttempts: 8,
};

/** Sends to the user's sign-in contact at once, so call it from a job. A deleted account gets nothing. */
export async function sendToContact(
  { db, mail, sms }: Context,
  userId: string,
  { subject, text }: { subject: string; text: string },
): Promise<void> {
  const { authId } = await db
    .selectFrom('users')
    .select('authId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (authId === null) return;

  if (authId.includes('@')) await mail.sendMail({ to: authId, subject, text });
  else await sms?.sendSms({ to: authId, text: `${subject}\n${text}` });
}

export function sendContactNotice(context: Context, notice: AddressedNotice): Promise<void> {
  const url = context.settings.publicUrl + APP_BASE_PATHS[notice.app] + getNoticePath(notice.data);
  return sendToContact(context, notice.userId, {
    subject: notice.title,
    text: `${notice.body}\n\n${url}`,
  });
}
