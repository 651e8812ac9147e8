import { expect, test } from 'vitest';
import {
  findAllergenMatches,
  formatAllergenMatch,
  formatAllergens,
  hasAllergies,
} from './allergen-matches';

const SATAY = { containsAllergens: ['peanuts', 'soy'], mayContainAllergens: ['sesame'] } as const;

test("only the customer's allergens match, each with its certainty", () => {
  expect(findAllergenMatches(SATAY, ['peanuts', 'sesame', 'milk'])).toEqual([
    { allergen: 'peanuts', certainty: 'contains' },
    { allergen: 'sesame', certainty: 'may_contain' },
  ]);
});

test('an allergen in both lists matches once, as contained', () => {
  const meal = { containsAllergens: ['eggs'], mayContainAllergens: ['eggs'] } as const;
  expect(findAllergenMatches(meal, ['eggs'])).toEqual([
    { allergen: 'eggs', certainty: 'contains' },
  ]);
});

test('a match is worded by its certainty', () => {
  expect(findAllergenMatches(SATAY, ['peanuts', 'sesame']).map(formatAllergenMatch)).toEqual([
    'Contains peanuts',
    'May contain sesame',
  ]);
});

test('a list of allergens reads as part of a sentence', () => {
  expect(formatAllergens(['tree_nuts', 'milk', 'soy'])).toBe('tree nuts, milk and soy');
});

test.each([
  [{ allergens: [], allergies: '' }, false],
  [{ allergens: ['fish'], allergies: '' }, true],
  [{ allergens: [], allergies: 'Kiwi' }, true],
] as const)('the profile %j has allergies: %s', (profile, expected) => {
  expect(hasAllergies(profile)).toBe(expected);
});
