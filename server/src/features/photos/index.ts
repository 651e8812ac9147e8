import type { Feature } from '../../platform/feature';
import { deleteUnattachedPhotos } from './photo-rows';
import { registerPhotoRoutes } from './routes';

export { erasePhotoData } from './personal-data';
export { attachPhotos, deletePhotos, storePhoto } from './photo-rows';
export { releasePhotos } from './release-photos';

export const photosFeature: Feature = {
  routes: [registerPhotoRoutes],
  sweeps: [deleteUnattachedPhotos],
};
