import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Message } from '@chef-hire/core/messages/schemas';

export function getAuthorName(
  { chef, customer }: Engagement,
  authorRole: Message['authorRole'],
): string {
  return { chef: chef.displayName, customer: customer.firstName, courier: 'Courier' }[authorRole];
}

export function getOtherPartyName(engagement: Engagement): string {
  return getAuthorName(engagement, engagement.viewerRole === 'customer' ? 'chef' : 'customer');
}
