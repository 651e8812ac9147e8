import type { Feature } from '../../platform/feature';
import { registerApplicationRoutes } from './application-routes';
import { registerCourierRoutes } from './courier-routes';
import { eraseExpiredIdentityPhotos } from './identity-photos';
import { registerProfileRoutes } from './profile-routes';
import { registerScheduleRoutes } from './schedule-routes';

export {
  findOwnChef,
  getActiveChef,
  getOwnChef,
  lockChef,
  lockOwnChef,
  setChefRating,
  type Chef,
} from './chef-rows';
export {
  admitChef,
  reinstateChef,
  rejectChef,
  suspendChef,
  verifyChef,
} from './decide-application';
export { eraseChefData, exportChefData } from './personal-data';
export { releasePhotos } from './release-photos';

export const chefsFeature: Feature = {
  routes: [
    registerApplicationRoutes,
    registerProfileRoutes,
    registerScheduleRoutes,
    registerCourierRoutes,
  ],
  sweeps: [eraseExpiredIdentityPhotos],
};
