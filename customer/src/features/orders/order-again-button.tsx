import { addLine, type CartLine } from '@chef-hire/core/orders/cart-lines';
import { fetchClient, readData } from '@chef-hire/kit/data';
import { Button, showErrorToast, type ButtonProps } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useAddresses } from '../addresses/address-queries';
import { useReplaceCart } from '../cart/use-replace-cart';
import { findSavedAddress } from './find-saved-address';

interface OrderAgainButtonProps extends Pick<
  ButtonProps,
  'accessibilityLabel' | 'variant' | 'size' | 'grow'
> {
  orderId: string;
}

/** Fills the cart with the past order's snapshots, from which the cart says what has changed. */
export function OrderAgainButton({ orderId, ...buttonProps }: OrderAgainButtonProps): ReactNode {
  const savedAddresses = useAddresses().data?.items;
  const replaceCart = useReplaceCart();

  async function copyOrderToCart(): Promise<void> {
    const engagement = await readData(
      fetchClient.GET('/api/engagements/{id}', { params: { path: { id: orderId } } }),
    );
    if (!engagement.order) throw new TypeError(`orderId names a booking: ${orderId}`);

    const isReplaced = await replaceCart({
      chef: engagement.chef,
      lines: engagement.order.lines.reduce<CartLine[]>(addLine, []),
      addressId: findSavedAddress(savedAddresses, engagement)?.id ?? null,
      // A typed note may hold an allergy that the profile lacks, so it is kept.
      dietaryNote:
        engagement.dietary && engagement.dietary.note !== '' ? engagement.dietary.note : null,
      isReorder: true,
    });
    if (isReplaced) router.push('/cart');
  }

  const { mutate, isPending } = useMutation({
    mutationFn: copyOrderToCart,
    onError: showErrorToast,
  });
  return (
    <Button
      {...buttonProps}
      label="Order again"
      icon={RotateCcw}
      isPending={isPending}
      onPress={() => mutate()}
    />
  );
}
