export { NewMealScreen as default } from '../../../../features/menu/meal-screen';
