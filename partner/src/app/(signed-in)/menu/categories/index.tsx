export { CategoriesScreen as default } from '../../../../features/menu/categories-screen';
