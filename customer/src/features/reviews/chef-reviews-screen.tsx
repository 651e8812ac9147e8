import { ReviewList } from '@chef-hire/kit/reviews';
import { Screen } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useChef } from '../chef-profile/chef-queries';

export function ChefReviewsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const chefName = useChef(id).data?.displayName;
  return (
    <Screen title="Reviews" subtitle={chefName} backHref={`/chefs/${id}`} isScrollable={false}>
      <ReviewList chefId={id} />
    </Screen>
  );
}
