import type { PhotoSize } from '@chef-hire/core/photos/photo-path';
import type { Database } from '../../platform/database/connection';
import type { PhotoAudience } from '../../platform/database/tables.gen';
import { NotFoundError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';

interface StoredPhoto {
  ownerId: string;
  audience: PhotoAudience;
  content: Buffer;
}

function isReadableBy(photo: StoredPhoto, viewer: Viewer | null): boolean {
  const isOwner = viewer?.userId === photo.ownerId;
  const isOperator = viewer?.isOperator ?? false;
  switch (photo.audience) {
    case 'public':
      return true;
    case 'owner':
      return isOwner;
    case 'operators':
      return isOperator;
    case 'owner_and_operators':
      return isOwner || isOperator;
  }
}

export async function getPhoto(
  db: Database,
  viewer: Viewer | null,
  photoId: string,
  size: PhotoSize,
): Promise<StoredPhoto> {
  const photo = await db
    .selectFrom('photos')
    .innerJoin('photoFiles', 'photoFiles.photoId', 'photos.id')
    .select(['photos.ownerId', 'photos.audience', 'photoFiles.content'])
    .where('photos.id', '=', photoId)
    .where('photoFiles.size', '=', size)
    .executeTakeFirst();
  if (!photo || !isReadableBy(photo, viewer)) throw new NotFoundError('photo');
  return photo;
}
