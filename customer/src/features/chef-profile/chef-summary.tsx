import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { formatCount } from '@chef-hire/core/common/text';
import { formatDateWithYear, joinFacts } from '@chef-hire/kit/format';
import {
  Badge,
  Heading,
  Rating,
  Row,
  Sheet,
  Stack,
  Text,
  TextLink,
  useIsDesktop,
} from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { memo, useState, type ReactNode } from 'react';
import { ChefDetails } from './chef-details';

/** A longer name would take over two lines of the large heading on a phone. */
const MAX_LARGE_NAME_LENGTH = 32;

export const ChefSummary = memo(function ChefSummary({ chef }: { chef: ChefProfile }): ReactNode {
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const isDesktop = useIsDesktop();
  const isNameLong = chef.displayName.length > MAX_LARGE_NAME_LENGTH;
  return (
    <Stack gap={8}>
      <Heading level={1} size={isNameLong ? 'medium' : 'large'}>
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
      <Row gap={12}>
        {chef.specialties.length > 0 && (
          <Text size="small" color="muted" grow={!isDesktop} numberOfLines={1}>
            {joinFacts(chef.specialties)}
          </Text>
        )}
        <TextLink label="About the chef" onPress={() => setIsAboutOpen(true)} />
      </Row>
      <Sheet title={chef.displayName} isOpen={isAboutOpen} onClose={() => setIsAboutOpen(false)}>
        <ChefDetails chef={chef} />
      </Sheet>
    </Stack>
  );
});
