import type { Role } from '@chef-hire/core/engagements/statuses';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import {
  getEngagementForViewer,
  lockEngagementForViewer,
  type EngagementRecord,
} from '../engagements';

/** Stops an operator from refunding themselves, or from closing a complaint about their own kitchen. */
export function assertNotParty(role: Role): void {
  if (role === 'operator') return;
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
  const { engagement, role } = await getEngagementForViewer(db, engagementId, operator);
  assertNotParty(role);
  return engagement;
}

export async function lockEngagementForOperator(
  tx: Transaction,
  engagementId: string,
  operator: Viewer,
): Promise<EngagementRecord> {
  const { engagement, role } = await lockEngagementForViewer(tx, engagementId, operator);
  assertNotParty(role);
  return engagement;
}
