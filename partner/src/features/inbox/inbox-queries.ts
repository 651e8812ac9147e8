import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isUnanswered } from '@chef-hire/core/tracking/schedule';
import { useMe } from '@chef-hire/kit/data';
import { useInbox } from '@chef-hire/kit/engagements';

/** The user's active engagements as a chef and as a courier. */
export function useActiveEngagements(): Engagement[] {
  const roles = useMe().data?.roles;
  const { data: chefInbox = [] } = useInbox('chef', { enabled: roles?.isAdmittedChef === true });
  const { data: courierInbox = [] } = useInbox('courier', { enabled: roles?.isCourier === true });
  return [...chefInbox, ...courierInbox];
}

export function useUnansweredCount(): number {
  return useActiveEngagements().filter(isUnanswered).length;
}
