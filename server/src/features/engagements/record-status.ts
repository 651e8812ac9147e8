import { hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import { isFinalStatus, type Actor, type Status } from '@chef-hire/core/engagements/statuses';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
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

type StatusColumns = Pick<EngagementRecord, 'id' | 'status' | 'sequence' | 'updatedAt'> &
  Partial<
    Pick<
      EngagementRecord,
      'deadlineAt' | 'paidAt' | 'acceptedAt' | 'allergiesConfirmedAt' | 'endedAt'
    >
  >;

const updateStatus = precompileQuery(
  (
    db,
    {
      id,
      actor,
      reason,
      ...columns
    }: Placeholders<StatusColumns & Pick<StatusChange, 'actor' | 'reason'>>,
  ) => {
    const { sequence, status, updatedAt } = columns;
    return db
      .with('event', (query) =>
        query
          .insertInto('statusEvents')
          .values({ engagementId: id, sequence, status, actor, reason, at: updatedAt }),
      )
      .updateTable('engagements')
      .set(columns)
      .where('id', '=', id);
  },
);

/** Writes a status and its numbered event. The caller holds the lock and has checked the move. */
export async function recordStatus(
  tx: Transaction,
  engagement: EngagementRecord,
  change: StatusChange,
): Promise<EngagementRecord> {
  const { status, actor, reason, deadlineAt, isAcceptance } = change;
  const columns = {
    status,
    sequence: engagement.sequence + 1,
    deadlineAt,
    updatedAt: tx.now,
    paidAt: engagement.paidAt ?? tx.now,
    endedAt: isFinalStatus(status) ? tx.now : null,
    ...(isAcceptance && {
      acceptedAt: tx.now,
      allergiesConfirmedAt: hasAllergies(engagement) ? tx.now : null,
    }),
  };

  await updateStatus(tx.db, { id: engagement.id, actor, reason, ...columns });

  const updatedEngagement = { ...engagement, ...columns };
  publishStatus(tx, updatedEngagement);
  return updatedEngagement;
}
