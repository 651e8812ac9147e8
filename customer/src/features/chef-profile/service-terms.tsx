import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { formatCount } from '@chef-hire/core/common/text';
import { previewDeliveryFee } from '@chef-hire/core/discovery/delivery-preview';
import { OUTSIDE_DELIVERY_AREA_MESSAGE } from '@chef-hire/core/orders/delivery-area';
import { SERVICE_FEE_PERCENT } from '@chef-hire/core/orders/totals';
import { useConfig, useMoneyFormatter } from '@chef-hire/kit/data';
import { formatOpenState, joinFacts } from '@chef-hire/kit/format';
import { Badge, Stack, Text } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useArea } from '../discover/area-store';

export function DeliveryTerms({ chef }: { chef: ChefProfile }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const rates = useConfig().data?.deliveryRates;
  const destination = useArea()?.point;
  if (!rates) return null;

  const fee = destination ? previewDeliveryFee(chef, destination, rates) : null;
  return (
    <Stack gap={8}>
      <Text size="small" color="muted">
        {joinFacts([
          chef.openState.isOpen && formatOpenState(chef.openState),
          fee !== null && `${formatAmount(fee)} delivery`,
          !destination && `Delivery from ${formatAmount(rates.baseFee)}`,
          `${SERVICE_FEE_PERCENT}% service fee`,
          chef.minSubtotal > 0 && `${formatAmount(chef.minSubtotal)} minimum`,
        ])}
      </Text>
      {!chef.openState.isOpen && (
        <Badge icon={Clock} tone="caution" label={formatOpenState(chef.openState)} />
      )}
      {destination && fee === null && (
        <Badge icon={MapPinOff} tone="caution" label={OUTSIDE_DELIVERY_AREA_MESSAGE} />
      )}
    </Stack>
  );
}

export function BookingTerms({ chef }: { chef: ChefProfile }): ReactNode {
  const formatAmount = useMoneyFormatter();
  return (
    <Text size="small" color="muted">
      <Text bold>{formatAmount(chef.hourlyRate)} an hour</Text> ·{' '}
      {formatCount(chef.minHours, 'hour')} minimum
    </Text>
  );
}
