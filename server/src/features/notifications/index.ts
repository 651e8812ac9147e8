import type { Feature } from '../../platform/feature';
import { createJobHandler } from '../../platform/jobs/job';
import { registerNotificationRoutes } from './routes';
import { CHECK_PUSH_RECEIPTS_JOB, checkPushReceipts, SEND_PUSH_JOB, sendPush } from './send-push';
import { SEND_CONTACT_NOTICE_JOB, sendContactNotice } from './send-contact-notice';

export type { Notice } from './notice';
export { notifyUser } from './notify-user';

export const notificationsFeature: Feature = {
  routes: [registerNotificationRoutes],
  jobs: [
    createJobHandler(SEND_PUSH_JOB, sendPush),
    createJobHandler(CHECK_PUSH_RECEIPTS_JOB, checkPushReceipts),
    createJobHandler(SEND_CONTACT_NOTICE_JOB, sendContactNotice),
  ],
};
