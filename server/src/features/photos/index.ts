import type { Feature } from '../../platform/feature';
import { deleteUnattachedPhotos } from './photo-records';
import { registerPhotoRoutes } from './routes';

export {
  attachPhotos,
  deletePhotos,
  erasePhotoData,
  exportPhotoData,
  storePhoto,
} from './photo-records';

export const photosFeature: Feature = {
  routes: [registerPhotoRoutes],
  sweeps: [deleteUnattachedPhotos],
};
