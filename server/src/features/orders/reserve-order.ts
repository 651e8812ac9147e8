import { getEarliestServiceDate } from '@chef-hire/core/hours/opening';
import { formatMoney } from '@chef-hire/core/money/format-money';
import { describeMealChange } from '@chef-hire/core/orders/meal-changes';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import type { ChefTerms } from '../chefs';
import { assertNoProblems, type DraftRecheck, type PayableDraft } from '../engagements';
import { selectMealsOnSale, type MenuScope } from './cart-meals';
import { listCartProblems } from './cart-problems';
import { selectKitchenEta } from './kitchen-eta';
import { priceCart, type LineSnapshot, type PricedCart } from './price-cart';
import { replaceOrder } from './save-order-draft';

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

interface Reservation {
  engagementId: string;
  serviceDate: string;
  prepMinutes: number;
  mealIds: string[];
  quantities: number[];
  now: Date;
}

/** The day and the prep time can differ from the draft's, and need no consent. */
const insertReservation = precompileQuery(
  (
    _db,
    { engagementId, serviceDate, prepMinutes, mealIds, quantities, now }: Placeholders<Reservation>,
  ) => sql`
    with updated_order as (
      update orders
      set service_date = ${serviceDate}, prep_minutes = ${prepMinutes}, eta_at = ${selectKitchenEta(now, prepMinutes)}
      where engagement_id = ${engagementId} returning engagement_id, service_date
    )
    insert into portion_reservations (engagement_id, service_date, meal_id, quantity)
    select * from updated_order, unnest((select ${mealIds}::uuid[]), (select ${quantities}::integer[]))
  `,
);

/** Meals without a daily limit are reserved too, so that a limit which the chef sets later counts them. */
async function reservePortions(
  { db, now }: Transaction,
  engagementId: string,
  { meals, serviceDate, timing }: PricedCart,
): Promise<void> {
  await insertReservation(db, {
    engagementId,
    serviceDate,
    prepMinutes: timing.prepMinutes,
    mealIds: meals.map(({ id }) => id),
    quantities: meals.map(({ cartQuantity }) => cartQuantity),
    now,
  });
}

/** The order as the customer saw it, and its meals as they are now. */
const selectSeenOrder = precompileQuery(
  (db, { engagementId, ...scope }: Placeholders<MenuScope & { engagementId: string }>) =>
    db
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
        selectMealsOnSale(
          db,
          scope,
          sql`array(select meal_id from order_lines where engagement_id = ${engagementId})`,
        ).as('meals'),
      ])
      .where('engagementId', '=', engagementId),
);

/** Prices the draft again, and throws if it can no longer be ordered. The caller holds the chef's lock. */
export async function recheckOrder(
  tx: Transaction,
  draft: PayableDraft,
  chef: ChefTerms,
): Promise<DraftRecheck> {
  const [seenOrder] = await selectSeenOrder(tx.db, {
    engagementId: draft.id,
    chefId: chef.id,
    earliestServiceDate: getEarliestServiceDate(tx.now),
  });
  if (!seenOrder) throw new NotFoundError('order');

  const { lines, meals, tip, windowStartAt, ...travel } = seenOrder;
  const cart = priceCart(
    tx,
    { chef, destination: draft.address, travel, lines, tip, windowStartAt },
    meals,
  );
  assertNoProblems(listCartProblems(cart, draft.currency, tx.now));

  return {
    total: cart.totals.total,
    changes: listLineChanges(lines, cart.snapshots, draft.currency),
    allergenDeclarations: cart.snapshots,
    saveChanges: () => replaceOrder(tx, draft.id, cart),
    reserveCapacity: () => reservePortions(tx, draft.id, cart),
  };
}

export async function releasePortions({ db }: Transaction, engagementId: string): Promise<void> {
  await db.deleteFrom('portionReservations').where('engagementId', '=', engagementId).execute();
}
