import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Role } from '@chef-hire/core/engagements/statuses';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import { reviveDates } from '../../platform/database/revive-dates';
import type { Viewer } from '../../platform/viewer';
import { selectEngagementDetails, type EngagementDetailRow } from './detail-query';
import {
  createEngagementNotFoundError,
  ENGAGEMENT_DATE_KEYS,
  getViewerRole,
} from './engagement-record';
import { presentEngagement } from './present-engagement';

const selectDetailsById = precompileQuery(
  (db, { engagementId }: Placeholders<{ engagementId: string }>) =>
    db.selectNoFrom(
      jsonObjectFrom(selectEngagementDetails(db).where('engagements.id', '=', engagementId)).as(
        'details',
      ),
    ),
);

async function getEngagementDetails(
  db: Database,
  engagementId: string,
): Promise<EngagementDetailRow> {
  const [row] = await selectDetailsById(db, { engagementId });
  if (!row?.details) throw createEngagementNotFoundError();
  return reviveDates<EngagementDetailRow>(row.details, ENGAGEMENT_DATE_KEYS);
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
