import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { PhotoAudience } from '../../platform/database/tables.gen';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { InvalidFieldError } from '../../platform/errors';
import { resizePhoto } from './resize-photo';

const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;

/** Returns the id of a photo that only its owner can read until `attachPhotos` is called. */
export async function storePhoto(
  context: Context,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  const files = await resizePhoto(bytes);
  return runTransaction(context, async ({ db, now }) => {
    const { id } = await db
      .insertInto('photos')
      .values({ ownerId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('photoFiles')
      .values(files.map((file) => ({ photoId: id, ...file })))
      .execute();
    return id;
  });
}

/**
 * Gives the owner's uploads their audience. A photo that already has this audience is accepted,
 * and one that has another is refused, so that a private image can never become public.
 */
export async function attachPhotos(
  tx: Transaction,
  ownerId: string,
  photoIds: readonly string[],
  audience: Exclude<PhotoAudience, 'owner'>,
  fieldName: string,
): Promise<void> {
  if (photoIds.length === 0) return;
  const attachedPhotos = await tx.db
    .updateTable('photos')
    .set({ audience })
    .where('id', '=', sql<string>`any(${photoIds})`)
    .where('ownerId', '=', ownerId)
    .where('audience', 'in', ['owner', audience])
    .returning('id')
    .execute();
  if (attachedPhotos.length < new Set(photoIds).size) {
    throw new InvalidFieldError(fieldName, "One photo can't be used. Remove it and add it again.");
  }
}

export async function deletePhotos(tx: Transaction, photoIds: readonly string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await tx.db
    .deleteFrom('photos')
    .where('id', '=', sql<string>`any(${photoIds})`)
    .execute();
}

export async function deleteUnattachedPhotos({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('audience', '=', sql.lit('owner'))
    .where('createdAt', '<=', addMilliseconds(clock.now(), -UNATTACHED_PHOTO_LIFETIME_MS))
    .execute();
}
