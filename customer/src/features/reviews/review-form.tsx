import {
  MAX_REVIEW_PHOTO_COUNT,
  REVIEW_EDIT_DAYS,
  reviewInputSchema,
} from '@chef-hire/core/reviews/schemas';
import { FormScreen, FormStarInput, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { FormPhotoListField } from '@chef-hire/kit/photos';
import { saveReview } from '@chef-hire/kit/reviews';
import { Text } from '@chef-hire/kit/ui';
import { type ReactNode } from 'react';
import { REVIEW_SCREEN_PROPS, ReviewedChef } from './reviewed-chef';
import type { ReviewSubject } from './use-review-subject';

interface ReviewFormProps extends ReviewSubject {
  onSaved: () => void;
}

export function ReviewForm({ engagement, review, onSaved }: ReviewFormProps): ReactNode {
  const form = useAppForm({
    schema: reviewInputSchema,
    defaultValues: {
      stars: review?.stars ?? 0,
      text: review?.text ?? '',
      photoIds: review?.photoIds ?? [],
    },
    async onSubmit(input) {
      await saveReview(engagement.id, review, input);
      onSaved();
    },
  });

  return (
    <FormScreen
      {...REVIEW_SCREEN_PROPS}
      form={form}
      submitLabel={review ? 'Save changes' : 'Submit review'}
      offlineReason="You're offline. Reconnect to submit your review."
    >
      <ReviewedChef engagement={engagement} />
      <FormStarInput
        control={form.control}
        name="stars"
        label={engagement.kind === 'order' ? 'How was your meal?' : 'How was your chef?'}
      />
      <FormTextField
        control={form.control}
        name="text"
        label="Your review (optional)"
        placeholder="What should other people know?"
        multiline
      />
      <FormPhotoListField
        form={form}
        name="photoIds"
        label="Photos (optional)"
        maxCount={MAX_REVIEW_PHOTO_COUNT}
      />
      <Text size="small" color="muted">
        Your review is public, under your first name and initial. You can edit it for{' '}
        {REVIEW_EDIT_DAYS} days.
      </Text>
    </FormScreen>
  );
}
