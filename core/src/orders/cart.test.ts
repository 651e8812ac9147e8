import { describe, expect, test } from 'vitest';
import type { MenuMeal } from '../menus/menu';
import { formatMoney } from '../money/format-money';
import { listCartChanges, listCartItems, listPricedLines } from './cart-items';
import { addLine, getLineKey, setLineNote, setLineQuantity, type CartLine } from './cart-lines';
import { createMealSnapshot } from './meal-changes';

const CURRY: MenuMeal = {
  id: 'curry',
  name: 'Curry',
  description: '',
  price: 1500,
  dietaryTags: [],
  containsAllergens: [],
  mayContainAllergens: [],
  prepMinutes: 20,
  photoId: null,
  available: true,
  portionsLeft: null,
};
const RICE: MenuMeal = { ...CURRY, id: 'rice', name: 'Rice', price: 300 };

function createLine(meal: MenuMeal, fields: Partial<CartLine> = {}): CartLine {
  return { ...createMealSnapshot(meal), mealId: meal.id, quantity: 1, note: '', ...fields };
}

function listItems(lines: CartLine[], meals: MenuMeal[]) {
  return listCartItems(lines, {
    serviceDate: '2027-02-12',
    categories: [{ id: 'mains', name: 'Mains', meals }],
  });
}

describe('cart lines', () => {
  test('the same meal with the same note raises the quantity', () => {
    expect(addLine([createLine(CURRY)], createLine(CURRY, { quantity: 2 }))).toMatchObject([
      { quantity: 3 },
    ]);
  });

  test('the same meal with another note makes a second line', () => {
    const lines = addLine(
      [createLine(CURRY, { note: 'no peanuts' })],
      createLine(CURRY, { note: 'extra hot' }),
    );

    expect(lines.map(({ note }) => note)).toEqual(['no peanuts', 'extra hot']);
  });

  test('a quantity stops at 99', () => {
    expect(
      addLine([createLine(CURRY, { quantity: 98 })], createLine(CURRY, { quantity: 2 })),
    ).toMatchObject([{ quantity: 99 }]);
  });

  test('a quantity of 0 removes only that line', () => {
    const hotCurry = createLine(CURRY, { note: 'extra hot' });

    expect(setLineQuantity([createLine(CURRY), hotCurry], getLineKey(hotCurry), 0)).toEqual([
      createLine(CURRY),
    ]);
  });

  test("a note edited to equal another line's merges the two lines", () => {
    const plainCurry = createLine(CURRY, { quantity: 2 });
    const lines = [plainCurry, createLine(CURRY, { note: 'mild' })];

    expect(setLineNote(lines, getLineKey(plainCurry), 'mild')).toMatchObject([
      { note: 'mild', quantity: 3 },
    ]);
  });
});

describe('a cart compared with the menu', () => {
  test("lines follow the menu's order", () => {
    const items = listItems([createLine(RICE), createLine(CURRY)], [CURRY, RICE]);

    expect(items.map(({ line }) => line.name)).toEqual(['Curry', 'Rice']);
  });

  test("a line costs the menu's current price", () => {
    const items = listItems([createLine(CURRY)], [{ ...CURRY, price: 1700 }]);

    expect(listPricedLines(items)).toMatchObject([{ unitPrice: 1700 }]);
  });

  test('sold-out and deleted meals are not priced', () => {
    const items = listItems(
      [createLine(CURRY), createLine(RICE)],
      [{ ...CURRY, available: false }],
    );

    expect(listPricedLines(items)).toEqual([]);
  });

  test.for<[string, MenuMeal[], string[]]>([
    ['no change', [CURRY], []],
    ['a new price', [{ ...CURRY, price: 1700 }], ['Curry is now $17.00 (was $15.00).']],
    [
      'a new allergen',
      [{ ...CURRY, mayContainAllergens: ['sesame'] }],
      ['The allergens of Curry have changed. May contain sesame.'],
    ],
    ['a sold-out meal', [{ ...CURRY, available: false }], ['Curry is no longer available.']],
    ['a deleted meal', [], ['Curry is no longer available.']],
  ])('two lines of one meal report %s once', ([, meals, expectedChanges]) => {
    const items = listItems([createLine(CURRY), createLine(CURRY, { note: 'mild' })], meals);

    expect(listCartChanges(items, (amount) => formatMoney(amount, 'USD'))).toEqual(expectedChanges);
  });
});
