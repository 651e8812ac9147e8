import { getPhotoPath, type PhotoSize } from '@chef-hire/core/photos/photo-path';
import { Platform } from 'react-native';

function resolveServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL for iOS and Android builds");
}

export const SERVER_URL = resolveServerUrl();

export function getPhotoUrl(
  photoId: string | null | undefined,
  size: PhotoSize,
): string | undefined {
  return photoId ? SERVER_URL + getPhotoPath(photoId, size) : undefined;
}
