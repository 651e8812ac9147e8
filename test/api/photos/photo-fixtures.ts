import sharp from 'sharp';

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

export async function uploadPhoto(user, bytes?: Uint8Array) {
  return user.post(
    '/api/photos',
    createUploadForm(bytes ?? (await createImage().jpeg().toBuffer())),
  );
}
