import { expect, test } from 'vitest';
import { getDietFit } from './diet-fit';
import { DIETS } from './vocabulary';

test.each(DIETS)('a meal tagged %s suits that diet', (diet) => {
  expect(getDietFit({ dietaryTags: [diet], containsAllergens: [] }, diet)).toBe('suits');
});

test.each(DIETS)('a meal without tags is not marked for %s', (diet) => {
  expect(getDietFit({ dietaryTags: [], containsAllergens: [] }, diet)).toBe('not_marked');
});

test.each([
  ['vegan', 'vegetarian', 'suits'],
  ['vegan', 'dairy_free', 'suits'],
  ['vegetarian', 'pescatarian', 'suits'],
  ['vegetarian', 'vegan', 'not_marked'],
  ['vegan', 'halal', 'not_marked'],
  ['meat', 'halal', 'not_marked'],
  ['seafood', 'pescatarian', 'not_marked'],
  ['honey', 'vegetarian', 'not_marked'],
  ['honey', 'vegan', 'conflicts'],
  ['meat', 'vegan', 'conflicts'],
  ['meat', 'pescatarian', 'conflicts'],
  ['seafood', 'vegetarian', 'conflicts'],
  ['alcohol', 'halal', 'conflicts'],
  ['pork', 'kosher', 'conflicts'],
] as const)('the tag %s, for the diet %s, gives "%s"', (tag, diet, expectedFit) => {
  expect(getDietFit({ dietaryTags: [tag], containsAllergens: [] }, diet)).toBe(expectedFit);
});

test.each([
  ['milk', 'vegan'],
  ['milk', 'dairy_free'],
  ['fish', 'vegetarian'],
  ['crustaceans', 'kosher'],
  ['gluten', 'gluten_free'],
] as const)('the allergen %s conflicts with %s, even on a meal tagged so', (allergen, diet) => {
  expect(getDietFit({ dietaryTags: [diet], containsAllergens: [allergen] }, diet)).toBe(
    'conflicts',
  );
});

test('milk does not conflict with a vegetarian diet', () => {
  const meal = { dietaryTags: ['vegetarian'], containsAllergens: ['milk'] } as const;
  expect(getDietFit(meal, 'vegetarian')).toBe('suits');
});
