export { ConversationScreen as default } from '@chef-hire/kit/messages';
