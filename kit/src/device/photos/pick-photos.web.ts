import { PHOTO_EDGE_PIXELS } from '@chef-hire/core/photos/photo-path';
import { UPLOAD_QUALITY, type PhotoSource } from './photo-source';

/** A phone's browser offers the camera in its own file chooser. */
export const PHOTO_SOURCES: PhotoSource[] = ['library'];

/** expo-image-picker rejects a file without a MIME type, which is how some systems report HEIC. */
function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp,.heic,.heif';
  input.multiple = allowsMultiple;
  input.hidden = true;
  // Safari sends no event to a detached input.
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

async function shrinkPhoto(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  try {
    const scale = PHOTO_EDGE_PIXELS.full / Math.max(bitmap.width, bitmap.height);
    if (scale >= 1) return file;

    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    const context = canvas.getContext('2d');
    if (!context) return file;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: file.type, quality: UPLOAD_QUALITY });
  } finally {
    bitmap.close();
  }
}

export async function pickPhotos(_source: PhotoSource, maxCount: number): Promise<Blob[]> {
  const files = (await chooseFiles(maxCount > 1)).slice(0, maxCount);
  // A file that the browser cannot decode, such as HEIC, is left for the server to decode or refuse.
  return Promise.all(files.map((file) => shrinkPhoto(file).catch(() => file)));
}
