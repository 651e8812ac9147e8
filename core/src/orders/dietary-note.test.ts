import { expect, test } from 'vitest';
import { createDietaryNote } from './dietary-note';

test("the note holds the profile's diets, allergies and preferences", () => {
  const note = createDietaryNote({
    dietaryTags: ['vegan', 'gluten_free'],
    allergens: ['peanuts'],
    allergies: 'kiwi',
    preferences: 'No cilantro',
  });

  expect(note).toBe('Diet: vegan and gluten-free\nAllergies: peanuts; kiwi\nNo cilantro');
});

test('an empty profile gives an empty note', () => {
  expect(
    createDietaryNote({ dietaryTags: [], allergens: [], allergies: '', preferences: '' }),
  ).toBe('');
});
