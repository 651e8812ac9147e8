import type { LiveEvent } from '@chef-hire/core/common/live-events';
import type { Query } from '@tanstack/react-query';
import { queryClient, type LiveTopic } from './query-client';

export const ALL_LIVE_TOPICS: LiveTopic[] = ['engagements', 'messages', 'account'];

const TOPICS_BY_EVENT_TYPE: Record<LiveEvent['type'], LiveTopic[]> = {
  ready: ALL_LIVE_TOPICS,
  status: ['engagements'],
  changed: ['engagements'],
  message: ['messages'],
  account: ['account'],
};

async function invalidateQuery({ queryKey, state, promise }: Query): Promise<void> {
  // Invalidation does not restart a query's first fetch, whose response may predate the event.
  if (state.data === undefined) await Promise.allSettled([promise]);
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

export function invalidateTopics(topics: LiveTopic[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.liveTopics?.some((topic) => topics.includes(topic))) {
      void invalidateQuery(query);
    }
  }
}

/** Returns a handler that invalidates the queries that an event affects. */
export function createEventInvalidator(): (event: LiveEvent) => void {
  const sequencesByEngagementId = new Map<string, number>();
  return (event) => {
    if (event.type === 'status') {
      // A repeated sequence is a courier position, which screens read from the event itself.
      if (sequencesByEngagementId.get(event.parentId) === event.sequence) return;
      sequencesByEngagementId.set(event.parentId, event.sequence);
    }
    invalidateTopics(TOPICS_BY_EVENT_TYPE[event.type]);
  };
}
