import * as z from 'zod';

export const DIETS = [
  'vegan',
  'vegetarian',
  'pescatarian',
  'halal',
  'kosher',
  'gluten_free',
  'dairy_free',
] as const;
export const dietSchema = z.enum(DIETS, 'Choose a diet from the list.');
export type Diet = z.infer<typeof dietSchema>;

/** What a meal holds, as opposed to the diets that it suits. */
export const CONTENT_TAGS = ['meat', 'pork', 'seafood', 'alcohol', 'honey', 'spicy'] as const;

export const mealTagSchema = z.enum([...DIETS, ...CONTENT_TAGS], 'Choose a tag from the list.');
export type MealTag = z.infer<typeof mealTagSchema>;

/** The 14 allergens of EU Regulation 1169/2011, which cover the 9 of US law. */
export const ALLERGENS = [
  'peanuts',
  'tree_nuts',
  'milk',
  'eggs',
  'gluten',
  'soy',
  'sesame',
  'fish',
  'crustaceans',
  'molluscs',
  'celery',
  'mustard',
  'lupin',
  'sulphites',
] as const;
export const allergenSchema = z.enum(ALLERGENS, 'Choose an allergen from the list.');
export type Allergen = z.infer<typeof allergenSchema>;

export const MEAL_TAG_LABELS: Record<MealTag, string> = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  pescatarian: 'Pescatarian',
  halal: 'Halal',
  kosher: 'Kosher',
  gluten_free: 'Gluten-free',
  dairy_free: 'Dairy-free',
  meat: 'Meat',
  pork: 'Pork',
  seafood: 'Seafood',
  alcohol: 'Alcohol',
  honey: 'Honey',
  spicy: 'Spicy',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  peanuts: 'Peanuts',
  tree_nuts: 'Tree nuts',
  milk: 'Milk',
  eggs: 'Eggs',
  gluten: 'Wheat or gluten',
  soy: 'Soy',
  sesame: 'Sesame',
  fish: 'Fish',
  crustaceans: 'Crustaceans',
  molluscs: 'Molluscs',
  celery: 'Celery',
  mustard: 'Mustard',
  lupin: 'Lupin',
  sulphites: 'Sulphites',
};
