import { PHOTO_EDGE_PIXELS } from '@chef-hire/core/photos/photo-path';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { CameraPermissionError, UPLOAD_QUALITY, type PhotoSource } from './photo-source';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  // The system's library picker needs no permission.
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError();
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

async function shrinkPhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<Blob> {
  const context = ImageManipulator.manipulate(uri);
  const edgePixels = PHOTO_EDGE_PIXELS.full;
  if (Math.max(width, height) > edgePixels) {
    context.resize(width > height ? { width: edgePixels } : { height: edgePixels });
  }

  const image = await context.renderAsync();
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_QUALITY });
    // Expo's fetch uploads a File, and rejects React Native's `{ uri, name, type }` parts.
    return new File(result.uri);
  } finally {
    image.release();
    context.release();
  }
}

/** Returns up to `maxCount` photos, resized for upload. Returns none if the person cancels. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<Blob[]> {
  const { assets } = await launchPicker(source, maxCount);
  const photos: Blob[] = [];
  // One at a time, because each decoded bitmap can take hundreds of megabytes.
  for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await shrinkPhoto(asset));
  return photos;
}
