import { hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import { isFinalStatus, type Actor, type Status } from '@chef-hire/core/engagements/statuses';
import type { Transaction } from '../../platform/database/transaction';
import type { EngagementRecord } from './engagement-record';
import { publishStatus } from './publish-events';

interface StatusChange {
  status: Status;
  actor: Actor;
  reason: string;
  deadlineAt: Date | null;
  isAcceptance: boolean;
}

/** Writes a status and its numbered event. The caller holds the lock and has checked the move. */
export async function recordStatus(
  tx: Transaction,
  engagement: EngagementRecord,
  change: StatusChange,
): Promise<EngagementRecord> {
  const { status, actor, reason, deadlineAt, isAcceptance } = change;
  const sequence = engagement.sequence + 1;
  const columns = {
    status,
    sequence,
    deadlineAt,
    updatedAt: tx.now,
    paidAt: engagement.paidAt ?? tx.now,
    endedAt: isFinalStatus(status) ? tx.now : null,
    ...(isAcceptance && {
      acceptedAt: tx.now,
      allergiesConfirmedAt: hasAllergies(engagement) ? tx.now : null,
    }),
  };

  await tx.db
    .with('event', (db) =>
      db
        .insertInto('statusEvents')
        .values({ engagementId: engagement.id, sequence, status, actor, reason, at: tx.now }),
    )
    .updateTable('engagements')
    .set(columns)
    .where('id', '=', engagement.id)
    .execute();

  const updatedEngagement = { ...engagement, ...columns };
  publishStatus(tx, updatedEngagement);
  return updatedEngagement;
}
