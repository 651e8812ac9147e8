// The operator's decisions. Each locks the chef, returns the updated row and refreshes the chef's open screens.
import { getApplicationStatus, type ApplicationStatus } from '@chef-hire/core/chefs/application';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError } from '../../platform/errors';
import { lockChef, updateChef, type Chef, type ChefChanges } from './chef-rows';
import { computeIdentityPhotoExpiry } from './identity-photos';

const NOT_QUEUED_MESSAGE = 'This chef is not waiting for a decision.';

function assertStatus(chef: Chef, allowedStatuses: ApplicationStatus[], message: string): void {
  if (!allowedStatuses.includes(getApplicationStatus(chef))) {
    throw new ConflictError('invalid_chef_status', message);
  }
}

function saveDecision(tx: Transaction, chef: Chef, changes: ChefChanges): Promise<Chef> {
  tx.publishEvent([chef.userId], { type: 'account' });
  return updateChef(tx, chef.id, changes);
}

function getDequeueChanges(now: Date): ChefChanges {
  return {
    submittedAt: null,
    rejectionReason: null,
    identityPhotosExpireAt: computeIdentityPhotoExpiry(now),
  };
}

/** Makes an applicant visible, without the badge. Call `verifyChef` afterwards to grant it. */
export async function admitChef(tx: Transaction, chefId: string): Promise<Chef> {
  const chef = await lockChef(tx, chefId);
  assertStatus(chef, ['submitted'], NOT_QUEUED_MESSAGE);
  return saveDecision(tx, chef, { ...getDequeueChanges(tx.now), active: true });
}

/** `portraitPhotoId` is the portrait that the operator compared. The chef may have replaced it since. */
export async function verifyChef(
  tx: Transaction,
  chefId: string,
  portraitPhotoId: string,
): Promise<Chef> {
  const chef = await lockChef(tx, chefId);
  assertStatus(chef, ['admitted'], 'Only an admitted chef can be verified.');
  if (chef.portraitPhotoId !== portraitPhotoId) {
    throw new ConflictError('portrait_changed', 'The chef has a new portrait. Check it first.');
  }
  if (!chef.idPhotoId || !chef.selfiePhotoId) {
    throw new ConflictError(
      'identity_photos_missing',
      'The chef must add an ID and a selfie first.',
    );
  }
  return saveDecision(tx, chef, { ...getDequeueChanges(tx.now), verifiedAt: tx.now });
}

/** Rejects an application, or an admitted chef's new portrait. An admitted chef keeps selling without the badge. */
export async function rejectChef(tx: Transaction, chefId: string, reason: string): Promise<Chef> {
  const chef = await lockChef(tx, chefId);
  if (!chef.submittedAt) throw new ConflictError('invalid_chef_status', NOT_QUEUED_MESSAGE);
  return saveDecision(tx, chef, { ...getDequeueChanges(tx.now), rejectionReason: reason });
}

/** The caller cancels the chef's active engagements. */
export async function suspendChef(tx: Transaction, chefId: string, reason: string): Promise<Chef> {
  const chef = await lockChef(tx, chefId);
  assertStatus(chef, ['admitted'], 'Only an admitted chef can be suspended.');
  return saveDecision(tx, chef, { active: false, suspensionReason: reason });
}

export async function reinstateChef(tx: Transaction, chefId: string): Promise<Chef> {
  const chef = await lockChef(tx, chefId);
  assertStatus(chef, ['suspended'], 'This chef is not suspended.');
  return saveDecision(tx, chef, { active: true, suspensionReason: null });
}
