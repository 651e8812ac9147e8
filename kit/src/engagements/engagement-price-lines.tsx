import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { ReactNode } from 'react';
import { formatPrice } from '../format';
import { PriceLines } from '../ui';

export function EngagementPriceLines({ engagement }: { engagement: Engagement }): ReactNode {
  const { priceLines, total, currency } = engagement;

  return (
    <PriceLines
      lines={priceLines.map(({ label, amount }) => ({
        label,
        value: formatPrice(amount, currency),
      }))}
      total={{ label: 'Total', value: formatPrice(total, currency) }}
    />
  );
}
