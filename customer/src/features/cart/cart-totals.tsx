import { DELIVERY_FEE_LABEL, listOrderPriceLines } from '@chef-hire/core/orders/totals';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { ChipGroup, PriceLines } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { updateCart } from './cart-store';
import type { CartOrder } from './use-cart-order';

const TIP_OPTIONS = [
  { value: 0, label: 'No tip' },
  { value: 10, label: '10%' },
  { value: 15, label: '15%' },
  { value: 20, label: '20%' },
];

export function TipPicker({ tipPercent }: { tipPercent: number }): ReactNode {
  return (
    <ChipGroup
      label="Tip for the chef (optional)"
      options={TIP_OPTIONS}
      value={tipPercent}
      onChange={(value) => updateCart({ tipPercent: value })}
    />
  );
}

export function CartTotals({ order: { totals, address } }: { order: CartOrder }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const lines = listOrderPriceLines(totals).map(({ label, amount }) => ({
    label,
    value:
      label === DELIVERY_FEE_LABEL && !address ? 'Depends on the address' : formatAmount(amount),
  }));
  return (
    <PriceLines
      lines={lines}
      total={{
        label: address ? 'Total' : 'Total before delivery',
        value: formatAmount(totals.total),
      }}
    />
  );
}
