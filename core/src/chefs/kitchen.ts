import * as z from 'zod';
import { dateSchema, instantSchema } from '../common/scalars';
import { postalAddressSchema } from '../places/address';
import { APPLICATION_STEPS, applicationStatusSchema } from './application';
import { chefProfileSchema } from './chef-profile';

/** A chef's view of their own kitchen. */
export const kitchenSchema = chefProfileSchema
  .extend({
    address: postalAddressSchema.nullable(),
    pausedUntil: instantSchema.nullable().describe('Null once the pause has ended'),
    daysOff: z.array(dateSchema),
    travelBufferMinutes: z.int(),

    permitNumber: z.string(),
    hasIdPhoto: z.boolean(),
    hasSelfiePhoto: z.boolean(),
    status: applicationStatusSchema,
    incompleteSteps: z.array(z.enum(APPLICATION_STEPS)),
    submittedAt: instantSchema.nullable().describe('Set while an operator has yet to decide'),
    rejectionReason: z.string().nullable(),
    suspensionReason: z.string().nullable(),
  })
  .meta({ id: 'Kitchen' });
export type Kitchen = z.infer<typeof kitchenSchema>;
