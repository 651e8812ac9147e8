import { replyInputSchema, type PublicReview } from '@chef-hire/core/reviews/schemas';
import { FormSheet, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { replyToReview, ReviewContent } from '@chef-hire/kit/reviews';
import { Card } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

interface ReplySheetProps {
  review: PublicReview;
  onClose: () => void;
}

export function ReplySheet({ review, onClose }: ReplySheetProps): ReactNode {
  const form = useAppForm({
    schema: replyInputSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) => replyToReview(review.id, text).then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title={`Reply to ${review.authorName}`}
      submitButton={{ label: 'Post reply' }}
      onClose={onClose}
    >
      <Card>
        <ReviewContent review={review} />
      </Card>
      <FormTextField
        control={form.control}
        name="text"
        label="Your reply"
        hint="Everyone can read it, and you can reply only once."
        multiline
      />
    </FormSheet>
  );
}
