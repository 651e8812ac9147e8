import type { MenuMeal } from '@chef-hire/core/menus/menu';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import { MAX_QUANTITY } from '@chef-hire/core/orders/schemas';
import { IconButton, Stepper } from '@chef-hire/kit/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { setCartLineQuantity, useCartStore, type CartChef } from './cart-store';
import { useAddToCart } from './use-add-to-cart';

interface MealQuantityControlProps {
  chef: CartChef;
  meal: MenuMeal;
}

/** The stepper counts all of the meal's lines, and changes the one that was added last. */
export function MealQuantityControl({ chef, meal }: MealQuantityControlProps): ReactNode {
  const addToCart = useAddToCart();
  const mealLines = useCartStore(
    useShallow(({ cart }) => cart?.lines.filter(({ mealId }) => mealId === meal.id) ?? []),
  );
  const lastLine = mealLines.at(-1);

  if (!lastLine) {
    return (
      <IconButton
        variant="outline"
        icon={Plus}
        label={`Add ${meal.name}`}
        onPress={() => void addToCart({ chef, meal })}
      />
    );
  }

  const portionCount = countPortions(mealLines);
  return (
    <Stepper
      label={meal.name}
      value={portionCount}
      min={0}
      max={MAX_QUANTITY}
      onChange={(value) => setCartLineQuantity(lastLine, lastLine.quantity + value - portionCount)}
    />
  );
}
