import { getEarliestServiceDate, getServiceDate } from '@chef-hire/core/hours/opening';
import { getPublicPoint } from '@chef-hire/core/orders/delivery-area';
import {
  canCookNow,
  getCookingStart,
  listWindowStarts,
} from '@chef-hire/core/orders/delivery-windows';
import type { OrderDraft, OrderQuote } from '@chef-hire/core/orders/schemas';
import type { PostalAddress } from '@chef-hire/core/places/address';
import type { Context } from '../../platform/context';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import { checkDraftParties, selectDraftParties, type DraftPartyIds } from '../engagements';
import { countPortionsLeft, selectMealsOnSale, type MenuScope } from './cart-meals';
import { listCartProblems } from './cart-problems';
import { measureTravel } from './measure-travel';
import { priceCart, type PricedCart } from './price-cart';

const selectPartiesAndMeals = precompileQuery(
  (db, values: Placeholders<DraftPartyIds & MenuScope & { mealIds: string[] }>) =>
    selectDraftParties(db, values).select(
      selectMealsOnSale(db, values, values.mealIds).as('meals'),
    ),
);

export async function priceOrderDraft(
  context: Context,
  customerId: string,
  draft: OrderDraft,
): Promise<{ cart: PricedCart; address: PostalAddress }> {
  const { db, clock, settings } = context;
  const now = clock.now();
  const [row] = await selectPartiesAndMeals(db, {
    customerId,
    chefId: draft.chefId,
    addressId: draft.addressId,
    mealIds: draft.lines.map(({ mealId }) => mealId),
    earliestServiceDate: getEarliestServiceDate(now),
  });
  const { chef, address } = checkDraftParties(customerId, row);
  const travel = await measureTravel(context, getPublicPoint(chef), address);
  const windowStartAt = draft.windowStartAt === null ? null : new Date(draft.windowStartAt);
  const cart = priceCart(
    { now, settings },
    { chef, destination: address, travel, lines: draft.lines, tip: draft.tip, windowStartAt },
    row?.meals ?? [],
  );
  return { cart, address };
}

function listWindowsWithPortions({ chef, timing, meals }: PricedCart, now: Date): Date[] {
  const windowStarts = listWindowStarts(chef, timing, now);
  const limitedMeals = meals.filter(({ dailyPortions }) => dailyPortions !== null);
  return windowStarts.filter((windowStartAt) =>
    limitedMeals.every(
      (meal) =>
        meal.cartQuantity <=
        countPortionsLeft(meal, getServiceDate(chef, getCookingStart(timing, windowStartAt, now))),
    ),
  );
}

export async function quoteOrder(
  context: Context,
  customerId: string,
  draft: OrderDraft,
): Promise<OrderQuote> {
  const { cart } = await priceOrderDraft(context, customerId, draft);
  const { chef, timing, totals } = cart;
  const now = context.clock.now();
  return {
    ...totals,
    problems: listCartProblems(cart, context.settings.currency, now),
    asapMinutes: canCookNow(chef, timing, now) ? timing.prepMinutes + timing.travelMinutes : null,
    windowStarts: listWindowsWithPortions(cart, now).map((windowStartAt) =>
      windowStartAt.toISOString(),
    ),
  };
}
