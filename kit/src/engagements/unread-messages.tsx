import { formatCount } from '@chef-hire/core/common/text';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { api } from '../data';
import { Badge } from '../ui';

/** Unread message counts by engagement id. An engagement without any is absent. */
export function useUnreadCounts(app: AppName = 'customer'): Map<string, number> {
  const { data } = api.useQuery(
    'get',
    '/api/me/unread-counts',
    { params: { query: { app } } },
    { staleTime: Infinity, meta: { liveTopics: ['messages'] } },
  );
  return new Map(data?.items.map((item) => [item.engagementId, item.unreadCount]));
}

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
