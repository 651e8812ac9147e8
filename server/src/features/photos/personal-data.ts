import { getPhotoPath } from '@chef-hire/core/photos/photo-path';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';

export async function erasePhotoData(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('photos').where('ownerId', '=', userId).execute();
}

export async function exportPhotoData(db: Database, userId: string): Promise<object[]> {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'audience', 'createdAt'])
    .where('ownerId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return photos.map((photo) => ({ ...photo, path: getPhotoPath(photo.id, 'full') }));
}
