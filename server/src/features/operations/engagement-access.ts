import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { getEngagement, lockEngagement, type EngagementRecord } from '../engagements';

/**
 * Stops an operator from refunding themselves, or from closing a complaint about their own kitchen.
 * A courier does not count, because a chef can make anybody their courier.
 */
function assertNotParty({ customerId, chefUserId }: EngagementRecord, { userId }: Viewer): void {
  if (userId !== customerId && userId !== chefUserId) return;
  throw new ForbiddenError(
    "You're part of this order or booking, so another operator must handle it.",
    'own_engagement',
  );
}

export async function getEngagementForOperator(
  db: Database,
  engagementId: string,
  operator: Viewer,
): Promise<EngagementRecord> {
  const engagement = await getEngagement(db, engagementId);
  assertNotParty(engagement, operator);
  return engagement;
}

export async function lockEngagementForOperator(
  tx: Transaction,
  engagementId: string,
  operator: Viewer,
): Promise<EngagementRecord> {
  const engagement = await lockEngagement(tx, engagementId);
  assertNotParty(engagement, operator);
  return engagement;
}
