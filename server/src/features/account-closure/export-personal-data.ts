import { getPhotoPath } from '@chef-hire/core/photos/photo-path';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { exportAccountData, exportObject, exportRows } from '../accounts';
import { exportAuthData } from '../auth';
import { exportBlockData } from '../blocks';
import { exportChefData } from '../chefs';
import { exportDiscoveryData } from '../discovery';
import { exportEarningsData } from '../earnings';
import { exportEngagementData } from '../engagements';
import { exportMenuData } from '../menus';
import { exportMessageData } from '../messages';
import { exportOperationsData } from '../operations';
import { exportReviewData } from '../reviews';

/** It is here because the photos feature is of a lower level than `exportRows`. */
function exportPhotoData(db: Database, userId: string): RawBuilder<unknown> {
  const photos = db.selectFrom('photos').where('ownerId', '=', userId).orderBy('createdAt');
  return exportRows(photos, ['id', 'audience', 'createdAt'], {
    path: sql`format(${getPhotoPath('%s', 'full')}, id)`,
  });
}

/**
 * Returns JSON text. Each feature contributes a SQL expression, and PostgreSQL builds the document in
 * one statement, so that it is one snapshot and a long history does not block the event loop.
 */
export async function exportPersonalData({ db, clock }: Context, userId: string): Promise<string> {
  const sections = exportObject({
    exportedAt: sql`${clock.now()}::timestamptz`,
    profile: exportAccountData(db, userId),
    sessions: exportAuthData(db, userId),
    ordersAndBookings: exportEngagementData(db, userId),
    messages: exportMessageData(db, userId),
    reviews: exportReviewData(db, userId),
    reports: exportOperationsData(db, userId),
    favourites: exportDiscoveryData(db, userId),
    blocks: exportBlockData(db, userId),
    photos: exportPhotoData(db, userId),
    partner: exportChefData(db, userId),
    menu: exportMenuData(db, userId),
    earnings: exportEarningsData(db, userId),
  });

  const { json } = await db
    .selectNoFrom(sql<string>`to_json(${sections})::text`.as('json'))
    .executeTakeFirstOrThrow();
  return json;
}
