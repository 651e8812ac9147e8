import { formatMoney } from '@chef-hire/core/money/format-money';
import { describeMealChange } from '@chef-hire/core/orders/meal-changes';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../../platform/database/transaction';
import type { Chef } from '../chefs';
import { assertNoProblems, type DraftRecheck, type PayableDraft } from '../engagements';
import { listCartProblems } from './cart-problems';
import { priceCart, type LineSnapshot, type PricedCart } from './price-cart';
import { writeOrder } from './save-order-draft';

function listLineChanges(
  seenLines: LineSnapshot[],
  currentLines: LineSnapshot[],
  currency: string,
): DraftRecheck['changes'] {
  const changes: DraftRecheck['changes'] = {};
  for (const [index, seen] of seenLines.entries()) {
    const description = describeMealChange(seen, currentLines[index] ?? seen, (amount) =>
      formatMoney(amount, currency),
    );
    if (description) changes[`lines.${index}`] = description;
  }
  return changes;
}

/** Meals without a daily limit are reserved too, so that a limit which the chef sets later counts them. */
async function reservePortions(
  { db }: Transaction,
  engagementId: string,
  { meals, serviceDate, timing }: PricedCart,
): Promise<void> {
  await db
    // The day and the prep time can differ from the draft's, and need no consent.
    .with('updatedOrder', (query) =>
      query
        .updateTable('orders')
        .set({ serviceDate, prepMinutes: timing.prepMinutes })
        .where('engagementId', '=', engagementId),
    )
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
    .select((builder) => [
      'tip',
      'windowStartAt',
      'roadDistanceMeters',
      'travelMinutes',
      jsonArrayFrom(
        builder
          .selectFrom('orderLines')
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
