import {
  addLine,
  getLineKey,
  setLineNote,
  setLineQuantity,
  type CartLine,
} from '@chef-hire/core/orders/cart-lines';
import { createId, createPersistedStore } from '@chef-hire/kit/data';

export interface CartChef {
  id: string;
  displayName: string;
}

export interface Cart {
  /** The id of the cart's draft. It never changes, so that a retry cannot create a second order. */
  orderId: string;
  chef: CartChef;
  /** Never empty. */
  lines: CartLine[];
  /** Null until the customer edits the note that is prefilled from the profile. */
  dietaryNote: string | null;
  /** Null until the customer chooses an address. */
  addressId: string | null;
  /** Null means as soon as possible. */
  windowStartAt: string | null;
  tipPercent: number;
  /** The lines' snapshots come from a past order. */
  isReorder: boolean;
}

export type NewCart = Pick<Cart, 'chef' | 'lines'> & Partial<Omit<Cart, 'orderId'>>;

export const useCartStore = createPersistedStore<{ cart: Cart | null }>('cart', { cart: null });

export function useCart(): Cart | null {
  return useCartStore((state) => state.cart);
}

export function getCart(): Cart | null {
  return useCartStore.getState().cart;
}

/** Replaces any existing cart. */
export function startCart({ chef: { id, displayName }, ...fields }: NewCart): void {
  useCartStore.setState({
    cart: {
      orderId: createId(),
      chef: { id, displayName },
      dietaryNote: null,
      addressId: null,
      windowStartAt: null,
      tipPercent: 0,
      isReorder: false,
      ...fields,
    },
  });
}

export function updateCart(changes: Partial<Omit<Cart, 'orderId' | 'chef'>>): void {
  const cart = getCart();
  if (!cart) return;
  const updatedCart = { ...cart, ...changes };
  useCartStore.setState({ cart: updatedCart.lines.length > 0 ? updatedCart : null });
}

export function clearCart(): void {
  useCartStore.setState({ cart: null });
}

function getLines(): CartLine[] {
  return getCart()?.lines ?? [];
}

export function addCartLine(line: CartLine): void {
  updateCart({ lines: addLine(getLines(), line) });
}

export function setCartLineQuantity(line: CartLine, quantity: number): void {
  updateCart({ lines: setLineQuantity(getLines(), getLineKey(line), quantity) });
}

export function setCartLineNote(line: CartLine, note: string): void {
  updateCart({ lines: setLineNote(getLines(), getLineKey(line), note) });
}
