import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Message, MessageInput } from '@chef-hire/core/messages/schemas';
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
