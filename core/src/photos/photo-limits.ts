const MAX_PHOTO_MEGABYTES = 20;

export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 64;

export const PHOTO_TOO_LARGE_MESSAGE = `This photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`;
