import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Role } from '@chef-hire/core/engagements/statuses';
import type { Context } from '../../platform/context';
import { batchLookup } from '../../platform/database/batch-lookup';
import type { Database } from '../../platform/database/connection';
import type { Placeholders } from '../../platform/database/precompile-query';
import { reviveDates } from '../../platform/database/revive-dates';
import type { Viewer } from '../../platform/viewer';
import { selectEngagementDetails, type EngagementDetailRow } from './detail-query';
import {
  createEngagementNotFoundError,
  ENGAGEMENT_DATE_KEYS,
  getViewerRole,
} from './engagement-record';
import { presentEngagement } from './present-engagement';

const lookUpDetails = batchLookup({
  keyTypes: { engagementId: 'uuid' },
  selectRow: (db, { engagementId }: Placeholders<{ engagementId: string }>) =>
    selectEngagementDetails(db).where('engagements.id', '=', engagementId),
});

async function getEngagementDetails(
  db: Database,
  engagementId: string,
): Promise<EngagementDetailRow> {
  const row = await lookUpDetails(db, { engagementId });
  if (!row) throw createEngagementNotFoundError();
  return reviveDates<EngagementDetailRow>(row, ENGAGEMENT_DATE_KEYS);
}

export async function viewEngagement(
  { db, clock }: Context,
  viewer: Viewer,
  engagementId: string,
): Promise<Engagement> {
  const row = await getEngagementDetails(db, engagementId);
  return presentEngagement(row, getViewerRole(row, viewer), clock.now());
}

/** The caller has checked that the reader has `role`. */
export async function viewEngagementAs(
  { db, clock }: Context,
  role: Role,
  engagementId: string,
): Promise<Engagement> {
  return presentEngagement(await getEngagementDetails(db, engagementId), role, clock.now());
}
