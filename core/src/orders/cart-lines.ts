import type { MealSnapshot } from './meal-changes';
import { MAX_QUANTITY, type OrderLineInput } from './schemas';

/** The snapshot lets the cart say what has changed, and name a meal that has left the menu. */
export type CartLine = OrderLineInput & MealSnapshot;

/** The same meal with a different note is a different line. */
export function getLineKey({ mealId, note }: Pick<CartLine, 'mealId' | 'note'>): string {
  return `${mealId}:${note}`;
}

export function countPortions(lines: readonly { quantity: number }[]): number {
  return lines.reduce((sum, { quantity }) => sum + quantity, 0);
}

/** A `quantity` of 0 removes the line. */
export function setLineQuantity(
  lines: readonly CartLine[],
  lineKey: string,
  quantity: number,
): CartLine[] {
  if (quantity <= 0) return lines.filter((line) => getLineKey(line) !== lineKey);
  return lines.map((line) =>
    getLineKey(line) === lineKey ? { ...line, quantity: Math.min(quantity, MAX_QUANTITY) } : line,
  );
}

export function addLine(lines: readonly CartLine[], newLine: CartLine): CartLine[] {
  const lineKey = getLineKey(newLine);
  const existingLine = lines.find((line) => getLineKey(line) === lineKey);
  if (!existingLine) return [...lines, newLine];
  return setLineQuantity(lines, lineKey, existingLine.quantity + newLine.quantity);
}

/** Two lines of one meal that end up with the same note are merged. */
export function setLineNote(lines: readonly CartLine[], lineKey: string, note: string): CartLine[] {
  return lines
    .map((line) => (getLineKey(line) === lineKey ? { ...line, note } : line))
    .reduce<CartLine[]>(addLine, []);
}
