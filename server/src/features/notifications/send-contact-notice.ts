import { getNoticePath } from '@chef-hire/core/notifications/notice-path';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { Context } from '../../platform/context';
import { sendToContact } from '../accounts';
import type { Delivery } from './notice';
import type { Recipient } from './recipient';

const APP_BASE_PATHS: Record<AppName, string> = { customer: '', partner: '/partner' };

export async function sendContactNotice(
  context: Context,
  { contact }: Recipient,
  { app, title, body, data }: Delivery,
): Promise<void> {
  const url = context.settings.publicUrl + APP_BASE_PATHS[app] + getNoticePath(data);
  await sendToContact(context, { to: contact, subject: title, text: `${body}\n\n${url}` });
}
