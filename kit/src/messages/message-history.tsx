import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { ReactNode } from 'react';
import { QueryView } from '../data';
import { useNow } from '../format';
import { Button, Stack, Text } from '../ui';
import { MessageBubble } from './message-bubble';
import { useConversation, type ConversationQuery } from './message-queries';

export function EarlierMessagesButton({ query }: { query: ConversationQuery }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load them. Try again" : 'Show earlier messages'}
      variant="plain"
      size="small"
      isPending={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** A read-only conversation for use inside a scrolling screen. It marks nothing as read. */
export function MessageHistory({ engagement }: { engagement: Engagement }): ReactNode {
  const query = useConversation(engagement.id);
  const now = useNow();
  return (
    <QueryView query={query}>
      {({ messages }) => (
        <Stack gap={4}>
          <EarlierMessagesButton query={query} />
          {messages.length === 0 && <Text color="muted">No messages.</Text>}
          {messages.map((message, index) => (
            <MessageBubble
              key={message.sequence}
              engagement={engagement}
              message={message}
              nextMessage={messages[index + 1]}
              now={now}
            />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
