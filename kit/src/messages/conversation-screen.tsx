import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Message } from '@chef-hire/core/messages/schemas';
import { useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { QueryScreen } from '../data';
import {
  formatEngagementTitle,
  getAuthorName,
  getOtherPartyName,
  useEngagement,
} from '../engagements';
import { useNow } from '../format';
import { EmptyState, List, Notice, Screen, useAnnouncement } from '../ui';
import { MessageBubble } from './message-bubble';
import { MessageComposer } from './message-composer';
import { EarlierMessagesButton } from './message-history';
import { useConversation, type ConversationQuery } from './message-queries';
import { useReadMark } from './use-read-mark';

/** Opens at the newest message, and follows new ones unless the reader has scrolled up. */
const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

const EMPTY_TITLE = 'No messages yet';

interface MessageListProps {
  engagement: Engagement;
  messages: Message[];
  query: ConversationQuery;
}

function MessageList({ engagement, messages, query }: MessageListProps): ReactNode {
  const now = useNow();
  const latestMessage = messages.at(-1);
  useReadMark(engagement, messages);
  useAnnouncement(
    latestMessage
      ? `${getAuthorName(engagement, latestMessage.authorRole)}: ${latestMessage.text}`
      : EMPTY_TITLE,
  );

  if (!latestMessage) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={EMPTY_TITLE}
        message={
          query.data?.sendRefusal
            ? undefined
            : `Ask anything about this ${engagement.kind}. Your phone number and e-mail address stay private.`
        }
      />
    );
  }
  return (
    <List
      items={messages}
      getKey={(message) => String(message.sequence)}
      gap={4}
      renderItem={(message, index) => (
        <MessageBubble
          engagement={engagement}
          message={message}
          nextMessage={messages[index + 1]}
          now={now}
        />
      )}
      header={<EarlierMessagesButton query={query} />}
      maintainVisibleContentPosition={CHAT_SCROLLING}
    />
  );
}

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const engagementQuery = useEngagement(id);
  const conversationQuery = useConversation(id);
  const backHref = `/orders/${id}`;

  return (
    <QueryScreen query={engagementQuery} title="Messages" backHref={backHref}>
      {(engagement) => (
        <QueryScreen query={conversationQuery} title="Messages" backHref={backHref}>
          {({ messages, sendRefusal }) => (
            <Screen
              title={getOtherPartyName(engagement)}
              subtitle={formatEngagementTitle(engagement)}
              backHref={backHref}
              isScrollable={false}
              footer={
                sendRefusal ? (
                  <Notice message={sendRefusal} />
                ) : (
                  <MessageComposer engagementId={id} />
                )
              }
            >
              <MessageList engagement={engagement} messages={messages} query={conversationQuery} />
            </Screen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
