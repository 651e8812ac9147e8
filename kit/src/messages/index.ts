export { BlockRow } from './block-row';
export { BlockedScreen } from './blocked-screen';
export { ConversationScreen } from './conversation-screen';
export { MessageHistory } from './message-history';
export { useUnreadCounts } from './message-queries';
export { MessageButton, UnreadBadge } from './unread-marks';
