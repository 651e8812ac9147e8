// Separate from kit/messages, so that a tab bar can import it without the conversation screens.
export { useUnreadCounts } from './use-unread-counts';
