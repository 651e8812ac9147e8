import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { formatCount } from '@chef-hire/core/common/text';
import { previewDeliveryFee } from '@chef-hire/core/discovery/delivery-preview';
import { OUTSIDE_DELIVERY_AREA_MESSAGE } from '@chef-hire/core/orders/delivery-area';
import { SERVICE_FEE_PERCENT } from '@chef-hire/core/orders/totals';
import { useConfig, useMoneyFormatter } from '@chef-hire/kit/data';
import { formatDateWithYear, formatOpenState, joinFacts } from '@chef-hire/kit/format';
import { Badge, Heading, Rating, Row, Sheet, Stack, Text, TextLink } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { useArea } from '../discover/area-store';
import { ChefDetails } from './chef-details';

function DeliveryTerms({ chef }: { chef: ChefProfile }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const rates = useConfig().data?.deliveryRates;
  const destination = useArea()?.point;
  if (!rates) return null;

  const fee = destination ? previewDeliveryFee(chef, destination, rates) : null;
  return (
    <>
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
    </>
  );
}

function BookingTerms({ chef }: { chef: ChefProfile }): ReactNode {
  const formatAmount = useMoneyFormatter();
  return (
    <Text size="small" color="muted">
      {formatAmount(chef.hourlyRate)} an hour · {formatCount(chef.minHours, 'hour')} minimum
    </Text>
  );
}

interface ChefSummaryProps {
  chef: ChefProfile;
  isBooking: boolean;
}

export function ChefSummary({ chef, isBooking }: ChefSummaryProps): ReactNode {
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  return (
    <Stack gap={8}>
      <Heading level={1} size="large">
        {chef.displayName}
      </Heading>
      <Row wrap>
        <Rating average={chef.ratingAvg} emptyLabel="New" />
        {chef.ratingCount > 0 && (
          <TextLink
            label={formatCount(chef.ratingCount, 'review')}
            href={`/chefs/${chef.id}/reviews`}
          />
        )}
        {chef.verifiedAt !== null && (
          <Badge
            icon={BadgeCheck}
            tone="good"
            label={`Verified ${formatDateWithYear(chef.verifiedAt)}`}
          />
        )}
      </Row>
      {isBooking && <BookingTerms chef={chef} />}
      {!isBooking && chef.offersDelivery && <DeliveryTerms chef={chef} />}
      <Row>
        <Text size="small" color="muted" grow numberOfLines={1}>
          {joinFacts(chef.specialties)}
        </Text>
        <TextLink label="About the chef" onPress={() => setIsAboutOpen(true)} />
      </Row>
      <Sheet title={chef.displayName} isOpen={isAboutOpen} onClose={() => setIsAboutOpen(false)}>
        <ChefDetails chef={chef} />
      </Sheet>
    </Stack>
  );
}
