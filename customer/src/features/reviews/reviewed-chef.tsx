import { formatEngagementTitle } from '@chef-hire/kit/engagements';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Row, TitleBlock } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import type { ReviewSubject } from './use-review-subject';

export const REVIEW_SCREEN_PROPS = { title: 'Your review', backHref: '/orders' };

export function ReviewedChef({ engagement }: Pick<ReviewSubject, 'engagement'>): ReactNode {
  return (
    <Row gap={12}>
      <ChefAvatar chef={engagement.chef} size={56} />
      <TitleBlock
        title={engagement.chef.displayName}
        subtitle={formatEngagementTitle(engagement)}
      />
    </Row>
  );
}
