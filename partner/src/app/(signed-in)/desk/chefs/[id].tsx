export { ChefCaseScreen as default } from '../../../../features/desk/chef-case-screen';
