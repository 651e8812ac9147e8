import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';

/** Deletes those of `photoIds` that nothing shows any more. One photo can be on a profile, a meal and a review. */
export async function releasePhotos(tx: Transaction, photoIds: (string | null)[]): Promise<void> {
  await sql`
    delete from photos
    where id = any(${photoIds})
      and not exists (
        select from chefs where user_id = owner_id
          and photos.id = any(photo_ids || array[portrait_photo_id, id_photo_id, selfie_photo_id])
      )
      and not exists (select from meals where photo_id = photos.id)
      and not exists (select from reviews where customer_id = owner_id and photos.id = any(photo_ids))
  `.execute(tx.db);
}
