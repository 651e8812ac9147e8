import {
  MAX_REVIEW_PHOTO_COUNT,
  REVIEW_EDIT_DAYS,
  reviewInputSchema,
} from '@chef-hire/core/reviews/schemas';
import {
  FormStarInput,
  FormTextField,
  SubmitButton,
  useAppForm,
  useUnsavedChangesGuard,
} from '@chef-hire/kit/forms';
import { PhotoPicker } from '@chef-hire/kit/photos';
import { saveReview } from '@chef-hire/kit/reviews';
import { Text } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { ReviewFrame } from './review-frame';
import type { ReviewSubject } from './use-review-subject';

export function ReviewForm({
  engagement,
  review,
  onSaved,
}: ReviewSubject & { onSaved: () => void }): ReactNode {
  const [isUploading, setIsUploading] = useState(false);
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
  useUnsavedChangesGuard(form);

  return (
    <ReviewFrame
      engagement={engagement}
      footer={
        <SubmitButton
          form={form}
          label={review ? 'Save changes' : 'Submit review'}
          offlineReason="You're offline. Reconnect to submit your review."
          disabledReason={isUploading ? 'Your photos are still uploading.' : undefined}
        />
      }
    >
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
      <Controller
        control={form.control}
        name="photoIds"
        render={({ field, fieldState }) => (
          <PhotoPicker
            label="Photos (optional)"
            value={field.value ?? []}
            maxCount={MAX_REVIEW_PHOTO_COUNT}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onUploadingChange={setIsUploading}
          />
        )}
      />
      <Text size="small" color="muted">
        Your review is public, under your first name and initial. You can edit it for{' '}
        {REVIEW_EDIT_DAYS} days.
      </Text>
    </ReviewFrame>
  );
}
