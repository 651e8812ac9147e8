import { formatCount } from '@chef-hire/core/common/text';
import type { ChefCard, SearchMode } from '@chef-hire/core/discovery/schemas';
import { getPhotoUrl, useMoneyFormatter } from '@chef-hire/kit/data';
import { formatDistance, formatOpenState, joinFacts } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Badge, Card, Heading, Icon, Photo, Rating, Row, Stack, Text } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** On a desktop. */
export const CHEF_COLUMN_COUNT = 3;
export const COVER_ASPECT_RATIO = 2.2;
const AVATAR_SIZE = 56;

interface ChefCardViewProps {
  chef: ChefCard;
  mode: SearchMode;
  /** The day on which a booking request opens. */
  bookingDate?: string | null;
}

function getProfileHref({ chef, mode, bookingDate }: ChefCardViewProps): string {
  const path = `/chefs/${chef.id}`;
  if (mode === 'delivery') return path;
  return bookingDate ? `${path}?tab=book&date=${bookingDate}` : `${path}?tab=book`;
}

function formatOffer(
  { chef, mode }: ChefCardViewProps,
  formatAmount: (amount: number) => string,
): string | null {
  if (mode === 'booking') {
    return chef.hourlyRate === null ? null : `${formatAmount(chef.hourlyRate)} an hour`;
  }
  if (chef.deliveryFee !== null) return `${formatAmount(chef.deliveryFee)} delivery`;
  return chef.distanceMeters === null ? null : "Doesn't deliver to you";
}

function OpenStateBadge({ chef: { openState } }: { chef: ChefCard }): ReactNode {
  return (
    <View style={styles.openState}>
      <Badge
        icon={Clock}
        tone={openState.isOpen ? 'neutral' : 'caution'}
        label={formatOpenState(openState)}
      />
    </View>
  );
}

function FittingMeals({ chef: { fittingMealCount, mealCount } }: { chef: ChefCard }): ReactNode {
  if (fittingMealCount === null || mealCount === 0) return null;
  const color = fittingMealCount > 0 ? 'good' : 'caution';
  const verb = fittingMealCount === 1 ? 'fits' : 'fit';
  return (
    <Row gap={4}>
      <Icon icon={Leaf} size={14} color={color} />
      <Text size="small" color={color}>
        {`${fittingMealCount} of ${formatCount(mealCount, 'meal')} ${verb} you`}
      </Text>
    </Row>
  );
}

/** The part of the card that is the same in both modes. */
const ChefIdentity = memo(function ChefIdentity({ chef }: { chef: ChefCard }): ReactNode {
  return (
    <>
      <Photo
        uri={getPhotoUrl(chef.coverPhotoId, 'card')}
        seed={chef.id}
        aspectRatio={COVER_ASPECT_RATIO}
        isRounded={false}
      />
      <Stack gap={4} style={styles.identity}>
        <View style={styles.avatar}>
          <ChefAvatar chef={chef} size={AVATAR_SIZE} hasRing />
        </View>
        <Row wrap style={styles.title}>
          <Heading numberOfLines={2}>{chef.displayName}</Heading>
          {chef.isVerified && <Badge icon={BadgeCheck} tone="good" label="Verified" />}
        </Row>
        {chef.specialties.length > 0 && (
          <Text size="small" color="muted" numberOfLines={1}>
            {joinFacts(chef.specialties)}
          </Text>
        )}
      </Stack>
    </>
  );
});

export const ChefCardView = memo(function ChefCardView(props: ChefCardViewProps): ReactNode {
  const { chef, mode } = props;
  const formatAmount = useMoneyFormatter();
  const distance = chef.distanceMeters === null ? null : formatDistance(chef.distanceMeters);
  const facts = joinFacts([distance, formatOffer(props, formatAmount)]);

  return (
    <Card padding={0} gap={0} href={getProfileHref(props)} style={styles.card}>
      <ChefIdentity chef={chef} />
      <Stack gap={4} style={styles.facts}>
        <Row wrap gap={4}>
          <Rating average={chef.ratingAvg} count={chef.ratingCount} emptyLabel="New" />
          {facts !== '' && (
            <Text size="small" color="muted">
              · {facts}
            </Text>
          )}
        </Row>
        {chef.matchingDishes.length > 0 && (
          <Row gap={4}>
            <Icon icon={Utensils} size={14} color="brand" />
            <Text size="small" bold color="brand" numberOfLines={2}>
              {joinFacts(chef.matchingDishes)}
            </Text>
          </Row>
        )}
        {mode === 'delivery' && <FittingMeals chef={chef} />}
      </Stack>
      {mode === 'delivery' && <OpenStateBadge chef={chef} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  // Cards in one row of a grid have the same height.
  card: { flexGrow: 1 },
  avatar: { position: 'absolute', top: -AVATAR_SIZE * 0.8, end: 12 },
  identity: { paddingHorizontal: 12, paddingTop: 12, paddingBottom: 4 },
  title: { rowGap: 2 },
  facts: { paddingHorizontal: 12, paddingBottom: 12 },
  openState: { position: 'absolute', top: 0, width: '100%', padding: 8 },
});
