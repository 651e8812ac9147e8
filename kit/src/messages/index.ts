export { BlockedScreen } from './blocked-screen';
export { ConversationScreen } from './conversation-screen';
export { HelpLinks } from './help-links';
export { MessageHistory } from './message-history';
export { MessageButton, UnreadBadge } from './unread-marks';
