import { MAX_PHOTO_MEGAPIXELS } from '@chef-hire/core/photos/photo-limits';
import { PHOTO_EDGE_PIXELS, PHOTO_SIZES, type PhotoSize } from '@chef-hire/core/photos/photo-path';
import sharp, { type Metadata, type Sharp } from 'sharp';

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);

export interface PhotoFile {
  size: PhotoSize;
  content: Buffer;
}

export type RefusalCode = 'unreadable_photo' | 'too_many_pixels';

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

/** Needs only the file's header, so that a refusal is quick. */
function findRefusal({ format, width, height }: Metadata): RefusalCode | undefined {
  if (!ACCEPTED_FORMATS.has(format)) return 'unreadable_photo';
  // Rounded down, as camera makers do: a "64 MP" sensor has 9248 × 6944 pixels.
  const megapixels = Math.floor((width * height) / 1_000_000);
  return megapixels > MAX_PHOTO_MEGAPIXELS ? 'too_many_pixels' : undefined;
}

async function openUprightImage(bytes: Uint8Array, metadata: Metadata): Promise<Sharp> {
  // Some phones write JPEGs that raise harmless decoder warnings.
  if (metadata.compression !== 'hevc') return sharp(bytes, { autoOrient: true, failOn: 'error' });

  // The prebuilt sharp has no HEVC decoder. This one is slow to load, and applies the rotation itself.
  const { default: decodeHeic } = await import('heic-decode');
  const { width, height, data } = await decodeHeic({ buffer: bytes });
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

export default async function processUpload(bytes: Uint8Array): Promise<PhotoFile[] | RefusalCode> {
  try {
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
    return findRefusal(metadata) ?? (await encodeSizes(await openUprightImage(bytes, metadata)));
  } catch {
    return 'unreadable_photo';
  }
}
