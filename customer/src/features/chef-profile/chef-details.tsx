import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { formatList } from '@chef-hire/core/common/text';
import { MEAL_TAG_LABELS } from '@chef-hire/core/diet/vocabulary';
import { formatDateWithYear, formatDistance, joinFacts } from '@chef-hire/kit/format';
import { PhotoGallery } from '@chef-hire/kit/photos';
import { ListGroup, ListRow, Stack, Text } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

function formatServiceArea(chef: ChefProfile): string {
  return joinFacts([
    formatList(chef.serviceRegions.map(({ name }) => name)),
    chef.offersDelivery && `Delivers within ${formatDistance(chef.deliveryRadiusMeters)}`,
    chef.offersBooking &&
      chef.travelLimitMeters !== null &&
      `Travels up to ${formatDistance(chef.travelLimitMeters)} to cook`,
  ]);
}

export function ChefDetails({ chef }: { chef: ChefProfile }): ReactNode {
  const specialties = new Set([
    ...chef.specialties,
    ...chef.dietaryTags.map((diet) => MEAL_TAG_LABELS[diet]),
  ]);
  return (
    <Stack>
      {chef.bio !== '' && <Text align="auto">{chef.bio}</Text>}
      <PhotoGallery photoIds={chef.photoIds} />
      <ListGroup>
        {specialties.size > 0 && (
          <ListRow icon={ChefHat} title="Specialties" subtitle={joinFacts([...specialties])} />
        )}
        <ListRow icon={MapPin} title="Service area" subtitle={formatServiceArea(chef)} />
        {chef.verifiedAt !== null && (
          <ListRow
            icon={BadgeCheck}
            title="Identity checked"
            subtitle={`ID, selfie and portrait matched on ${formatDateWithYear(chef.verifiedAt)}`}
          />
        )}
      </ListGroup>
    </Stack>
  );
}
