import type { Database } from '../../platform/database/connection';
import { ConflictError } from '../../platform/errors';
import { HAS_PENDING_PAYMENT, IS_ACTIVE_ENGAGEMENT, matchParty } from '../engagements';

const REFUSAL_MESSAGES = {
  payment_pending: 'A payment of yours is still in progress. Try again in two minutes.',
  active_engagement:
    'You have an active order or booking. You can delete your account once it has ended.',
  active_kitchen: 'Your kitchen has an active order or booking. Finish or decline it first.',
  active_delivery:
    'A delivery is assigned to you. Finish it first, or ask the chef to reassign it.',
};

/**
 * The user's and the chef's locks stop new payments, but a pending one can still succeed.
 * Pending payments are therefore read before active engagements, so that neither read misses it.
 */
const CHECKS = [
  { role: 'customer', condition: HAS_PENDING_PAYMENT, code: 'payment_pending' },
  { role: 'customer', condition: IS_ACTIVE_ENGAGEMENT, code: 'active_engagement' },
  { role: 'chef', condition: HAS_PENDING_PAYMENT, code: 'active_kitchen' },
  { role: 'chef', condition: IS_ACTIVE_ENGAGEMENT, code: 'active_kitchen' },
  { role: 'courier', condition: IS_ACTIVE_ENGAGEMENT, code: 'active_delivery' },
] as const;

export async function assertNoActiveWork(db: Database, userId: string): Promise<void> {
  for (const { role, condition, code } of CHECKS) {
    const engagement = await db
      .selectFrom('engagements')
      .select('id')
      .where(matchParty(userId, role))
      .where(condition)
      .limit(1)
      .executeTakeFirst();
    if (engagement) throw new ConflictError(code, REFUSAL_MESSAGES[code]);
  }
}
