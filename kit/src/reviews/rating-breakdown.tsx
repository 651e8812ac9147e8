import { formatCount } from '@chef-hire/core/common/text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../format';
import { Card, createThemedStyles, Heading, Icon, RADII, Row, Stack, Text } from '../ui';
import { useChefRating } from './review-queries';

/** Renders nothing until there is a rating. The list beside it shows the loading, error and empty states. */
export function RatingBreakdown({ chefId }: { chefId: string }): ReactNode {
  const styles = useStyles();
  const { data: rating } = useChefRating(chefId);
  if (!rating?.ratingAvg) return null;

  return (
    <Card>
      <Row gap={20}>
        <Stack gap={4} align="center">
          <Row>
            <Icon icon={Star} color="star" isFilled />
            <Heading size="large">{formatNumber(rating.ratingAvg, 1)}</Heading>
          </Row>
          <Text size="small" color="muted">
            {formatCount(rating.ratingCount, 'review')}
          </Text>
        </Stack>
        <Stack gap={4} grow>
          {rating.breakdown.map(({ stars, count }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
            >
              <Text size="caption" bold>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / rating.ratingCount}%` }]} />
              </View>
              <Text size="caption" color="muted" align="right" style={styles.count}>
                {formatNumber(count)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.sunken },
  bar: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.star },
  count: { minWidth: 32 },
}));
