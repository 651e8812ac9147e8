export { requestPushPermission, usePushNotifications } from './push-notifications';
