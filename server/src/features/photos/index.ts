import type { Feature } from '../../platform/feature';
import { deleteUnattachedPhotos } from './photo-rows';
import { registerPhotoRoutes } from './routes';

export { erasePhotoData } from './personal-data';
export { attachPhotos, deletePhotos, storePhoto } from './photo-rows';

export const photosFeature: Feature = {
  routes: [registerPhotoRoutes],
  sweeps: [deleteUnattachedPhotos],
};
