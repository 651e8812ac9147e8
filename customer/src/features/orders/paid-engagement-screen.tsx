import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { QueryScreen } from '@chef-hire/kit/data';
import { useEngagement } from '@chef-hire/kit/engagements';
import type { ScreenProps } from '@chef-hire/kit/ui';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

/** `title` and `width` apply until the engagement has loaded. */
interface PaidEngagementScreenProps extends Pick<ScreenProps, 'title' | 'width'> {
  skeleton?: ReactNode;
  children: (engagement: Engagement) => ReactNode;
}

/** Loads the route's engagement. It redirects from a draft, and from one that the user cooks or delivers. */
export function PaidEngagementScreen({
  children,
  ...screenProps
}: PaidEngagementScreenProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEngagement(id)} backHref="/orders" {...screenProps}>
      {(engagement) => {
        if (engagement.viewerRole !== 'customer') return <Redirect href="/orders" />;
        if (engagement.status === 'draft') return <Redirect href={`/checkout/${id}`} />;
        return children(engagement);
      }}
    </QueryScreen>
  );
}
