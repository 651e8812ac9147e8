import type { Feature } from '../../platform/feature';
import { createJobHandler } from '../../platform/jobs/job';
import { abandonTimedOutAttempts } from './abandon-attempt';
import { expireOverdueRequests, expireRequest } from './expire-request';
import { EXPIRE_JOB, RECEIPT_JOB, SETTLE_JOB } from './jobs';
import { registerLifecycleRoutes } from './routes';
import { sendReceipt } from './send-receipt';
import { settleDueEngagements, settleEngagement } from './settle-engagement';

export { applyMove } from './apply-move';
export { requestSettlement } from './jobs';
export { refundCaptured } from './refund-engagement';
export { skipVisits } from './skip-visits';

export const lifecycleFeature: Feature = {
  routes: [registerLifecycleRoutes],
  jobs: [
    createJobHandler(EXPIRE_JOB, expireRequest),
    createJobHandler(SETTLE_JOB, settleEngagement),
    createJobHandler(RECEIPT_JOB, sendReceipt),
  ],
  sweeps: [expireOverdueRequests, abandonTimedOutAttempts, settleDueEngagements],
};
