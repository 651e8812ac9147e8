import type { KitchenPhotos } from '@chef-hire/core/chefs/kitchen-settings';
import type { Transaction } from '../../platform/database/transaction';
import { attachPhotos, releasePhotos } from '../photos';
import { updateChef, type Chef } from './chef-rows';
import { getEnqueueChanges } from './submit-application';

/** Once a chef has been admitted, a new portrait clears the badge and queues a check. */
export async function updatePhotos(
  tx: Transaction,
  chef: Chef,
  photos: KitchenPhotos,
): Promise<Chef> {
  await attachPhotos(tx, chef.userId, [photos.portraitPhotoId], 'public', 'portraitPhotoId');
  await attachPhotos(tx, chef.userId, photos.photoIds, 'public', 'photoIds');

  const hasBeenAdmitted = chef.active || chef.suspensionReason !== null;
  const isCheckRequired = hasBeenAdmitted && photos.portraitPhotoId !== chef.portraitPhotoId;
  const updatedChef = await updateChef(tx, chef.id, {
    ...photos,
    ...(isCheckRequired && { ...getEnqueueChanges(chef, tx.now), verifiedAt: null }),
  });
  await releasePhotos(tx, [chef.portraitPhotoId, ...chef.photoIds]);
  return updatedChef;
}
