import { expect, test } from 'vitest';
import { findTagContradiction } from './tag-contradictions';

test('a diet that another tag rules out is a contradiction', () => {
  expect(findTagContradiction({ dietaryTags: ['halal', 'pork'], containsAllergens: [] })).toBe(
    `A meal with pork can't be marked "Halal". Change one of them.`,
  );
});

test('every allergen that rules out the diet is named', () => {
  expect(
    findTagContradiction({ dietaryTags: ['vegan'], containsAllergens: ['milk', 'soy', 'eggs'] }),
  ).toContain('with milk and eggs');
});

test('tags that agree with each other and with the allergens are accepted', () => {
  expect(
    findTagContradiction({ dietaryTags: ['vegetarian', 'honey'], containsAllergens: ['milk'] }),
  ).toBeUndefined();
});
