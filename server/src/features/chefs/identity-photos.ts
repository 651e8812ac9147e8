import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { deletePhotos } from '../photos';
import { updateChef, type Chef } from './chef-rows';
import { IS_WAITING_CHEF } from './submit-application';

const RETENTION_MS = 30 * DAY_MS;
const SWEEP_BATCH_SIZE = 100;

export function computeIdentityPhotoExpiry(now: Date): Date {
  return addMilliseconds(now, RETENTION_MS);
}

function listIdentityPhotoIds(chef: Pick<Chef, 'idPhotoId' | 'selfiePhotoId'>): string[] {
  return [chef.idPhotoId, chef.selfiePhotoId].filter((photoId) => photoId !== null);
}

export async function eraseExpiredIdentityPhotos(context: Context): Promise<void> {
  await runTransaction(context, async (tx) => {
    const chefs = await tx.db
      .selectFrom('chefs')
      .select(['id', 'idPhotoId', 'selfiePhotoId'])
      .where('identityPhotosExpireAt', '<=', tx.now)
      .where((builder) => builder.not(IS_WAITING_CHEF))
      .limit(SWEEP_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    // The foreign keys set idPhotoId and selfiePhotoId to null.
    await deletePhotos(tx, chefs.flatMap(listIdentityPhotoIds));
    for (const chef of chefs) await updateChef(tx, chef.id, { identityPhotosExpireAt: null });
  });
}
