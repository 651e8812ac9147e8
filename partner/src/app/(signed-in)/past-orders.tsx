export { PastOrdersScreen as default } from '../../features/inbox/past-orders-screen';
