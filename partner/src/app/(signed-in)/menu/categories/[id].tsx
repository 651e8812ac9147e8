export { CategoryScreen as default } from '../../../../features/menu/category-screen';
