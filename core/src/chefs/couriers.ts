import * as z from 'zod';
import { idSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';

export const courierInvitationSchema = z.object({
  name: createSingleLineSchema(60).min(1, "Enter the courier's name."),
  contact: createSingleLineSchema(254).min(1, 'Enter their phone number or e-mail address.'),
});
export type CourierInvitation = z.infer<typeof courierInvitationSchema>;

/** It does not reveal whether the contact has an account. */
export const courierSchema = z
  .object({ id: idSchema, name: z.string(), contact: z.string() })
  .meta({ id: 'Courier' });
export type Courier = z.infer<typeof courierSchema>;
