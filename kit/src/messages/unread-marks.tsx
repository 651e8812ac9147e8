import { formatCount } from '@chef-hire/core/common/text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Badge, Button } from '../ui';
import { useUnreadCounts } from '../unread';

interface UnreadBadgeProps {
  engagementId: string;
  app?: AppName;
}

/** Renders nothing when every message has been read. */
export function UnreadBadge({ engagementId, app }: UnreadBadgeProps): ReactNode {
  const unreadCount = useUnreadCounts(app).get(engagementId);
  if (unreadCount === undefined) return null;
  return (
    <Badge tone="caution" icon={MessageCircle} label={formatCount(unreadCount, 'new message')} />
  );
}

/** Opens the conversation, and stands out while it has unread messages. */
export function MessageButton({ engagement }: { engagement: Engagement }): ReactNode {
  const isCustomer = engagement.viewerRole === 'customer';
  const unreadCount = useUnreadCounts(isCustomer ? 'customer' : 'partner').get(engagement.id);
  const buttonProps = { icon: MessageCircle, href: `/orders/${engagement.id}/messages` };

  if (unreadCount !== undefined)
    return <Button {...buttonProps} label={formatCount(unreadCount, 'new message')} />;
  return (
    <Button
      {...buttonProps}
      variant="secondary"
      label={isCustomer ? 'Message the chef' : 'Message the customer'}
    />
  );
}
