import { isolateText } from '../common/isolate-text';
import { formatAllergenDeclaration } from '../diet/allergen-matches';
import type { OrderLine } from './schemas';

/** What a customer saw of a meal when they chose it. */
export type MealSnapshot = Pick<
  OrderLine,
  'name' | 'unitPrice' | 'containsAllergens' | 'mayContainAllergens'
>;

export function createMealSnapshot(
  meal: Omit<MealSnapshot, 'unitPrice'> & { price: number },
): MealSnapshot {
  const { name, price, containsAllergens, mayContainAllergens } = meal;
  return { name, unitPrice: price, containsAllergens, mayContainAllergens };
}

/** Returns an empty string when neither the price nor the allergens differ. */
export function describeMealChange(
  seen: MealSnapshot,
  current: MealSnapshot,
  formatAmount: (amount: number) => string,
): string {
  const sentences: string[] = [];
  if (seen.unitPrice !== current.unitPrice) {
    sentences.push(
      `${isolateText(current.name)} is now ${formatAmount(current.unitPrice)} (was ${formatAmount(seen.unitPrice)}).`,
    );
  }
  if (formatAllergenDeclaration(seen) !== formatAllergenDeclaration(current)) {
    sentences.push(
      `The allergens of ${isolateText(current.name)} have changed. ${formatAllergenDeclaration(current)}`,
    );
  }
  return sentences.join(' ');
}
