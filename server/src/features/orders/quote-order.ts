import { getServiceDate } from '@chef-hire/core/hours/opening';
import { getPublicPoint } from '@chef-hire/core/orders/delivery-area';
import {
  canCookNow,
  getCookingStart,
  listWindowStarts,
} from '@chef-hire/core/orders/delivery-windows';
import type { OrderDraft, OrderQuote } from '@chef-hire/core/orders/schemas';
import type { PostalAddress } from '@chef-hire/core/places/address';
import type { Context } from '../../platform/context';
import { getDraftParties } from '../engagements';
import { countPortionsLeft, getMenuScope, listMealsOnSale } from './cart-meals';
import { listCartProblems } from './cart-problems';
import { measureTravel } from './measure-travel';
import { priceCart, type PricedCart } from './price-cart';

export async function priceOrderDraft(
  context: Context,
  customerId: string,
  draft: OrderDraft,
): Promise<{ cart: PricedCart; address: PostalAddress }> {
  const { db, clock, settings } = context;
  const { chef, address } = await getDraftParties(db, customerId, draft);
  const travel = await measureTravel(context, getPublicPoint(chef), address);
  const windowStartAt = draft.windowStartAt === null ? null : new Date(draft.windowStartAt);
  const now = clock.now();
  const mealIds = draft.lines.map(({ mealId }) => mealId);
  const cart = priceCart(
    { now, settings },
    { chef, destination: address, travel, lines: draft.lines, tip: draft.tip, windowStartAt },
    await listMealsOnSale(db, getMenuScope(chef, now), mealIds),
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
