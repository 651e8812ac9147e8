import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { NOT_REVIEWABLE_MESSAGE, type OwnReview } from '@chef-hire/core/reviews/schemas';
import { QueryScreen } from '@chef-hire/kit/data';
import { formatDateTime } from '@chef-hire/kit/format';
import { ReviewContent } from '@chef-hire/kit/reviews';
import { Button, Card, LiveRegion, Notice, Screen } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ReviewForm } from './review-form';
import { REVIEW_SCREEN_PROPS, ReviewedChef } from './reviewed-chef';
import { useReviewSubject, type ReviewSubject } from './use-review-subject';

function ReviewStatus({ review }: { review: OwnReview }): ReactNode {
  if (review.isHidden) {
    return (
      <Notice tone="caution" message="Our team has hidden this review from the chef's page." />
    );
  }
  const title = 'Thanks for your review';
  const message = review.isEditable
    ? `You can edit it until ${formatDateTime(review.editableUntil)}.`
    : 'It can no longer be edited.';
  return (
    <LiveRegion role="status" message={title}>
      <Notice tone="good" title={title} message={message} />
    </LiveRegion>
  );
}

function OwnReviewView({ engagement, review }: ReviewSubject): ReactNode {
  const [isEditing, setIsEditing] = useState(false);

  if (!isServedStatus(engagement.status)) {
    return (
      <Screen {...REVIEW_SCREEN_PROPS}>
        <ReviewedChef engagement={engagement} />
        <Notice message={NOT_REVIEWABLE_MESSAGE} />
      </Screen>
    );
  }
  if (!review || isEditing) {
    return (
      <ReviewForm engagement={engagement} review={review} onSaved={() => setIsEditing(false)} />
    );
  }
  return (
    <Screen
      {...REVIEW_SCREEN_PROPS}
      footer={<Button label="See the chef's page" href={`/chefs/${engagement.chef.id}`} />}
    >
      <ReviewedChef engagement={engagement} />
      <ReviewStatus review={review} />
      <Card>
        <ReviewContent review={review} />
      </Card>
      {review.isEditable && (
        <Button variant="secondary" label="Edit review" onPress={() => setIsEditing(true)} />
      )}
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useReviewSubject(id)} {...REVIEW_SCREEN_PROPS}>
      {(subject) => <OwnReviewView {...subject} />}
    </QueryScreen>
  );
}
