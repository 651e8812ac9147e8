import { getNoticePath } from '@chef-hire/core/notifications/notice-path';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { Context } from '../../platform/context';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import { sendToContact } from '../accounts';
import type { Delivery } from './notice';

const APP_BASE_PATHS: Record<AppName, string> = { customer: '', partner: '/partner' };

const selectContact = precompileQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db.selectFrom('users').select('authId').where('id', '=', userId),
);

/** A deleted account gets nothing. */
export async function sendContactNotice(
  context: Context,
  { userId, app, title, body, data }: Delivery,
): Promise<void> {
  const [user] = await selectContact(context.db, { userId });
  if (!user?.authId) return;

  const url = context.settings.publicUrl + APP_BASE_PATHS[app] + getNoticePath(data);
  await sendToContact(context, { to: user.authId, subject: title, text: `${body}\n\n${url}` });
}
