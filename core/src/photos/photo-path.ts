/** thumbnail: list rows and avatars. card: full-width list cards. full: the full-screen view. */
export const PHOTO_SIZES = ['thumbnail', 'card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `/api/photos/${photoId}/${size}`;
}

/** The longest edge of each size. */
export const PHOTO_EDGE_PIXELS: Record<PhotoSize, number> = {
  thumbnail: 400,
  card: 960,
  full: 1600,
};
