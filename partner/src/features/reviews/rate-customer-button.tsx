import { formatCount } from '@chef-hire/core/common/text';
import { useOwnReview } from '@chef-hire/kit/reviews';
import { Button } from '@chef-hire/kit/ui';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

export function RateCustomerButton({ engagementId }: { engagementId: string }): ReactNode {
  const review = useOwnReview(engagementId).data?.review;
  return (
    <Button
      variant={review ? 'secondary' : 'primary'}
      icon={Star}
      label={review ? `You gave ${formatCount(review.stars, 'star')}` : 'Rate the customer'}
      href={`/orders/${engagementId}/review`}
    />
  );
}
