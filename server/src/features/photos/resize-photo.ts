import { SECOND_MS } from '@chef-hire/core/common/durations';
import { MAX_PHOTO_MEGAPIXELS } from '@chef-hire/core/photos/photo-limits';
import { PHOTO_EDGE_PIXELS, PHOTO_SIZES, type PhotoSize } from '@chef-hire/core/photos/photo-path';
import { Piscina } from 'piscina';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { InvalidFieldError } from '../../platform/errors';

export const PHOTO_CONTENT_TYPE = 'image/webp';

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);

interface PhotoFile {
  size: PhotoSize;
  content: Buffer;
}

interface RgbaBitmap {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

/** The prebuilt sharp has no HEVC decoder. The thread ends when idle, which frees its WebAssembly memory. */
const heicDecoder = new Piscina<Uint8Array, RgbaBitmap>({
  filename: new URL('decode-heic.worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * SECOND_MS,
  execArgv: [],
});

function rejectUnreadablePhoto(): never {
  throw new InvalidFieldError(
    'file',
    "We couldn't read this file as a photo. Choose a JPEG, PNG, WebP or HEIC image.",
    'unreadable_photo',
  );
}

/** Reads only the header, so that a refusal is quick. */
async function readAcceptedMetadata(bytes: Uint8Array): Promise<Metadata> {
  if (bytes.length === 0) rejectUnreadablePhoto();
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadablePhoto);
  if (!ACCEPTED_FORMATS.has(metadata.format)) rejectUnreadablePhoto();

  // Rounded down, as camera makers do: a "64 MP" sensor has 9248 × 6944 pixels.
  const megapixels = Math.floor((metadata.width * metadata.height) / 1_000_000);
  if (megapixels > MAX_PHOTO_MEGAPIXELS) {
    throw new InvalidFieldError(
      'file',
      `This photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one.`,
      'too_many_pixels',
    );
  }
  return metadata;
}

async function openUprightImage(bytes: Uint8Array, metadata: Metadata): Promise<Sharp> {
  // Some phones write JPEGs that raise harmless decoder warnings.
  if (metadata.compression !== 'hevc') return sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { width, height, data } = await heicDecoder.run(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function shrinkImage(image: Sharp, size: PhotoSize): Sharp {
  const edgePixels = PHOTO_EDGE_PIXELS[size];
  return image.resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes once. Every size is then encoded from raw pixels, which carry no metadata. */
async function encodeSizes(image: Sharp): Promise<PhotoFile[]> {
  const { data, info } = await shrinkImage(image, 'full')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return Promise.all(
    PHOTO_SIZES.map(async (size) => ({
      size,
      content: await shrinkImage(sharp(data, { raw }), size).webp({ effort: 2 }).toBuffer(),
    })),
  );
}

/** Returns every size of the photo, upright and without metadata. */
export async function resizePhoto(bytes: Uint8Array): Promise<PhotoFile[]> {
  const metadata = await readAcceptedMetadata(bytes);
  return openUprightImage(bytes, metadata).then(encodeSizes).catch(rejectUnreadablePhoto);
}
