import { getPhotoUrl } from '@chef-hire/kit/data';
import { Avatar, Row, Screen, TitleBlock } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import type { ReviewSubject } from './use-review-subject';

export const REVIEW_SCREEN_PROPS = { title: 'Your review', backHref: '/orders' };

interface ReviewFrameProps extends Pick<ReviewSubject, 'engagement'> {
  footer?: ReactNode;
  children: ReactNode;
}

export function ReviewFrame({
  engagement: { chef, kind, shortCode },
  footer,
  children,
}: ReviewFrameProps): ReactNode {
  return (
    <Screen {...REVIEW_SCREEN_PROPS} footer={footer}>
      <Row gap={12}>
        <Avatar
          uri={getPhotoUrl(chef.portraitPhotoId, 'thumbnail')}
          name={chef.displayName}
          size={56}
        />
        <TitleBlock
          title={chef.displayName}
          subtitle={`${kind === 'order' ? 'Order' : 'Booking'} ${shortCode}`}
        />
      </Row>
      {children}
    </Screen>
  );
}
