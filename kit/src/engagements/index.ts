export { EngagementPriceLines } from './engagement-price-lines';
export { cacheEngagement, useEngagement, useEngagementList } from './engagement-queries';
export {
  formatDeliveryWindow,
  formatEngagementTitle,
  formatItemCount,
  formatTimestamp,
} from './format-engagement';
export { MoveButtons } from './move-buttons';
export { getAuthorName, getOtherPartyName } from './party-names';
export { ReasonField, requiredReasonSchema } from './reason-field';
export { RefundNotice } from './refund-notice';
export { StatusBadge } from './status-badge';
export { Timeline } from './timeline';
export { UnreadBadge, useUnreadCounts } from './unread-messages';
