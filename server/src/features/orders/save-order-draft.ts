import type { OrderDraft } from '@chef-hire/core/orders/schemas';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { assertNoProblems, saveDraft } from '../engagements';
import { listCartProblems } from './cart-problems';
import type { PricedCart } from './price-cart';
import { priceOrderDraft } from './quote-order';

/** Replaces the order's rows with snapshots of `cart`. */
export async function writeOrder(
  { db }: Transaction,
  engagementId: string,
  cart: PricedCart,
): Promise<void> {
  const { total, ...fees } = cart.totals;
  await db.deleteFrom('orders').where('engagementId', '=', engagementId).execute();
  await db
    .insertInto('orders')
    .values({
      engagementId,
      ...fees,
      ...cart.travel,
      ...cart.timing,
      windowStartAt: cart.windowStartAt,
      serviceDate: cart.serviceDate,
    })
    .execute();
  await db
    .insertInto('orderLines')
    .values(cart.snapshots.map((snapshot, sort) => ({ ...snapshot, engagementId, sort })))
    .execute();
}

export async function saveOrderDraft(
  context: Context,
  customerId: string,
  id: string,
  draft: OrderDraft,
): Promise<void> {
  const { cart, address } = await priceOrderDraft(context, customerId, draft);
  assertNoProblems(listCartProblems(cart, context.settings.currency, context.clock.now()));

  await runTransaction(context, async (tx) => {
    await saveDraft(tx, {
      id,
      kind: 'order',
      customerId,
      chefId: cart.chef.id,
      description: cart.snapshots.map(({ quantity, name }) => `${quantity} × ${name}`).join(', '),
      total: cart.totals.total,
      address,
      dietaryNote: draft.dietaryNote,
    });
    await writeOrder(tx, id, cart);
  });
}
