import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isUnanswered } from '@chef-hire/core/tracking/schedule';
import { ApiError, fetchClient, readData, useMe } from '@chef-hire/kit/data';
import { useInbox } from '@chef-hire/kit/engagements';

/** A disabled query keeps its data, which must not outlive the role. */
function useRoleInbox(role: 'chef' | 'courier', hasRole = false): Engagement[] {
  const { data: engagements = [] } = useInbox(role, { enabled: hasRole });
  return hasRole ? engagements : [];
}

/** The user's active engagements as a chef and as a courier. */
export function useActiveEngagements(): Engagement[] {
  const roles = useMe().data?.roles;
  return [
    ...useRoleInbox('chef', roles?.isAdmittedChef),
    ...useRoleInbox('courier', roles?.isCourier),
  ];
}

export function useUnansweredCount(): number {
  return useActiveEngagements().filter(isUnanswered).length;
}

/** Returns undefined if the user can no longer see the engagement. */
export async function findEngagement(id: string): Promise<Engagement | undefined> {
  try {
    return await readData(fetchClient.GET('/api/engagements/{id}', { params: { path: { id } } }));
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return undefined;
    throw error;
  }
}
