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

export async function exportPersonalData(
  { db, clock }: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  return {
    exportedAt: clock.now(),
    profile: await exportAccountData(db, userId),
    sessions: await exportAuthData(db, userId),
    ordersAndBookings: await exportEngagementData(db, userId),
    messages: await exportMessageData(db, userId),
    reviews: await exportReviewData(db, userId),
    reports: await exportOperationsData(db, userId),
    favourites: await exportDiscoveryData(db, userId),
    blocks: await exportBlockData(db, userId),
    photos: await exportPhotoData(db, userId),
    partner: await exportChefData(db, userId),
    menu: await exportMenuData(db, userId),
    earnings: await exportEarningsData(db, userId),
  };
}
