import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Message } from '@chef-hire/core/messages/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTimestamp, getAuthorName } from '../engagements';
import { joinFacts } from '../format';
import { createThemedStyles, RADII, Stack, Text } from '../ui';

/** Messages that one author sends within this time share a caption. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface MessageBubbleProps {
  engagement: Engagement;
  message: Message;
  nextMessage: Message | undefined;
  now: Date;
}

function isLastInGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.authorRole !== message.authorRole ||
    nextMessage.isRead !== message.isRead ||
    Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) > GROUP_INTERVAL_MS
  );
}

export function MessageBubble({
  engagement,
  message,
  nextMessage,
  now,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const isOwn = message.authorRole === engagement.viewerRole;
  const caption = joinFacts([
    isOwn ? 'You' : getAuthorName(engagement, message.authorRole),
    formatTimestamp(message.createdAt, now),
    isOwn && message.isRead && 'Read',
  ]);

  return (
    <Stack accessible gap={4} align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.outgoing : styles.incoming]}>
        <Text selectable align="auto" color={isOwn ? 'onBrand' : 'text'}>
          {message.text}
        </Text>
      </View>
      {isLastInGroup(message, nextMessage) && (
        <Text size="caption" color="muted" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '85%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.card },
  caption: { paddingBottom: 8 },
  outgoing: { borderBottomEndRadius: 4, backgroundColor: colors.brand },
  incoming: { borderBottomStartRadius: 4, backgroundColor: colors.sunken },
}));
