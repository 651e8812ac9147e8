import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { previewDeliveryFee } from '@chef-hire/core/discovery/delivery-preview';
import type { Menu } from '@chef-hire/core/menus/menu';
import { listCartItems, listPricedLines, type CartItem } from '@chef-hire/core/orders/cart-items';
import { createDietaryNote } from '@chef-hire/core/orders/dietary-note';
import type { OrderDraft } from '@chef-hire/core/orders/schemas';
import {
  computeOrderTotals,
  computeSubtotal,
  computeTip,
  type OrderTotals,
} from '@chef-hire/core/orders/totals';
import { useConfig, useMe } from '@chef-hire/kit/data';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAddresses } from '../addresses/address-queries';
import { useChef } from '../chef-profile/chef-queries';
import { useArea } from '../discover/area-store';
import type { Cart } from './cart-store';
import { refetchQuoteAndMenu, useOrderQuote, type CartQuote } from './order-queries';

/** The cart with its defaults filled in, and priced. */
export interface CartOrder {
  items: CartItem[];
  address: SavedAddress | undefined;
  dietaryNote: string;
  /** Undefined until there is an address. */
  draft: OrderDraft | undefined;
  quoteQuery: UseQueryResult<CartQuote>;
  totals: OrderTotals;
}

/** The chosen address, or else the one being browsed, or else the default one. */
function useDeliveryAddress(chosenAddressId: string | null): SavedAddress | undefined {
  const addresses = useAddresses().data?.items ?? [];
  const browsedAddressId = useArea()?.addressId;
  return (
    addresses.find(({ id }) => id === (chosenAddressId ?? browsedAddressId)) ??
    addresses.find(({ isDefault }) => isDefault)
  );
}

function useDeliveryFeePreview(chefId: string, address: SavedAddress | undefined): number | null {
  const chef = useChef(chefId).data;
  const rates = useConfig().data?.deliveryRates;
  return chef && address && rates ? previewDeliveryFee(chef, address, rates) : null;
}

export function useCartOrder(cart: Cart, menu: Menu): CartOrder {
  const { chef, lines, windowStartAt } = cart;
  const me = useMe().data;
  const dietaryNote = cart.dietaryNote ?? (me ? createDietaryNote(me) : '');
  const address = useDeliveryAddress(cart.addressId);
  const deliveryFeePreview = useDeliveryFeePreview(chef.id, address);

  const items = listCartItems(lines, menu);
  const pricedLines = listPricedLines(items);
  const subtotal = computeSubtotal(pricedLines);
  const tip = computeTip(subtotal, cart.tipPercent);
  const draft = address && {
    chefId: chef.id,
    addressId: address.id,
    lines,
    dietaryNote,
    tip,
    windowStartAt,
  };

  const quoteQuery = useOrderQuote(draft);
  const currentQuote = quoteQuery.isPlaceholderData ? undefined : quoteQuery.data;
  const deliveryFee = quoteQuery.data?.deliveryFee ?? deliveryFeePreview ?? 0;
  const totals = currentQuote ?? computeOrderTotals(pricedLines, deliveryFee, tip);

  const isMenuStale = totals.subtotal !== subtotal;
  useEffect(() => {
    if (isMenuStale) void refetchQuoteAndMenu();
  }, [isMenuStale]);

  return { items, address, dietaryNote, draft, quoteQuery, totals };
}
