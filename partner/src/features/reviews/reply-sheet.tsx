import { replyInputSchema, type PublicReview } from '@chef-hire/core/reviews/schemas';
import { FormTextField, SubmitButton, useAppForm, useDiscardGuard } from '@chef-hire/kit/forms';
import { replyToReview, ReviewContent } from '@chef-hire/kit/reviews';
import { Card, Sheet } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

interface ReplySheetProps {
  review: PublicReview;
  onClose: () => void;
}

export function ReplySheet({ review, onClose }: ReplySheetProps): ReactNode {
  const form = useAppForm({
    schema: replyInputSchema,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await replyToReview(review.id, text);
      onClose();
    },
  });
  const guardDiscard = useDiscardGuard(form.formState.isDirty);

  return (
    <Sheet
      isOpen
      title={`Reply to ${review.authorName}`}
      onClose={() => guardDiscard(onClose)}
      footer={<SubmitButton form={form} label="Post reply" />}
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
    </Sheet>
  );
}
