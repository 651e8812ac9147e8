import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import { deletePhotos } from '../photos';

/** Deletes those of `photoIds` that the kitchen no longer uses. One photo can be both a meal's and the cover. */
export async function releasePhotos(
  tx: Transaction,
  chefId: string,
  photoIds: (string | null)[],
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select photos.id from photos join chefs on chefs.user_id = photos.owner_id
    where chefs.id = ${chefId} and photos.id = any(${photoIds})
      and not (photo_ids || array[portrait_photo_id, id_photo_id, selfie_photo_id]) @> array[photos.id]
      and not exists (select from meals where meals.photo_id = photos.id)
  `.execute(tx.db);
  const unusedIds = rows.map((photo) => photo.id);
  await deletePhotos(tx, unusedIds);
}
