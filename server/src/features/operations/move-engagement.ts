import type { SkipRequest } from '@chef-hire/core/bookings/schemas';
import { formatList } from '@chef-hire/core/common/text';
import type { MoveRequest } from '@chef-hire/core/engagements/moves';
import { getStatusLabel } from '@chef-hire/core/tracking/timeline-steps';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { listVisits } from '../bookings';
import type { EngagementRecord } from '../engagements';
import { applyMove, skipVisits } from '../lifecycle';
import { logEngagementAction } from './action-log';
import { lockEngagementForOperator } from './conflict-of-interest';

/** The caller holds the engagement's lock. */
export async function applyLoggedMove(
  tx: Transaction,
  operator: Viewer,
  engagement: EngagementRecord,
  { action, reason }: Pick<MoveRequest, 'action' | 'reason'>,
): Promise<void> {
  const { status } = await applyMove(tx, engagement, { action, reason, actor: 'operator' });
  const detail = getStatusLabel(status, 'operator');
  await logEngagementAction(tx, operator, engagement, { kind: 'move', detail, reason });
}

export async function moveEngagementAsOperator(
  tx: Transaction,
  operator: Viewer,
  engagementId: string,
  request: MoveRequest,
): Promise<void> {
  const engagement = await lockEngagementForOperator(tx, engagementId, operator);
  await applyLoggedMove(tx, operator, engagement, request);
}

/** A repeated request skips nothing, and is not logged. */
export async function skipVisitsAsOperator(
  tx: Transaction,
  operator: Viewer,
  engagementId: string,
  request: SkipRequest,
): Promise<void> {
  const engagement = await lockEngagementForOperator(tx, engagementId, operator);
  const visitsToSkip = (await listVisits(tx.db, engagementId)).filter(
    ({ status, weekNumber }) => status === 'planned' && request.weekNumbers.includes(weekNumber),
  );
  await skipVisits(tx, { engagement, role: 'operator' }, request);
  if (visitsToSkip.length === 0) return;

  await logEngagementAction(tx, operator, engagement, {
    kind: 'skip_visits',
    detail: formatList(visitsToSkip.map(({ weekNumber }) => `Week ${weekNumber}`)),
    reason: request.reason,
  });
}
