import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { formatNumber } from '../../format';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

interface RatingProps {
  average: number | null;
  count?: number;
  emptyLabel?: string;
}

/** An average, such as "★ 4.9 (212)". */
export function Rating({ average, count, emptyLabel = 'No ratings yet' }: RatingProps): ReactNode {
  if (average === null || count === 0) {
    return (
      <Text size="small" color="muted">
        {emptyLabel}
      </Text>
    );
  }
  return (
    <Row gap={4} accessible>
      <Row role="img" aria-label="Rated">
        <Icon icon={Star} size={14} color="star" isFilled />
      </Row>
      <Text size="small" bold>
        {formatNumber(average, 1)}
      </Text>
      {count !== undefined && (
        <Text size="small" color="muted">
          ({formatNumber(count)})
        </Text>
      )}
    </Row>
  );
}

/** The stars of one review. */
export function Stars({ value, size = 14 }: { value: number; size?: number }): ReactNode {
  return (
    <Row gap={2} accessible role="img" aria-label={`${value} out of ${STAR_COUNTS.length} stars`}>
      {STAR_COUNTS.map((starCount) => (
        <Icon key={starCount} icon={Star} size={size} color="star" isFilled={starCount <= value} />
      ))}
    </Row>
  );
}
