import type { ChefDecision, ChefDecisionInput } from '@chef-hire/core/operations/chef-cases';
import type { Transaction } from '../../platform/database/transaction';
import { InvalidFieldError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { admitChef, reinstateChef, rejectChef, suspendChef, verifyChef, type Chef } from '../chefs';
import { lockEngagement } from '../engagements';
import { notifyUser } from '../notifications';
import { logAction } from './action-log';
import { listActiveEngagementIds } from './active-engagements';
import { lockChefForOperator } from './conflict-of-interest';
import { applyLoggedMove } from './move-engagement';

/** Customers see this in place of the reason for the suspension, which is the chef's own business. */
const CANCELLATION_REASON = 'This kitchen is no longer available.';

/** These appear on lock screens, so the operator's reason is left to the app. */
const DECISION_NOTICES: Record<ChefDecision, { title: string; body: string }> = {
  admit_and_verify: {
    title: 'Your kitchen is approved',
    body: 'Customers can now find you, with the verified badge.',
  },
  admit: {
    title: 'Your kitchen is approved',
    body: 'You can start selling. You do not have the verified badge yet.',
  },
  verify: { title: 'You are verified', body: 'Your profile now shows the verified badge.' },
  reject: {
    title: "We couldn't approve your details",
    body: 'Open the Kitchen tab to see why, and send them again.',
  },
  suspend: {
    title: 'Your kitchen is suspended',
    body: 'Any active orders and bookings were cancelled. Open the Kitchen tab to see why.',
  },
  reinstate: { title: 'Your kitchen is back', body: 'Customers can find you again.' },
};

function verifyPortrait(
  tx: Transaction,
  chefId: string,
  portraitPhotoId: string | null,
): Promise<Chef> {
  if (!portraitPhotoId) {
    throw new InvalidFieldError('portraitPhotoId', 'Name the portrait that you compared.');
  }
  return verifyChef(tx, chefId, portraitPhotoId);
}

async function applyDecision(
  tx: Transaction,
  chefId: string,
  { decision, reason, portraitPhotoId }: ChefDecisionInput,
): Promise<Chef> {
  switch (decision) {
    case 'admit_and_verify':
      await admitChef(tx, chefId);
      return verifyPortrait(tx, chefId, portraitPhotoId);
    case 'admit':
      return admitChef(tx, chefId);
    case 'verify':
      return verifyPortrait(tx, chefId, portraitPhotoId);
    case 'reject':
      return rejectChef(tx, chefId, reason);
    case 'suspend':
      return suspendChef(tx, chefId, reason);
    case 'reinstate':
      return reinstateChef(tx, chefId);
  }
}

/** The caller holds the chef's lock, so no payment can add an engagement meanwhile. */
async function cancelActiveEngagements(
  tx: Transaction,
  operator: Viewer,
  chefId: string,
): Promise<void> {
  for (const engagementId of await listActiveEngagementIds(tx.db, chefId)) {
    const engagement = await lockEngagement(tx, engagementId);
    // A party may have ended it while this transaction waited for the lock.
    if (engagement.endedAt) continue;
    await applyLoggedMove(tx, operator, engagement, {
      action: 'cancel',
      reason: CANCELLATION_REASON,
    });
  }
}

export async function decideChef(
  tx: Transaction,
  operator: Viewer,
  chefId: string,
  input: ChefDecisionInput,
): Promise<void> {
  const { decision, reason } = input;
  await lockChefForOperator(tx, chefId, operator);
  const chef = await applyDecision(tx, chefId, input);
  await logAction(tx, operator, { kind: decision, chefId, reason });
  if (decision === 'suspend') await cancelActiveEngagements(tx, operator, chefId);
  notifyUser(tx, chef.userId, {
    ...DECISION_NOTICES[decision],
    app: 'partner',
    channels: ['push', 'contact'],
  });
}
