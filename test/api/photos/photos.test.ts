import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@chef-hire/core/common/durations';
import { getPhotoPath, PHOTO_SIZES } from '@chef-hire/core/photos/photo-path';
import { attachPhotos } from '@chef-hire/server/features/photos/index';
import { resizePhoto } from '@chef-hire/server/features/photos/resize-photo';
import { runTransaction } from '@chef-hire/server/platform/database/transaction';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../../support/api-test';
import type { TestServer } from '../../support/test-server';
import { createOperator, createUser } from '../../support/users';
import { createImage, createSidewaysJpeg, createUploadForm, uploadPhoto } from './photo-fixtures';

const MAX_BYTE_COUNT = 20 * 1024 * 1024;
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

function attachPhoto(server: TestServer, ownerId: string, photoId: string, audience) {
  return runTransaction(server.context, (tx) =>
    attachPhotos(tx, ownerId, [photoId], audience, 'photoIds'),
  );
}

async function sendUpload(server: TestServer, bytes: Uint8Array) {
  return (await createUser(server)).send('POST', '/api/photos', createUploadForm(bytes));
}

async function uploadAndDownload(server: TestServer, bytes: Uint8Array) {
  const user = await createUser(server);
  return sharp(await user.get((await uploadPhoto(user, bytes)).url));
}

