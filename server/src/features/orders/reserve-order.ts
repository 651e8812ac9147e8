import { formatAllergenDeclaration } from '@chef-hire/core/diet/allergen-matches';
import { formatMoney } from '@chef-hire/core/money/format-money';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../../platform/database/transaction';
import type { Chef } from '../chefs';
import { assertNoProblems, type DraftRecheck, type PayableDraft } from '../engagements';
import { listCartProblems } from './cart-problems';
import { priceCart, type LineSnapshot, type PricedCart } from './price-cart';
import { writeOrder } from './save-order-draft';

function describeLineChange(seen: LineSnapshot, current: LineSnapshot, currency: string): string {
  const sentences: string[] = [];
  if (seen.unitPrice !== current.unitPrice) {
    sentences.push(
      `${current.name} is now ${formatMoney(current.unitPrice, currency)} (was ${formatMoney(seen.unitPrice, currency)}).`,
    );
  }
  if (formatAllergenDeclaration(seen) !== formatAllergenDeclaration(current)) {
    sentences.push(
      `The allergens of ${current.name} have changed. ${formatAllergenDeclaration(current)}`,
    );
  }
  return sentences.join(' ');
}

function listLineChanges(
  seenLines: LineSnapshot[],
  currentLines: LineSnapshot[],
  currency: string,
): DraftRecheck['changes'] {
  const changes: DraftRecheck['changes'] = {};
  for (const [index, seen] of seenLines.entries()) {
    const description = describeLineChange(seen, currentLines[index] ?? seen, currency);
    if (description) changes[`lines.${index}`] = description;
  }
  return changes;
}

/** Meals without a daily limit are reserved too, so that a limit which the chef sets later counts them. */
async function reservePortions(
  { db }: Transaction,
  engagementId: string,
  { meals, serviceDate }: PricedCart,
): Promise<void> {
  await db
    .insertInto('portionReservations')
    .values(
      meals.map(({ id, cartQuantity }) => ({
        engagementId,
        mealId: id,
        serviceDate,
        quantity: cartQuantity,
      })),
    )
    .execute();
}

/** Prices the draft again, and throws if it can no longer be ordered. The caller holds the chef's lock. */
export async function recheckOrder(
  tx: Transaction,
  draft: PayableDraft,
  chef: Chef,
): Promise<DraftRecheck> {
  const { lines, tip, windowStartAt, ...travel } = await tx.db
    .selectFrom('orders')
    .select(({ selectFrom }) => [
      'tip',
      'windowStartAt',
      'roadDistanceMeters',
      'travelMinutes',
      jsonArrayFrom(
        selectFrom('orderLines')
          .selectAll('orderLines')
          .whereRef('orderLines.engagementId', '=', 'orders.engagementId')
          .orderBy('sort'),
      ).as('lines'),
    ])
    .where('engagementId', '=', draft.id)
    .executeTakeFirstOrThrow();

  const cart = await priceCart(tx, {
    chef,
    destination: draft.address,
    travel,
    lines,
    tip,
    windowStartAt,
  });
  assertNoProblems(listCartProblems(cart, draft.currency, tx.now));

  return {
    total: cart.totals.total,
    changes: listLineChanges(lines, cart.snapshots, draft.currency),
    allergenDeclarations: cart.snapshots,
    saveChanges: () => writeOrder(tx, draft.id, cart),
    reserveCapacity: () => reservePortions(tx, draft.id, cart),
  };
}

export async function releasePortions({ db }: Transaction, engagementId: string): Promise<void> {
  await db.deleteFrom('portionReservations').where('engagementId', '=', engagementId).execute();
}
