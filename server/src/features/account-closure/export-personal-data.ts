import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context';
import { exportAccountData } from '../accounts';
import { exportAuthData } from '../auth';
import { exportBlockData } from '../blocks';
import { exportChefData } from '../chefs';
import { exportDiscoveryData } from '../discovery';
import { exportEarningsData } from '../earnings';
import { exportEngagementData } from '../engagements';
import { exportMenuData } from '../menus';
import { exportMessageData } from '../messages';
import { exportOperationsData } from '../operations';
import { exportPhotoData } from '../photos';
import { exportReviewData } from '../reviews';

/**
 * Returns JSON text. Each feature contributes a SQL expression, and PostgreSQL builds the document in
 * one statement, so that it is one snapshot and a long history does not block the event loop.
 */
export async function exportPersonalData({ db, clock }: Context, userId: string): Promise<string> {
  const sections = db.selectNoFrom([
    sql`${clock.now()}::timestamptz`.as('exportedAt'),
    exportAccountData(db, userId).as('profile'),
    exportAuthData(db, userId).as('sessions'),
    exportEngagementData(db, userId).as('ordersAndBookings'),
    exportMessageData(db, userId).as('messages'),
    exportReviewData(db, userId).as('reviews'),
    exportOperationsData(db, userId).as('reports'),
    exportDiscoveryData(db, userId).as('favourites'),
    exportBlockData(db, userId).as('blocks'),
    exportPhotoData(db, userId).as('photos'),
    exportChefData(db, userId).as('partner'),
    exportMenuData(db, userId).as('menu'),
    exportEarningsData(db, userId).as('earnings'),
  ]);

  const { json } = await db
    .selectNoFrom(sql<string>`${jsonObjectFrom(sections)}::text`.as('json'))
    .executeTakeFirstOrThrow();
  return json;
}
