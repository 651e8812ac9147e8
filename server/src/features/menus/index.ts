import type { Feature } from '../../platform/feature';
import { registerCategoryRoutes } from './category-routes';
import { registerMealRoutes } from './meal-routes';
import { registerMenuRoutes } from './menu-routes';

export { eraseMenuData, exportMenuData } from './personal-data';
export { takeMealOffSale } from './take-meal-off-sale';

export const menusFeature: Feature = {
  routes: [registerMenuRoutes, registerCategoryRoutes, registerMealRoutes],
};
