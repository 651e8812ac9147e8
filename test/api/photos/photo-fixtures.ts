import { getPhotoPath } from '@chef-hire/core/photos/photo-path';
import sharp from 'sharp';
import type { ApiClient } from '../../support/api-client';
import type { TestServer } from '../../support/test-server';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

/** Stored in landscape with a blue left half. Shown upright, it is a 2:3 portrait with a blue top half. */
export function createSidewaysJpeg(longEdge = 60) {
  const shortEdge = (longEdge * 2) / 3;
  const leftHalf = {
    create: { width: longEdge / 2, height: shortEdge, channels: 3 as const, background: 'blue' },
  };
  return createImage(longEdge, shortEdge)
    .composite([{ input: leftHalf, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 54/1 31/1' } })
    .jpeg()
    .toBuffer();
}

export function createUploadForm(bytes: Uint8Array, fieldName = 'file') {
  const form = new FormData();
  form.set(fieldName, new Blob([bytes]), 'photo.jpg');
  return form;
}

export async function uploadPhoto(user: ApiClient, bytes?: Uint8Array) {
  return user.post(
    '/api/photos',
    createUploadForm(bytes ?? (await createImage().jpeg().toBuffer())),
  );
}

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

export async function getPhotoStatus(client: ApiClient, photoId: string) {
  const { status } = await client.send('GET', getPhotoPath(photoId, 'full'));
  return status;
}
