import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { eraseAccountData, lockUser } from '../accounts';
import { eraseAuthData } from '../auth';
import { eraseBlockData } from '../blocks';
import { eraseBookingData } from '../bookings';
import { eraseChefData, findOwnChef, lockChef } from '../chefs';
import { eraseDiscoveryData } from '../discovery';
import { eraseEngagementData } from '../engagements';
import { eraseMenuData } from '../menus';
import { eraseMessageData } from '../messages';
import { eraseOperationsData } from '../operations';
import { eraseOrderData } from '../orders';
import { erasePhotoData } from '../photos';
import { eraseReviewData } from '../reviews';
import { assertNoActiveWork } from './assert-no-active-work';

/** Engagements come first, so that each is locked before its details. The account comes last, because other steps read its `authId`. */
const ERASE_STEPS = [
  eraseEngagementData,
  eraseOrderData,
  eraseBookingData,
  eraseMessageData,
  eraseReviewData,
  eraseOperationsData,
  eraseDiscoveryData,
  eraseBlockData,
  eraseChefData,
  eraseMenuData,
  erasePhotoData,
  eraseAuthData,
  eraseAccountData,
];

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await runTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    const chef = await findOwnChef(tx.db, userId);
    if (chef) await lockChef(tx, chef.id);

    await assertNoActiveWork(tx.db, userId);
    for (const eraseData of ERASE_STEPS) await eraseData(tx, userId);
  });
  context.live.closeSockets(userId);
}
