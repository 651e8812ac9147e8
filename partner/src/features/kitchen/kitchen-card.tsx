import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { getPhotoUrl } from '@chef-hire/kit/data';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Badge, Card, Heading, Photo, Rating, Row, Stack, useIsDesktop } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';

const MAX_PHOTO_COUNT = 3;

/** The kitchen as customers know it: its food, name, rating and badge. */
export function KitchenCard({ kitchen }: { kitchen: Kitchen }): ReactNode {
  const photoHeight = useIsDesktop() ? 160 : 96;
  return (
    <Card padding={0} gap={0}>
      <Row gap={2}>
        {kitchen.photoIds.slice(0, MAX_PHOTO_COUNT).map((photoId) => (
          <Stack key={photoId} grow>
            <Photo uri={getPhotoUrl(photoId, 'card')} height={photoHeight} isRounded={false} />
          </Stack>
        ))}
      </Row>
      <Row gap={12} padding={12}>
        <ChefAvatar chef={kitchen} size={56} />
        <Stack gap={4} grow>
          <Heading numberOfLines={2}>{kitchen.displayName}</Heading>
          <Row wrap>
            <Rating average={kitchen.ratingAvg} count={kitchen.ratingCount} />
            {kitchen.verifiedAt !== null && (
              <Badge tone="good" icon={BadgeCheck} label="Verified" />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
