import type { Feature } from '../../platform/feature';
import { createJobHandler } from '../../platform/jobs/job';
import { registerApplicationRoutes } from './application-routes';
import { registerCourierRoutes } from './courier-routes';
import { eraseExpiredIdentityPhotos } from './identity-photos';
import { registerChefProfileRoutes } from './chef-profile-routes';
import { registerScheduleRoutes } from './schedule-routes';
import { SEND_COURIER_INVITATION_JOB, sendCourierInvitation } from './send-courier-invitation';

export {
  CHEF_TERMS_COLUMNS,
  findOwnChef,
  getActiveChef,
  getOwnChef,
  lockChef,
  setChefRating,
  type Chef,
  type ChefTerms,
} from './chef-rows';
export {
  admitChef,
  reinstateChef,
  rejectChef,
  suspendChef,
  verifyChef,
} from './decide-application';
export { runKitchenTransaction } from './edit-kitchen';
export { eraseChefData, exportChefData } from './personal-data';
export { selectOwnChefId } from './select-own-chef-id';
export { IS_WAITING_CHEF } from './submit-application';

export const chefsFeature: Feature = {
  routes: [
    registerApplicationRoutes,
    registerChefProfileRoutes,
    registerScheduleRoutes,
    registerCourierRoutes,
  ],
  jobs: [createJobHandler(SEND_COURIER_INVITATION_JOB, sendCourierInvitation)],
  sweeps: [eraseExpiredIdentityPhotos],
};
