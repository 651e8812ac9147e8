import type { AppName } from '@chef-hire/core/notifications/schemas';
import { api } from '../data';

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
