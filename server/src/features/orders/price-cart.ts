import { getServiceDate } from '@chef-hire/core/hours/opening';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import { getCookingStart, type OrderTiming } from '@chef-hire/core/orders/delivery-windows';
import { createMealSnapshot } from '@chef-hire/core/orders/meal-changes';
import type { OrderLine, OrderLineInput } from '@chef-hire/core/orders/schemas';
import {
  computeDeliveryFee,
  computeOrderTotals,
  type OrderTotals,
} from '@chef-hire/core/orders/totals';
import type { Travel } from '@chef-hire/core/orders/travel';
import type { Point } from '@chef-hire/core/places/geometry';
import { getDeliveryRates, type Settings } from '../../platform/settings';
import type { ChefTerms } from '../chefs';
import type { CartMeal, MealOnSale } from './cart-meals';

interface Cart {
  chef: ChefTerms;
  destination: Point;
  travel: Travel;
  lines: OrderLineInput[];
  tip: number;
  windowStartAt: Date | null;
}

export type LineSnapshot = Omit<OrderLine, 'id' | 'allergenMatches'>;

export interface PricedCart extends Cart {
  meals: CartMeal[];
  /** One for each line whose meal is on sale. */
  snapshots: LineSnapshot[];
  totals: OrderTotals;
  timing: OrderTiming;
  serviceDate: string;
}

function createSnapshot({ mealId, quantity, note }: OrderLineInput, meal: CartMeal): LineSnapshot {
  return { mealId, quantity, note, categoryName: meal.categoryName, ...createMealSnapshot(meal) };
}

/** The quote, the draft and the payment all use this function. */
export function priceCart(
  { now, settings }: { now: Date; settings: Settings },
  cart: Cart,
  mealsOnSale: MealOnSale[],
): PricedCart {
  const meals = mealsOnSale.map((meal) => ({
    cartQuantity: countPortions(cart.lines.filter(({ mealId }) => mealId === meal.id)),
    ...meal,
  }));
  const snapshots = cart.lines.flatMap((line) => {
    const meal = meals.find(({ id }) => id === line.mealId);
    return meal ? [createSnapshot(line, meal)] : [];
  });

  const totals = computeOrderTotals(
    snapshots,
    computeDeliveryFee(getDeliveryRates(settings), cart.travel.roadDistanceMeters),
    cart.tip,
  );
  const timing = {
    prepMinutes: Math.max(0, ...meals.map(({ prepMinutes }) => prepMinutes)),
    travelMinutes: cart.travel.travelMinutes,
  };
  const serviceDate = getServiceDate(cart.chef, getCookingStart(timing, cart.windowStartAt, now));
  return { meals, snapshots, totals, timing, serviceDate, ...cart };
}
