import type { Feature } from '../../platform/feature';
import { deleteExpiredDrafts } from './drafts';
import { registerInboxRoutes } from './inbox-routes';
import { registerEngagementRoutes } from './routes';

export {
  assertCanRequest,
  checkDraftParties,
  getDraftParties,
  lockDraftAndChef,
  selectDraftParties,
  type DraftPartyIds,
} from './draft-parties';
export {
  assertNoProblems,
  createPaymentPendingError,
  reviseDraft,
  saveDraft,
  type DraftRecheck,
  type PayableDraft,
} from './drafts';
export {
  createEngagementNotFoundError,
  getEngagement,
  getEngagementForViewer,
  lockEngagement,
  lockEngagementForViewer,
  type EngagementAccess,
  type EngagementRecord,
} from './engagement-record';
export { HAS_PENDING_PAYMENT, IS_ACTIVE_ENGAGEMENT, matchParty } from './filters';
export { lockParties } from './lock-parties';
export { collectMoveFacts } from './move-facts';
export { notifyParty, type PartyNotice } from './notify-party';
export { eraseEngagementData, exportEngagementData } from './personal-data';
export { publishChange, publishStatus } from './publish-events';
export { getAmountDue, recordRefund, recordSettledMoney, type Refund } from './record-money';
export { recordStatus } from './record-status';
export { viewEngagement, viewEngagementAs } from './view-engagement';

export const engagementsFeature: Feature = {
  routes: [registerEngagementRoutes, registerInboxRoutes],
  sweeps: [deleteExpiredDrafts],
};
