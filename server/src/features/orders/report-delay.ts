import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatCount } from '@chef-hire/core/common/text';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { lockEngagementForViewer, notifyParty, publishChange } from '../engagements';
import { assertOrderPermission } from './order-permission';

export async function reportDelay(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  delayMinutes: number,
): Promise<void> {
  const access = await lockEngagementForViewer(tx, engagementId, viewer);
  assertOrderPermission(access, 'canReportDelay');

  const { numUpdatedRows } = await tx.db
    .updateTable('orders')
    .set({
      delayMinutes,
      etaAt: sql`eta_at + make_interval(mins => ${delayMinutes} - delay_minutes)`,
    })
    .where('engagementId', '=', engagementId)
    .where('delayMinutes', '<>', delayMinutes)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;

  const { engagement } = access;
  publishChange(tx, engagement);
  notifyParty(tx, engagement, engagement.customerId, {
    title: 'New arrival time',
    body:
      delayMinutes > 0
        ? `${isolateText(engagement.chefName)} is running ${formatCount(delayMinutes, 'minute')} late.`
        : `${isolateText(engagement.chefName)} is back on time.`,
  });
}
