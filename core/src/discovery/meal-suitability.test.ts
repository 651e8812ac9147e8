import { expect, test } from 'vitest';
import { isMealExcluded, isMealFitting, type DeclaredMeal } from './meal-suitability';

const PROFILE = { dietaryTags: ['vegan', 'gluten_free'], allergens: ['peanuts'] } as const;

function classifyMeal(fields: Partial<DeclaredMeal>) {
  const meal = { dietaryTags: [], containsAllergens: [], mayContainAllergens: [], ...fields };
  return { isFitting: isMealFitting(meal, PROFILE), isExcluded: isMealExcluded(meal, PROFILE) };
}

test('a meal that suits every diet and matches no allergen fits', () => {
  expect(
    classifyMeal({ dietaryTags: ['vegan', 'gluten_free'], containsAllergens: ['soy'] }),
  ).toEqual({ isFitting: true, isExcluded: false });
});

test('a meal that is not marked for one diet neither fits nor is excluded', () => {
  expect(classifyMeal({ dietaryTags: ['vegan'] })).toEqual({ isFitting: false, isExcluded: false });
});

test('a meal that conflicts with one diet is excluded', () => {
  expect(classifyMeal({ dietaryTags: ['meat', 'gluten_free'] })).toEqual({
    isFitting: false,
    isExcluded: true,
  });
});

test("a meal that may contain the customer's allergen is excluded", () => {
  expect(
    classifyMeal({ dietaryTags: ['vegan', 'gluten_free'], mayContainAllergens: ['peanuts'] }),
  ).toEqual({ isFitting: false, isExcluded: true });
});
