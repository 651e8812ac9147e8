import { draftBaseSchema } from '@chef-hire/core/engagements/draft';
import type { Menu } from '@chef-hire/core/menus/menu';
import { QueryView, useHasHydrated } from '@chef-hire/kit/data';
import {
  Button,
  EmptyState,
  FieldError,
  IconButton,
  Screen,
  Stack,
  useConfirm,
} from '@chef-hire/kit/ui';
import { Redirect, router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AddressPicker } from '../addresses/address-picker';
import { useIsRouteDraftPaid } from '../checkout/paid-drafts';
import { useMenu } from '../chef-profile/chef-queries';
import { openDiscover } from '../discover/open-discover';
import { CartChangesNotice } from './cart-changes-notice';
import { CartItemList } from './cart-item-list';
import { clearCart, updateCart, useCart, useCartStore, type Cart } from './cart-store';
import { CartTotals, TipPicker } from './cart-totals';
import { CheckoutButton } from './checkout-button';
import { DeliveryTimePicker } from './delivery-time-picker';
import { DietaryNoteCard } from './dietary-note-card';
import { findProblem } from './order-queries';
import { useCartOrder } from './use-cart-order';

const TITLE = 'Your cart';

interface CartFrameProps {
  cart: Cart;
  footer?: ReactNode;
  children: ReactNode;
}

function CartFrame({ cart, ...screenProps }: CartFrameProps): ReactNode {
  const confirm = useConfirm();

  async function emptyCart(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Empty your cart?',
      confirmLabel: 'Empty cart',
      isDestructive: true,
    });
    if (isConfirmed) clearCart();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={cart.chef.displayName}
      backHref={`/chefs/${cart.chef.id}`}
      headerAction={<IconButton icon={Trash} label="Empty cart" onPress={() => void emptyCart()} />}
      {...screenProps}
    />
  );
}

function AddMealsButton({ chefId, error }: { chefId: string; error?: string }): ReactNode {
  return (
    <Stack gap={4} align="flex-start">
      <Button
        label="Add more meals"
        variant="outline"
        size="small"
        icon={Plus}
        onPress={() => router.dismissTo(`/chefs/${chefId}`)}
      />
      <FieldError message={error} />
    </Stack>
  );
}

function PricedCart({ cart, menu }: { cart: Cart; menu: Menu }): ReactNode {
  const order = useCartOrder(cart, menu);
  const { items, address, dietaryNote } = order;
  const quote = order.quoteQuery.data;

  return (
    <CartFrame cart={cart} footer={<CheckoutButton orderId={cart.orderId} order={order} />}>
      <CartChangesNotice items={items} isReorder={cart.isReorder} />
      <CartItemList items={items} quote={quote} />
      <AddMealsButton chefId={cart.chef.id} error={findProblem(quote, 'lines')?.message} />
      <DietaryNoteCard
        value={dietaryNote}
        error={draftBaseSchema.shape.dietaryNote.safeParse(dietaryNote).error?.issues[0]?.message}
        onChange={(note) => updateCart({ dietaryNote: note })}
      />
      <AddressPicker
        value={address?.id}
        error={findProblem(quote, 'addressId')?.message}
        onChange={(addressId) => updateCart({ addressId })}
      />
      <DeliveryTimePicker
        quote={quote}
        windowStartAt={cart.windowStartAt}
        timeZone={address?.timeZone}
      />
      <TipPicker tipPercent={cart.tipPercent} />
      <CartTotals order={order} />
    </CartFrame>
  );
}

function FilledCart({ cart }: { cart: Cart }): ReactNode {
  const menuQuery = useMenu(cart.chef.id);
  if (menuQuery.data) return <PricedCart cart={cart} menu={menuQuery.data} />;
  // The frame lets the customer empty a cart whose kitchen no longer exists.
  return (
    <CartFrame cart={cart}>
      <QueryView query={menuQuery}>{() => null}</QueryView>
    </CartFrame>
  );
}

export function CartScreen(): ReactNode {
  const cart = useCart();
  const hasHydrated = useHasHydrated(useCartStore);
  const isPaid = useIsRouteDraftPaid();
  if (isPaid) return <Redirect href="/orders" />;
  if (cart) return <FilledCart cart={cart} />;
  return (
    <Screen title={TITLE}>
      {hasHydrated && (
        <EmptyState
          icon={ShoppingBasket}
          title="Your cart is empty"
          message="Add meals from a chef's menu, and they will wait for you here."
          action={{ label: 'Find a chef', onPress: openDiscover }}
        />
      )}
    </Screen>
  );
}
