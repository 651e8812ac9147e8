import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Message, MessageInput } from '@chef-hire/core/messages/schemas';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { api, fetchClient, invalidatePaths, PAGING_OPTIONS } from '../data';

interface Conversation {
  /** Oldest first. */
  messages: Message[];
  sendRefusal: string | null;
}

export type ConversationQuery = UseInfiniteQueryResult<Conversation, ErrorBody>;

export function useConversation(engagementId: string): ConversationQuery {
  return api.useInfiniteQuery(
    'get',
    '/api/engagements/{id}/messages',
    { params: { path: { id: engagementId } } },
    {
      ...PAGING_OPTIONS,
      meta: { liveTopics: ['messages'] },
      select: ({ pages }): Conversation => ({
        messages: pages.flatMap((page) => page.items).reverse(),
        sendRefusal: pages[0]?.sendRefusal ?? null,
      }),
    },
  );
}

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

export async function sendMessage(engagementId: string, message: MessageInput): Promise<void> {
  await fetchClient.POST('/api/engagements/{id}/messages', {
    params: { path: { id: engagementId } },
    body: message,
  });
  void invalidatePaths('/api/engagements/{id}/messages');
}

export async function markMessagesRead(engagementId: string, sequence: number): Promise<void> {
  await fetchClient.PUT('/api/engagements/{id}/messages/read-mark', {
    params: { path: { id: engagementId } },
    body: { sequence },
  });
  await invalidatePaths('/api/me/unread-counts');
}
