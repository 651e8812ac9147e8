import { idSchema } from '@chef-hire/core/common/scalars';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { isEmailContact, isPhoneNumberInCountries } from '../accounts';

export const SEND_COURIER_INVITATION_JOB: Job<{ courierId: string }> = {
  name: 'send_courier_invitation',
  payloadSchema: z.object({ courierId: idSchema }),
  maxAttempts: 8,
};

/** Uses the senders directly, because the contact may have no account to notify. */
export async function sendCourierInvitation(
  { db, mail, sms, settings }: Context,
  { courierId }: { courierId: string },
): Promise<void> {
  const invitation = await db
    .selectFrom('couriers')
    .innerJoin('chefs', 'chefs.id', 'couriers.chefId')
    .select(['couriers.authId as to', 'chefs.displayName'])
    .where('couriers.id', '=', courierId)
    .executeTakeFirst();
  if (!invitation) return;

  const { to, displayName } = invitation;
  const subject = `${displayName} invited you to deliver`;
  const text = `${subject} on Chef Hire. Sign in as ${to} to see your deliveries: ${settings.publicUrl}/partner/deliveries`;
  if (isEmailContact(to)) await mail.sendMail({ to, subject, text });
  else if (isPhoneNumberInCountries(to, settings.countries)) await sms?.sendSms({ to, text });
}
