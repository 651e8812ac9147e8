import type { PublicReview } from '@chef-hire/core/reviews/schemas';
import { useMe } from '@chef-hire/kit/data';
import { ReviewList } from '@chef-hire/kit/reviews';
import { Button, EmptyState, Screen } from '@chef-hire/kit/ui';
import Reply from 'lucide-react-native/icons/reply';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useOpenTab } from '../../layouts/use-open-tab';
import { ReplySheet } from './reply-sheet';

export function ReviewsScreen(): ReactNode {
  const roles = useMe().data?.roles;
  const openTab = useOpenTab();
  const [selectedReview, setSelectedReview] = useState<PublicReview | null>(null);

  function renderReplyButton(review: PublicReview): ReactNode {
    if (review.reply !== null) return null;
    return (
      <Button
        variant="secondary"
        size="small"
        icon={Reply}
        label="Reply"
        accessibilityLabel={`Reply to ${review.authorName}`}
        onPress={() => setSelectedReview(review)}
      />
    );
  }

  return (
    <Screen title="Reviews" backHref="/kitchen" isScrollable={false}>
      {roles?.isAdmittedChef && roles.chefId !== null ? (
        <ReviewList chefId={roles.chefId} renderControls={renderReplyButton} />
      ) : (
        <EmptyState
          icon={Star}
          title="Reviews appear while your kitchen is listed"
          action={{ label: 'Go to your kitchen', onPress: () => openTab('kitchen') }}
        />
      )}
      {selectedReview && (
        <ReplySheet review={selectedReview} onClose={() => setSelectedReview(null)} />
      )}
    </Screen>
  );
}
