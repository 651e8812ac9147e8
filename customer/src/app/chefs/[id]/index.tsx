export { ChefProfileScreen as default } from '../../../features/chef-profile/chef-profile-screen';
