import * as z from 'zod';
import { applicationStatusSchema } from '../chefs/application';
import { pageQuerySchema } from '../common/pagination';
import { idSchema, instantSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';
import { chefBalanceSchema } from '../earnings/earnings';
import { postalAddressSchema } from '../places/address';
import { actionInputSchema, actionKindSchema } from './actions';

export const chefQuerySchema = pageQuerySchema.extend({
  q: createSingleLineSchema(254)
    .default('')
    .describe("Part of a kitchen's name, or its owner's contact. Empty for the verification queue"),
});
export type ChefQuery = z.infer<typeof chefQuerySchema>;

export const chefListingSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    portraitPhotoId: idSchema.nullable(),
    contact: z.string().nullable().describe("Null once the chef's account is deleted"),
    status: applicationStatusSchema,
    submittedAt: instantSchema.nullable().describe('Set while the chef waits for a decision'),
    verifiedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ChefListing' });
export type ChefListing = z.infer<typeof chefListingSchema>;

/** Everything that an operator needs in order to decide about a chef. */
export const chefCaseSchema = chefListingSchema
  .extend({
    ownerName: z.string(),
    bio: z.string(),
    specialties: z.array(z.string()),
    kitchenAddress: postalAddressSchema.nullable(),
    regionNames: z.array(z.string()),
    permitNumber: z.string(),
    idPhotoId: idSchema.nullable(),
    selfiePhotoId: idSchema.nullable(),
    rejectionReason: z.string().nullable(),
    suspensionReason: z.string().nullable(),
    activeEngagementCount: z.int(),
    balance: chefBalanceSchema,
  })
  .meta({ id: 'ChefCase' });
export type ChefCase = z.infer<typeof chefCaseSchema>;

const chefDecisionSchema = actionKindSchema.extract([
  'admit_and_verify',
  'admit',
  'verify',
  'reject',
  'suspend',
  'reinstate',
]);
export type ChefDecision = z.infer<typeof chefDecisionSchema>;

export const chefDecisionInputSchema = actionInputSchema.extend({
  decision: chefDecisionSchema,
  portraitPhotoId: idSchema
    .nullable()
    .default(null)
    .describe('The portrait that the operator compared. Required to verify'),
});
export type ChefDecisionInput = z.infer<typeof chefDecisionInputSchema>;

/** The decisions that the desk offers, with the usual one last. */
export function listChefDecisions(
  chef: Pick<ChefCase, 'status' | 'submittedAt' | 'verifiedAt' | 'idPhotoId' | 'selfiePhotoId'>,
): ChefDecision[] {
  if (chef.status === 'submitted') return ['reject', 'admit', 'admit_and_verify'];
  if (chef.status === 'suspended') return ['reinstate'];
  if (chef.status !== 'admitted') return [];
  if (chef.submittedAt) return ['suspend', 'reject', 'verify'];

  const hasIdentityPhotos = chef.idPhotoId !== null && chef.selfiePhotoId !== null;
  return hasIdentityPhotos && !chef.verifiedAt ? ['suspend', 'verify'] : ['suspend'];
}
