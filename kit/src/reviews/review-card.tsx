import type { OwnReview, PublicReview } from '@chef-hire/core/reviews/schemas';
import type { ReactNode } from 'react';
import { formatDateWithYear } from '../format';
import { PhotoGallery } from '../photos';
import { Avatar, Card, createThemedStyles, RADII, Row, Stack, Stars, Text, TextLink } from '../ui';

export function ReviewContent({ review }: { review: OwnReview | PublicReview }): ReactNode {
  return (
    <Stack gap={8}>
      <Row wrap>
        <Stars value={review.stars} />
        <Text size="small" color="muted">
          {formatDateWithYear(review.createdAt)}
          {review.editedAt !== null && ' · Edited'}
        </Text>
      </Row>
      {review.text !== '' && <Text align="auto">{review.text}</Text>}
      <PhotoGallery photoIds={review.photoIds} />
    </Stack>
  );
}

interface ReviewCardProps {
  review: PublicReview;
  /** Controls under the review. */
  children?: ReactNode;
}

export function ReviewCard({ review, children }: ReviewCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card role="article" aria-label={`Review by ${review.authorName}`}>
      <Row>
        <Avatar name={review.authorName} size={32} />
        <Text bold grow numberOfLines={1}>
          {review.authorName}
        </Text>
        <TextLink
          label="Report"
          accessibilityLabel={`Report the review by ${review.authorName}`}
          href={`/reviews/${review.id}/report`}
        />
      </Row>
      <ReviewContent review={review} />
      {review.reply !== null && (
        <Stack gap={2} padding={12} style={styles.reply}>
          <Text size="small" bold>
            Reply from the chef
          </Text>
          <Text size="small" align="auto">
            {review.reply}
          </Text>
        </Stack>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reply: { borderRadius: RADII.control, backgroundColor: colors.sunken },
}));
