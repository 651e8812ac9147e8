import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatCount } from '@chef-hire/core/common/text';
import type { DraftProblem } from '@chef-hire/core/engagements/draft';
import { formatMoney } from '@chef-hire/core/money/format-money';
import {
  isInDeliveryArea,
  OUTSIDE_DELIVERY_AREA_MESSAGE,
} from '@chef-hire/core/orders/delivery-area';
import { canCookNow, listWindowStarts } from '@chef-hire/core/orders/delivery-windows';
import { countPortionsLeft } from './cart-meals';
import type { PricedCart } from './price-cart';

function findAddressProblem({ chef, destination }: PricedCart): DraftProblem | null {
  if (isInDeliveryArea(chef, destination)) return null;
  return {
    code: 'outside_delivery_area',
    field: 'addressId',
    message: OUTSIDE_DELIVERY_AREA_MESSAGE,
  };
}

function findLineProblem(cart: PricedCart, mealId: string, lineIndex: number): DraftProblem | null {
  const field = `lines.${lineIndex}`;
  const meal = cart.meals.find(({ id }) => id === mealId);
  if (!meal) {
    return {
      code: 'meal_unavailable',
      field,
      message: 'This meal is no longer available. Remove it to continue.',
    };
  }

  const portionsLeft = countPortionsLeft(meal, cart.serviceDate);
  if (meal.cartQuantity <= portionsLeft) return null;

  const day = cart.windowStartAt ? 'that day' : 'today';
  const message =
    portionsLeft === 0
      ? `${isolateText(meal.name)} is sold out for ${day}.`
      : `${isolateText(meal.name)} has only ${formatCount(portionsLeft, 'portion')} left for ${day}.`;
  return { code: 'not_enough_portions', field, message };
}

function findTimeProblem(
  { chef, timing, windowStartAt }: PricedCart,
  now: Date,
): DraftProblem | null {
  const field = 'windowStartAt';
  if (!windowStartAt) {
    if (canCookNow(chef, timing, now)) return null;
    return {
      code: 'kitchen_closed',
      field,
      message: 'The kitchen is closed, or closes before this could be cooked. Choose a later time.',
    };
  }
  if (
    listWindowStarts(chef, timing, now).some((start) => start.getTime() === windowStartAt.getTime())
  ) {
    return null;
  }
  return {
    code: 'window_unavailable',
    field,
    message: 'This delivery time is no longer available. Choose another.',
  };
}

function findMinimumProblem({ chef, totals }: PricedCart, currency: string): DraftProblem | null {
  if (totals.subtotal >= chef.minSubtotal) return null;
  const shortfall = formatMoney(chef.minSubtotal - totals.subtotal, currency);
  return {
    code: 'below_minimum',
    field: 'lines',
    message: `This chef's minimum order is ${formatMoney(chef.minSubtotal, currency)}. Add ${shortfall} more.`,
  };
}

export function listCartProblems(cart: PricedCart, currency: string, now: Date): DraftProblem[] {
  return [
    findAddressProblem(cart),
    ...cart.lines.map(({ mealId }, lineIndex) => findLineProblem(cart, mealId, lineIndex)),
    findTimeProblem(cart, now),
    findMinimumProblem(cart, currency),
  ].filter((problem) => problem !== null);
}
