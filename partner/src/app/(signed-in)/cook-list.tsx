export { CookListScreen as default } from '../../features/cook-list/cook-list-screen';
