export { BlockedScreen as default } from '@chef-hire/kit/messages';
