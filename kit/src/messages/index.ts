export { BlockedScreen } from './blocked-screen';
export { ConversationScreen } from './conversation-screen';
export { HelpLinks } from './help-links';
export { MessageButton } from './message-button';
export { MessageHistory } from './message-history';
