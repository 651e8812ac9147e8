import type { MoveRequest } from '@chef-hire/core/engagements/moves';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { ConflictError, ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { lockEngagementForViewer, type EngagementAccess } from '../engagements';
import { applyMove } from './apply-move';
import { declineIfOverdue } from './expire-request';

/** An operator acts through the operator's routes, which write the audit log. */
export async function lockEngagementForParty(
  tx: Transaction,
  engagementId: string,
  viewer: Viewer,
): Promise<EngagementAccess> {
  const access = await lockEngagementForViewer(tx, engagementId, viewer);
  if (access.role === 'operator') throw new ForbiddenError("Use the operator's desk to do this.");
  return access;
}

export async function moveEngagement(
  context: Context,
  viewer: Viewer,
  engagementId: string,
  request: MoveRequest,
): Promise<void> {
  const wasOverdue = await runTransaction(context, async (tx) => {
    const { engagement, role } = await lockEngagementForParty(tx, engagementId, viewer);
    if (await declineIfOverdue(tx, engagement)) return true;
    await applyMove(tx, engagement, { ...request, actor: role });
    return false;
  });
  // Thrown after the commit, so that the decline is kept.
  if (wasOverdue) {
    throw new ConflictError(
      'deadline_passed',
      'The time to answer has run out, so this request was declined and refunded.',
    );
  }
}
