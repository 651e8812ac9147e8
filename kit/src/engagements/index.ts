export { cacheEngagement, useEngagement, useEngagementList, useInbox } from './engagement-queries';
export {
  formatDeliveryWindow,
  formatEngagementTitle,
  formatItemCount,
  formatTimestamp,
} from './format-engagement';
export { MoveButtons } from './move-buttons';
export { RefundNotice } from './refund-notice';
export { StatusBadge } from './status-badge';
export { Timeline } from './timeline';
