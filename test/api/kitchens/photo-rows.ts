import { getPhotoPath } from '@chef-hire/core/photos/photo-path';
import type { TestServer } from '../../support/test-server';

/** Inserts an unattached upload directly, which skips the slow re-encoding. */
export async function insertPhoto({ db, clock }: TestServer, ownerId: string) {
  const { id } = await db
    .insertInto('photos')
    .values({ ownerId, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('photoFiles')
    .values({ photoId: id, size: 'full', content: Buffer.from('image') })
    .execute();
  return id;
}

export async function getPhotoStatus(
  client: Pick<TestServer['anonymous'], 'send'>,
  photoId: string,
) {
  const { status } = await client.send('GET', getPhotoPath(photoId, 'full'));
  return status;
}
