import type { ReviewCase } from '@chef-hire/core/operations/review-cases';
import { QueryScreen } from '@chef-hire/kit/data';
import { formatDateTime } from '@chef-hire/kit/format';
import { ReviewContent } from '@chef-hire/kit/reviews';
import {
  Badge,
  Card,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from './action-button';
import { ActionHistory } from './action-log';
import { decideReview } from './desk-mutations';
import { useReviewCase } from './desk-queries';

const SCREEN_PROPS = { title: 'Reported review', backHref: '/desk' };

function ReviewDecisions({ review, openReports }: ReviewCase): ReactNode {
  return (
    <Row wrap>
      {openReports.length > 0 && (
        <ActionButton
          label="Keep review"
          variant="secondary"
          grow
          consequence="The review stays public, and its reports are closed."
          onSubmit={({ reason }) => decideReview(review.id, { decision: 'keep', reason })}
        />
      )}
      <ActionButton
        label="Hide review"
        variant="danger"
        grow
        consequence="The review leaves the profile and the chef's average, and its photos are deleted. You can't undo this."
        onSubmit={({ reason }) => decideReview(review.id, { decision: 'hide', reason })}
      />
    </Row>
  );
}

function OpenReports({ openReports }: ReviewCase): ReactNode {
  return (
    <Section title="Reports">
      {openReports.length === 0 && <Text color="muted">No open reports.</Text>}
      {openReports.map(({ id, reason, isFromChef, createdAt }) => (
        <Card key={id} gap={4}>
          <Text>{reason}</Text>
          <Text size="small" color="muted">
            {`From ${isFromChef ? 'the chef' : 'a reader'} · ${formatDateTime(createdAt)}`}
          </Text>
        </Card>
      ))}
    </Section>
  );
}

function ReviewCaseView(reviewCase: ReviewCase): ReactNode {
  const { review, isHidden, chefName, engagementId } = reviewCase;
  return (
    <Screen
      {...SCREEN_PROPS}
      subtitle={chefName}
      headerAction={
        <Badge label={isHidden ? 'Hidden' : 'Public'} tone={isHidden ? 'danger' : 'good'} />
      }
      footer={!isHidden && <ReviewDecisions {...reviewCase} />}
    >
      <Card>
        <Text bold>{review.authorName}</Text>
        <ReviewContent review={review} />
        {review.reply !== null && <Notice title="Reply from the chef" message={review.reply} />}
      </Card>
      <ListGroup>
        <ListRow title="See what was reviewed" href={`/desk/engagements/${engagementId}`} />
      </ListGroup>
      <OpenReports {...reviewCase} />
      <ActionHistory engagementId={engagementId} />
    </Screen>
  );
}

export function ReviewCaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...SCREEN_PROPS} query={useReviewCase(id)}>
      {(reviewCase) => <ReviewCaseView {...reviewCase} />}
    </QueryScreen>
  );
}
