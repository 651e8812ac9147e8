import { listIncompleteSteps, STEP_INSTRUCTIONS } from '@chef-hire/core/chefs/application';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError } from '../../platform/errors';
import { updateChef, type Chef, type ChefChanges } from './chef-rows';

/** A condition on `chefs` for the verification queue. A suspended chef's new portrait waits until they are reinstated. */
export const IS_WAITING_CHEF = sql<boolean>`(chefs.submitted_at is not null and chefs.suspension_reason is null)`;

/** A chef who is already in the verification queue keeps their position. */
export function getEnqueueChanges(chef: Chef, now: Date): ChefChanges {
  return { submittedAt: chef.submittedAt ?? now, rejectionReason: null };
}

/** Queues an applicant for admission, or an admitted chef for the badge. */
export async function submitApplication(tx: Transaction, chef: Chef): Promise<Chef> {
  if (chef.suspensionReason !== null) {
    throw new ConflictError('kitchen_suspended', 'A suspended kitchen cannot apply again.');
  }
  if (chef.verifiedAt) throw new ConflictError('already_verified', 'You are already verified.');

  const incompleteSteps = listIncompleteSteps(chef);
  if (incompleteSteps.length > 0) {
    throw new ConflictError(
      'application_incomplete',
      'Finish the checklist first.',
      Object.fromEntries(incompleteSteps.map((step) => [step, STEP_INSTRUCTIONS[step]])),
    );
  }
  return updateChef(tx, chef.id, getEnqueueChanges(chef, tx.now));
}
