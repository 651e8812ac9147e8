/** thumbnail: list rows and avatars. card: full-width list cards. full: the full-screen view. */
export const PHOTO_SIZES = ['thumbnail', 'card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `/api/photos/${photoId}/${size}`;
}
