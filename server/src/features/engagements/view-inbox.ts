import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Context } from '../../platform/context';
import type { Viewer } from '../../platform/viewer';
import { selectEngagementDetails } from './detail-query';
import { IS_ACTIVE_ENGAGEMENT, matchParty } from './filters';
import { presentEngagement } from './present-engagement';

/** All of a chef's or courier's active engagements, unanswered ones first. Not paged, so that none can be overlooked. */
export async function viewInbox(
  { db, clock }: Context,
  viewer: Viewer,
  role: 'chef' | 'courier',
): Promise<Engagement[]> {
  const rows = await selectEngagementDetails(db)
    .where(matchParty(viewer.userId, role))
    .where(IS_ACTIVE_ENGAGEMENT)
    .orderBy('engagements.deadlineAt')
    .orderBy('engagements.paidAt')
    .execute();
  const now = clock.now();
  return rows.map((row) => presentEngagement(row, role, now));
}
