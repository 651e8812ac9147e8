export { ProfileScreen as default } from '../../../features/kitchen/profile-screen';
