import { isolateText } from '@chef-hire/core/common/isolate-text';
import { idSchema } from '@chef-hire/core/common/scalars';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs/job';
import { sendToContact } from '../accounts';

export const SEND_COURIER_INVITATION_JOB: Job<{ courierId: string }> = {
  name: 'send_courier_invitation',
  payloadSchema: z.object({ courierId: idSchema }),
  maxAttempts: 8,
};

export async function sendCourierInvitation(
  context: Context,
  { courierId }: { courierId: string },
): Promise<void> {
  const invitation = await context.db
    .selectFrom('couriers')
    .innerJoin('chefs', 'chefs.id', 'couriers.chefId')
    .select(['couriers.authId as to', 'chefs.displayName'])
    .where('couriers.id', '=', courierId)
    .executeTakeFirst();
  if (!invitation) return;

  const { to, displayName } = invitation;
  await sendToContact(context, {
    to,
    subject: `${isolateText(displayName)} invited you to deliver on Chef Hire`,
    text: `Sign in as ${to} to see your deliveries: ${context.settings.publicUrl}/partner/deliveries`,
  });
}
