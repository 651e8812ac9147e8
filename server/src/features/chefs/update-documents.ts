import type { KitchenDocuments } from '@chef-hire/core/chefs/kitchen-settings';
import type { Transaction } from '../../platform/database/transaction';
import { attachPhotos, releasePhotos } from '../photos';
import { updateChef, type Chef, type ChefChanges } from './chef-rows';
import { computeIdentityPhotoExpiry } from './identity-photos';

const PHOTO_FIELDS = ['idPhotoId', 'selfiePhotoId'] as const;

export async function updateDocuments(
  tx: Transaction,
  chef: Chef,
  documents: KitchenDocuments,
): Promise<Chef> {
  const changes: ChefChanges = { permitNumber: documents.permitNumber };
  for (const field of PHOTO_FIELDS) {
    const photoId = documents[field];
    if (!photoId || photoId === chef[field]) continue;

    await attachPhotos(tx, chef.userId, [photoId], 'operators', field);
    changes[field] = photoId;
    // Images that are never submitted expire too.
    changes.identityPhotosExpireAt = computeIdentityPhotoExpiry(tx.now);
  }

  const updatedChef = await updateChef(tx, chef.id, changes);
  await releasePhotos(tx, [chef.idPhotoId, chef.selfiePhotoId]);
  return updatedChef;
}
