import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from '@chef-hire/core/photos/photo-limits';
import { fetchClient, readData } from '../data';
import { UserFacingError } from '../format';

/** Returns the photo's id. */
export async function uploadPhoto(photo: Blob): Promise<string> {
  // The server would give the same answer, but only after a long upload.
  if (photo.size > MAX_PHOTO_BYTES) throw new UserFacingError(PHOTO_TOO_LARGE_MESSAGE);

  const form = new FormData();
  form.append('file', photo);
  const { id } = await readData(
    // The generated type describes a binary field as a string.
    fetchClient.POST('/api/photos', { body: { file: '' }, bodySerializer: () => form }),
  );
  return id;
}
