import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { OrderDraft } from '@chef-hire/core/orders/schemas';
import { sql, type Insertable } from 'kysely';
import type { Context } from '../../platform/context';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Orders } from '../../platform/database/tables.gen';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { assertNoProblems, saveDraft } from '../engagements';
import { listCartProblems } from './cart-problems';
import type { PricedCart } from './price-cart';
import { priceOrderDraft } from './quote-order';

const LINE_COLUMNS = [
  'engagementId',
  'sort',
  'mealId',
  'name',
  'categoryName',
  'unitPrice',
  'quantity',
  'note',
  'containsAllergens',
  'mayContainAllergens',
] as const;

const insertOrderWithLines = precompileQuery(
  (db, { linesJson, ...order }: Placeholders<Insertable<Orders> & { linesJson: string }>) =>
    db
      .with('newOrder', (query) => query.insertInto('orders').values(order))
      .insertInto('orderLines')
      .columns(LINE_COLUMNS).expression(sql`
      select ${order.engagementId}, line.* from json_to_recordset(${linesJson}) as line (
        sort integer, "mealId" uuid, name text, "categoryName" text, "unitPrice" integer,
        quantity integer, note text, "containsAllergens" text[], "mayContainAllergens" text[]
      )
    `),
);

async function insertOrder(
  { db }: Transaction,
  engagementId: string,
  cart: PricedCart,
): Promise<void> {
  const { total, ...fees } = cart.totals;
  const { travel, timing, windowStartAt, serviceDate } = cart;
  const linesJson = JSON.stringify(cart.snapshots.map((snapshot, sort) => ({ sort, ...snapshot })));
  await insertOrderWithLines(db, {
    engagementId,
    ...fees,
    ...travel,
    ...timing,
    windowStartAt,
    serviceDate,
    linesJson,
  });
}

export async function replaceOrder(
  tx: Transaction,
  engagementId: string,
  cart: PricedCart,
): Promise<void> {
  await tx.db.deleteFrom('orders').where('engagementId', '=', engagementId).execute();
  await insertOrder(tx, engagementId, cart);
}

export async function saveOrderDraft(
  context: Context,
  customerId: string,
  id: string,
  draft: OrderDraft,
): Promise<void> {
  const { cart, address } = await priceOrderDraft(context, customerId, draft);

  await runTransaction(context, async (tx) => {
    const { isNew } = await saveDraft(tx, {
      id,
      kind: 'order',
      customerId,
      chefId: cart.chef.id,
      description: cart.snapshots
        .map(({ quantity, name }) => `${quantity} × ${isolateText(name)}`)
        .join(', '),
      total: cart.totals.total,
      address,
      dietaryNote: draft.dietaryNote,
    });
    // After saveDraft, which rejects a paid order: its own portions would be reported as sold out.
    assertNoProblems(listCartProblems(cart, tx.settings.currency, tx.now));
    if (isNew) await insertOrder(tx, id, cart);
    else await replaceOrder(tx, id, cart);
  });
}
