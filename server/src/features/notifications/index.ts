import type { Feature } from '../../platform/feature';
import { createJobHandler } from '../../platform/jobs/job';
import { SEND_NOTICE_JOB, sendNotice } from './notify-user';
import { registerNotificationRoutes } from './routes';
import { CHECK_PUSH_RECEIPTS_JOB, checkPushReceipts } from './send-push';

export type { Notice } from './notice';
export { notifyUser } from './notify-user';

export const notificationsFeature: Feature = {
  routes: [registerNotificationRoutes],
  jobs: [
    createJobHandler(SEND_NOTICE_JOB, sendNotice),
    createJobHandler(CHECK_PUSH_RECEIPTS_JOB, checkPushReceipts),
  ],
};