describe('processing', () => {
  test('a sideways JPEG is served upright', async ({ server }) => {
    const image = await uploadAndDownload(server, await createSidewaysJpeg());

    expect(await image.metadata()).toMatchObject({ width: 40, height: 60 });
    const [red, , blue] = await image
      .extract({ left: 39, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(blue - red).toBeGreaterThan(200);
  });

  test('a JPEG with GPS tags is served with no tags', async ({ server }) => {
    const original = await createSidewaysJpeg();
    expect(await sharp(original).metadata()).toHaveProperty('exif');

    const metadata = await (await uploadAndDownload(server, original)).metadata();

    for (const property of ['exif', 'xmp', 'iptc', 'icc', 'orientation']) {
      expect(metadata).not.toHaveProperty(property);
    }
  });

  test.for([
    { name: 'a transparent PNG', image: createImage().ensureAlpha(0.5).png() },
    { name: 'a 16-bit PNG', image: createImage().toColourspace('rgb16').png() },
    { name: 'a CMYK JPEG', image: createImage().toColourspace('cmyk').jpeg() },
    { name: 'a WebP', image: createImage().webp() },
  ])('$name keeps its colour', async ({ image }, { server }) => {
    const [red, green] = await (
      await uploadAndDownload(server, await image.toBuffer())
    )
      .raw()
      .toBuffer();

    expect(red - green).toBeGreaterThan(150);
  });

  test('a HEIC is decoded', async ({ server }) => {
    // sharp cannot write HEIC. Made with: convert -size 64x96 xc:red red.heic
    const heic = await readFile(new URL('red.heic', import.meta.url));

    const image = await uploadAndDownload(server, heic);

    expect(await image.metadata()).toMatchObject({ format: 'webp', width: 64, height: 96 });
  });

  test('a large photo is served in three sizes', async ({ server }) => {
    const user = await createUser(server);
    const { id } = await uploadPhoto(user, await createImage(2000, 500).jpeg().toBuffer());

    const files = await Promise.all(PHOTO_SIZES.map((size) => user.get(getPhotoPath(id, size))));

    expect(await Promise.all(files.map((file) => sharp(file).metadata()))).toMatchObject([
      { width: 400, height: 100 },
      { width: 960, height: 240 },
      { width: 1600, height: 400 },
    ]);
  });
});

describe('refusals', () => {
  test.for([
    ['an empty file', ''],
    ['a text file', 'This is not a photo.'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('%s is refused', async ([, content], { server }) => {
    expect(await sendUpload(server, Buffer.from(content))).toMatchObject({
      status: 400,
      body: { fields: { file: expect.stringContaining('Choose a JPEG') } },
    });
  });

  test('a truncated JPEG is refused', async ({ server }) => {
    const jpeg = await createImage(800, 800).jpeg().toBuffer();

    expect((await sendUpload(server, jpeg.subarray(0, jpeg.length / 2))).body.code).toBe(
      'unreadable_photo',
    );
  });

  test('a photo is refused while the queue for resizing is full', async () => {
    const jpeg = await createImage().jpeg().toBuffer();

    const results = await Promise.allSettled(Array.from({ length: 30 }, () => resizePhoto(jpeg)));

    expect(results.at(0)).toMatchObject({ status: 'fulfilled' });
    expect(results.at(-1)).toMatchObject({ reason: { statusCode: 429 } });
  });

  test('a photo of 65 megapixels is refused from its header', async ({ server }) => {
    const jpeg = await createImage().jpeg().toBuffer();
    const heightOffset = jpeg.indexOf(JPEG_FRAME_MARKER) + 5;
    jpeg.writeUInt16BE(6500, heightOffset);
    jpeg.writeUInt16BE(10_000, heightOffset + 2);

    expect((await sendUpload(server, jpeg)).body.code).toBe('too_many_pixels');
  });

  test.for([
    { byteCount: MAX_BYTE_COUNT, expectedStatus: 201 },
    { byteCount: MAX_BYTE_COUNT + 1, expectedStatus: 413 },
  ])(
    'a file of $byteCount bytes gets status $expectedStatus',
    async ({ byteCount, expectedStatus }, { server }) => {
      const paddedJpeg = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);

      expect((await sendUpload(server, paddedJpeg)).status).toBe(expectedStatus);
    },
  );

  test.for([
    { name: 'no body', body: undefined },
    { name: 'a JSON body', body: { file: 'photo.jpg' } },
    { name: 'another field name', body: createUploadForm(Buffer.from('content'), 'image') },
  ])('a request with $name is refused by field name', async ({ body }, { server }) => {
    const user = await createUser(server);

    expect(await user.send('POST', '/api/photos', body)).toMatchObject({
      status: 400,
      body: { fields: { file: expect.stringContaining("didn't arrive") } },
    });
  });
});

describe('access', () => {
  test.for([
    { audience: 'owner', expectedReaders: ['owner'] },
    { audience: 'operators', expectedReaders: ['operator'] },
    { audience: 'owner_and_operators', expectedReaders: ['owner', 'operator'] },
    { audience: 'public', expectedReaders: ['owner', 'operator', 'stranger', 'anonymous'] },
  ])(
    'a photo for $audience is readable by $expectedReaders',
    async ({ audience, expectedReaders }, { server }) => {
      const owner = await createUser(server);
      const clients = {
        owner,
        operator: await createOperator(server),
        stranger: await createUser(server),
        anonymous: server.anonymous,
      };
      const { id, url } = await uploadPhoto(owner);
      if (audience !== 'owner') await attachPhoto(server, owner.id, id, audience);

      for (const [name, client] of Object.entries(clients)) {
        expect((await client.send('GET', url)).status, name).toBe(
          expectedReaders.includes(name) ? 200 : 404,
        );
      }
    },
  );

  test.for([
    ['public', 'public, max-age=31536000, immutable'],
    ['owner_and_operators', 'no-store'],
  ])('a photo for %s is served with "%s"', async ([audience, expected], { server }) => {
    const owner = await createUser(server);
    const { id, url } = await uploadPhoto(owner);
    await attachPhoto(server, owner.id, id, audience);

    expect((await owner.send('GET', url)).headers.get('cache-control')).toBe(expected);
  });

  test("another person's upload cannot be attached", async ({ server }) => {
    const { id } = await uploadPhoto(await createUser(server));
    const stranger = await createUser(server);

    await expect(attachPhoto(server, stranger.id, id, 'public')).rejects.toHaveProperty(
      'fields.photoIds',
    );
  });

  test('a verification image cannot be made public', async ({ server }) => {
    const owner = await createUser(server);
    const { id } = await uploadPhoto(owner);
    await attachPhoto(server, owner.id, id, 'operators');

    await expect(attachPhoto(server, owner.id, id, 'public')).rejects.toHaveProperty(
      'fields.photoIds',
    );
  });
});

test('the sweep deletes only the uploads that stayed unattached for a day', async ({ server }) => {
  const owner = await createUser(server);
  const attached = await uploadPhoto(owner);
  await attachPhoto(server, owner.id, attached.id, 'public');
  const expired = await uploadPhoto(owner);
  server.clock.advanceBy(1);
  const recent = await uploadPhoto(owner);
  server.clock.advanceBy(DAY_MS - 1);

  await server.runSweeps();

  const responses = await Promise.all(
    [attached, expired, recent].map(({ url }) => owner.send('GET', url)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 404, 200]);
});
