import { formatCount } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useUnreadCounts } from '../engagements';
import { Button } from '../ui';

/** Opens the conversation, and counts its unread messages. A chef's main action stays the next move. */
export function MessageButton({ engagement }: { engagement: Engagement }): ReactNode {
  const isCustomer = engagement.viewerRole === 'customer';
  const unreadCount = useUnreadCounts(isCustomer ? 'customer' : 'partner').get(engagement.id);
  const buttonProps = { icon: MessageCircle, href: `/orders/${engagement.id}/messages` };

  if (unreadCount !== undefined) {
    return (
      <Button
        {...buttonProps}
        variant={isCustomer ? 'primary' : 'outline'}
        label={formatCount(unreadCount, 'new message')}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      label={isCustomer ? 'Message the chef' : 'Message the customer'}
    />
  );
}
