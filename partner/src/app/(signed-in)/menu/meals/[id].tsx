export { EditMealScreen as default } from '../../../../features/menu/meal-screen';
