import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import {
  NOT_REVIEWABLE_MESSAGE,
  REVIEW_EDIT_DAYS,
  reviewInputSchema,
  type OwnReview,
} from '@chef-hire/core/reviews/schemas';
import { QueryScreen } from '@chef-hire/kit/data';
import { formatEngagementTitle, useEngagement } from '@chef-hire/kit/engagements';
import { FormScreen, FormStarInput, useAppForm } from '@chef-hire/kit/forms';
import { saveReview, useOwnReview } from '@chef-hire/kit/reviews';
import { Avatar, navigateBack, Row, showToast, TitleBlock } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

const TITLE = 'Rate the customer';

interface RatingFormProps {
  engagement: Engagement;
  review: OwnReview | null;
}

function getDisabledReason({ engagement, review }: RatingFormProps): string | undefined {
  if (!isServedStatus(engagement.status)) return NOT_REVIEWABLE_MESSAGE;
  return review?.isEditable === false ? 'This rating can no longer be changed.' : undefined;
}

function RatingForm({ engagement, review }: RatingFormProps): ReactNode {
  const { firstName } = engagement.customer;
  const ticketHref = `/orders/${engagement.id}`;
  const form = useAppForm({
    schema: reviewInputSchema,
    defaultValues: { stars: review?.stars ?? 0 },
    async onSubmit(input) {
      await saveReview(engagement.id, review, input);
      showToast('Rating saved');
      navigateBack(ticketHref);
    },
  });

  return (
    <FormScreen
      title={TITLE}
      backHref={ticketHref}
      form={form}
      submitLabel="Save rating"
      disabledReason={getDisabledReason({ engagement, review })}
    >
      <Row gap={12}>
        <Avatar name={firstName} size={56} />
        <TitleBlock title={firstName} subtitle={formatEngagementTitle(engagement)} />
      </Row>
      <FormStarInput
        control={form.control}
        name="stars"
        label={`How was cooking for ${isolateText(firstName)}?`}
        hint={`The customer and other chefs see only the average. You can change your rating for ${REVIEW_EDIT_DAYS} days.`}
      />
    </FormScreen>
  );
}

export function RateCustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const engagementQuery = useEngagement(id);
  const reviewQuery = useOwnReview(id);
  return (
    <QueryScreen query={engagementQuery} title={TITLE}>
      {(engagement) => (
        <QueryScreen query={reviewQuery} title={TITLE}>
          {({ review }) => <RatingForm engagement={engagement} review={review} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
